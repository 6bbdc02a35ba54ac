// A server may drop a picture that its model cannot take and answer all the
// same. So before any X-ray, the model must name colours that only a picture holds.
import {randomInt} from 'node:crypto';
import sharp from 'sharp';
import {z} from 'zod';
import {withImage} from './prompts.js';

export const TEST_COLOURS = {
  red: [255, 0, 0],
  green: [0, 170, 0],
  blue: [0, 0, 255],
  yellow: [255, 255, 0],
  black: [0, 0, 0],
  white: [255, 255, 255],
};

// A guess is right once in 360.
export const STRIPES = 4;
const SIDE = 448;

const NAMES = Object.keys(TEST_COLOURS);

const QUESTION = `The picture has ${STRIPES} upright stripes. Name their colours from left to right, using only: ${NAMES.join(', ')}. Reply with JSON only: {"colours": [string]}`;

/** Whether the model sees. `complete({messages, schema})` asks it. */
export async function passesEyeTest(complete) {
  const unused = [...NAMES];
  const shown = Array.from(
    {length: STRIPES},
    () => unused.splice(randomInt(unused.length), 1)[0],
  );
  const picture = await sharp(
    Buffer.from(shown.flatMap(name => TEST_COLOURS[name])),
    {raw: {width: STRIPES, height: 1, channels: 3}},
  )
    .resize(SIDE, SIDE, {fit: 'fill', kernel: 'nearest'})
    .jpeg()
    .toBuffer();
  const {colours} = await complete({
    messages: [{role: 'user', content: withImage(QUESTION, picture)}],
    schema: z.object({colours: z.array(z.enum(NAMES)).max(STRIPES)}),
  });
  return colours.join() === shown.join();
}
