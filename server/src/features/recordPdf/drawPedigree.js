import {colors} from '../../look.js';
import {isInbreedingKnown} from '../../rules.js';
import {LEFT, WIDTH} from './paper.js';

const GAP = 3;
const PADDING = 6;
const HEIGHTS = [0, 76, 140, 232, 272];
const ROOM_FOR_FACTS = 24;
const ROOM_FOR_TWO_LINES = 40;

/** The generations that hold anyone, each with a slot for every possible ancestor. */
function generationsOf(entries) {
  const parents = entries.flatMap(entry => [entry?.sire, entry?.dam]);
  return parents.some(Boolean) ? [parents, ...generationsOf(parents)] : [];
}

function drawSlot(
  {doc, write, heightOf},
  entry,
  {x, y, width, height, isSire},
) {
  doc
    .roundedRect(x, y, width, height, 5)
    .fill(isSire ? colors.brandTint : colors.page);
  const inside = {x: x + PADDING, width: width - 2 * PADDING};
  const [style, name] = entry ? ['cell', entry.name] : ['caption', 'Unknown'];
  const facts =
    height > ROOM_FOR_FACTS &&
    [entry?.birthYear, entry?.country, entry?.breed]
      .filter(Boolean)
      .join(' · ');
  const lines = height > ROOM_FOR_TWO_LINES ? 2 : 1;
  const nameHeight = Math.min(heightOf(style, name, inside), lines * 10);
  const top = y + (height - nameHeight - (facts ? 9 : 0)) / 2;
  write(style, name, {...inside, y: top, lines});
  if (facts) {
    write('caption', facts, {...inside, y: top + nameHeight, lines: 1});
  }
}

export function drawPedigree(paper, {pedigree}) {
  const {doc, write, section} = paper;
  const generations = generationsOf([pedigree]);
  const height = HEIGHTS[generations.length];
  section('Pedigree', height + 16);
  if (generations.length === 0) {
    write('muted', 'No parents are recorded.');
    return;
  }
  const top = doc.y;
  const across = (WIDTH + GAP) / generations.length;
  generations.forEach((entries, column) => {
    const down = height / entries.length;
    entries.forEach((entry, row) =>
      drawSlot(paper, entry, {
        x: LEFT + column * across,
        y: top + row * down,
        width: across - GAP,
        height: down - GAP,
        isSire: row % 2 === 0,
      }),
    );
  });
  const remarks = [
    'In each pair the sire is above the dam.',
    isInbreedingKnown(pedigree) &&
      `Inbreeding over every recorded generation: ${(pedigree.inbreeding * 100).toFixed(2)}%.`,
    generations.flat().some(entry => entry?.generated) &&
      'Some of these horses were made up for the demo.',
  ];
  write('caption', remarks.filter(Boolean).join(' '), {y: top + height + 2});
}
