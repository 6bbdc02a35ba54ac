import {createHash} from 'node:crypto';
import sharp from 'sharp';

/** A sharp pipeline for a picture of one colour. */
export const blankPicture = ({
  width = 800,
  height = 600,
  colour = '#8a5a2b',
  channels = 3,
} = {}) => sharp({create: {width, height, channels, background: colour}});

/** A sharp pipeline for a square of noise, the same each time, which hardly compresses. */
export const noisyPicture = side =>
  sharp(createHash('shake128', {outputLength: side * side * 3}).digest(), {
    raw: {width: side, height: side, channels: 3},
  });

export const jpeg = options => blankPicture(options).jpeg().toBuffer();
