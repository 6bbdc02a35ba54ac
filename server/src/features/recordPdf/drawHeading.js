import {colors} from '../../look.js';
import {ageInMonths, formatHeight, horseAge, sexTerm} from '../../rules.js';
import {LEFT, WIDTH} from './paper.js';
import {capitalised, counted, dateIn} from './wording.js';

const PHOTO = {width: 180, height: 130};
const GAP = 18;
const PADDING = 12;
const COLUMNS = 3;

function ageOf(horse, now) {
  const months = ageInMonths(horse, now);
  const years = horseAge(horse.birthYear, now);
  if (horse.status === 'deceased' || years === null) {
    return null;
  }
  if (months !== null) {
    return months ? counted(months, 'month') : 'Under a month';
  }
  return years ? counted(years, 'year') : 'Foal';
}

const factsOf = ({horse, numbers, now}) =>
  Object.entries({
    Sex: capitalised(sexTerm(horse, now)),
    Born: horse.birthDate ? dateIn('UTC')(horse.birthDate) : horse.birthYear,
    Age: ageOf(horse, now),
    Breed: horse.breed,
    Colour: horse.colour,
    Height: horse.heightCm && formatHeight(horse.heightCm),
    Passport: numbers.passportNumber,
    Microchip: numbers.microchipNumber,
    Status: horse.status !== 'active' && capitalised(horse.status),
  }).filter(([, value]) => value);

/** Fills its frame, as near to centred on the focus point as the edges allow. */
function drawPhoto({doc}, bytes, {width, height, focusX, focusY}, x, y) {
  const scale = Math.max(PHOTO.width / width, PHOTO.height / height);
  const shift = (length, frame, focus) =>
    Math.min(Math.max(length * focus - frame / 2, 0), length - frame);
  doc
    .save()
    .roundedRect(x, y, PHOTO.width, PHOTO.height, 12)
    .clip()
    .image(
      Buffer.from(bytes),
      x - shift(width * scale, PHOTO.width, focusX),
      y - shift(height * scale, PHOTO.height, focusY),
      {width: width * scale, height: height * scale},
    )
    .restore();
}

function drawFacts({doc, write, heightOf}, facts) {
  const step = (WIDTH - PADDING) / COLUMNS;
  const cell = {width: step - PADDING};
  const rows = Array.from(
    {length: Math.ceil(facts.length / COLUMNS)},
    (_, row) => facts.slice(row * COLUMNS, (row + 1) * COLUMNS),
  );
  const heights = rows.map(
    row =>
      20 +
      Math.max(...row.map(([, value]) => heightOf('strong', `${value}`, cell))),
  );
  const top = doc.y;
  const height = heights.reduce((sum, each) => sum + each, PADDING + 3);
  doc.roundedRect(LEFT, top, WIDTH, height, 12).fill(colors.page);
  let y = top + PADDING;
  rows.forEach((row, number) => {
    row.forEach(([label, value], column) => {
      const x = LEFT + PADDING + column * step;
      write('caption', label, {x, y, ...cell});
      write('strong', `${value}`, {x, y: y + 11, ...cell});
    });
    y += heights[number];
  });
  doc.y = top + height;
}

/** The name, photo and facts. */
export function drawHeading(paper, record) {
  const {doc, write} = paper;
  const {horse, photo} = record;
  const top = doc.y;
  const beside = {width: photo ? WIDTH - PHOTO.width - GAP : WIDTH};
  write('overline', 'HORSE RECORD', {characterSpacing: 1});
  doc.y += 4;
  write('title', horse.name, {...beside, lines: 4});
  doc.y += 4;
  if (horse.registeredName) {
    write('strong', `Registered as ${horse.registeredName}`, beside);
    doc.y += 2;
  }
  write('muted', `Owned by ${horse.owner.displayName}`, beside);
  if (photo) {
    const bottom = Math.max(doc.y, top + PHOTO.height);
    drawPhoto(paper, photo, horse.photo, LEFT + WIDTH - PHOTO.width, top);
    doc.y = bottom;
  }
  doc.y += 14;
  drawFacts(paper, factsOf(record));
}
