// Runs on a thread of its own: a long history takes a second or more to set.
import {colors} from '../../look.js';
import {drawHeading} from './drawHeading.js';
import {drawPedigree} from './drawPedigree.js';
import {LEFT, WIDTH, createPaper} from './paper.js';
import {capitalised, counted, dateIn} from './wording.js';

const KIND_X = LEFT + 78;
const TEXT = {x: LEFT + 128, width: WIDTH - 128};
const ROW_GAP = 6;
const DUE_ROW_HEIGHT = 40;
// Notes longer than this may begin on one page and end on the next.
const KEPT_TOGETHER = 70;

function drawRow(paper, {date, kind, title, text, color}) {
  const {doc, write, heightOf, needRoom} = paper;
  const textHeight = text ? heightOf('body', text.slice(0, 600), TEXT) : 0;
  needRoom(
    heightOf('strong', title, TEXT) +
      Math.min(textHeight, KEPT_TOGETHER) +
      2 * ROW_GAP,
  );
  doc.rect(LEFT, doc.y, WIDTH, 0.5).fill(colors.line);
  const y = doc.y + ROW_GAP;
  write('strong', date, {y, color});
  write('muted', capitalised(kind), {x: KIND_X, y: y + 0.5});
  write('strong', title, {...TEXT, y});
  if (text) {
    write('body', text, {...TEXT, y: doc.y + 2, color});
  }
  doc.y += ROW_GAP;
}

/** Says that a list is empty, or how many of its rows did not fit. */
function drawRest({write}, rows, none, some) {
  const missing = rows[0]?.total - rows.length;
  if (missing !== 0) {
    write('muted', rows.length === 0 ? none : some(missing));
  }
}

function drawDue(paper, {due, now}, formatDate) {
  paper.section('What is due', Math.min(due.length || 1, 12) * DUE_ROW_HEIGHT);
  for (const {dueAt, repeatWeeks, ...visit} of due) {
    const date = formatDate(dueAt);
    const isOverdue = dueAt < now && date !== formatDate(now);
    const remarks = [
      // On every row, so that none on a later page is taken for a visit that was done.
      isOverdue ? 'Overdue' : 'Due',
      repeatWeeks &&
        `Every ${repeatWeeks === 1 ? 'week' : counted(repeatWeeks, 'week')}`,
    ];
    drawRow(paper, {
      ...visit,
      date,
      text: remarks.filter(Boolean).join(' · '),
      color: isOverdue ? colors.danger : undefined,
    });
  }
  drawRest(
    paper,
    due,
    'No vet or farrier visit is planned.',
    count => `And ${counted(count, 'later visit')}.`,
  );
}

function drawHistory(paper, {visits, withNotes}, formatDate) {
  paper.section('Vet and farrier history');
  if (!withNotes && visits.length > 0) {
    paper.write('muted', 'This copy leaves out the notes.');
    paper.doc.y += ROW_GAP;
  }
  for (const {doneAt, notes, ...visit} of visits) {
    drawRow(paper, {...visit, date: formatDate(doneAt), text: notes});
  }
  drawRest(
    paper,
    visits,
    'No visit is recorded yet.',
    count => `This copy has no room for ${counted(count, 'earlier visit')}.`,
  );
}

/** The PDF of what `loadRecord` gives. */
export default function drawRecord(record) {
  const {horse, now, timeZone} = record;
  const formatDate = dateIn(timeZone);
  const paper = createPaper(`${horse.name}: horse record`);
  drawHeading(paper, record);
  drawPedigree(paper, record);
  drawDue(paper, record, formatDate);
  drawHistory(paper, record, formatDate);
  return paper.finish(
    `${horse.name} · The owner’s record in Equestrian, ${formatDate(now)}`,
  );
}
