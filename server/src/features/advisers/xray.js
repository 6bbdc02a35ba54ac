import sharp from 'sharp';
import {paragraphs} from '../../rules.js';

const SAMPLE_SIDE = 48;
const COLOURED_FROM = 24;
const MAX_COLOURED_SHARE = 0.2;

const USUAL_QUESTIONS = [
  'What do you see, and does it explain the signs?',
  'Is the change old or new?',
  'Would other views, or the opposite leg, help?',
  'What work is safe meanwhile, and when should we X-ray again?',
];

/** Blue does not count: film on a light box, or a screen, photographs blue. */
export async function isColourPhoto(image) {
  const pixels = await sharp(image)
    .resize(SAMPLE_SIDE, SAMPLE_SIDE, {fit: 'fill'})
    .raw()
    .toBuffer();
  let coloured = 0;
  for (let at = 0; at < pixels.length; at += 3) {
    const [red, green, blue] = pixels.subarray(at, at + 3);
    if (Math.max(red - green, red - blue, green - blue) >= COLOURED_FROM) {
      coloured += 1;
    }
  }
  return coloured > MAX_COLOURED_SHARE * SAMPLE_SIDE ** 2;
}

const listed = (heading, points) =>
  [heading, ...points.map(point => `• ${point}`)].join('\n');

const toAsk = questions => listed('What to ask your vet next:', questions);

export const CANNOT_READ_IMAGES = paragraphs(
  'I cannot read images on this server, so I can say nothing about this one.',
  toAsk(USUAL_QUESTIONS),
);

export const describeXray = ({text, xray: {issues, questions}}) =>
  paragraphs(
    text,
    issues.length > 0
      ? listed('Issues seen:', issues)
      : 'No issue was seen, which does not rule one out.',
    toAsk(questions.length > 0 ? questions : USUAL_QUESTIONS),
  );
