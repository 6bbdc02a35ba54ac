import sharp from 'sharp';

/** A sharp pipeline for a picture of one colour. */
export const blankPicture = ({
  width = 800,
  height = 600,
  colour = '#8a5a2b',
  channels = 3,
} = {}) => sharp({create: {width, height, channels, background: colour}});

export const jpeg = options => blankPicture(options).jpeg().toBuffer();
