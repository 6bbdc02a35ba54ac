export const MAX_IMAGE_BYTES = 10 * 1024 * 1024;

export const IMAGE_TOO_LARGE =
  'This image is larger than 10 MB. Choose a smaller one.';

/** The longest side of a record's photo: 260 pixels to the inch of an A4 page, which keeps its small print. */
export const RECORD_PHOTO_SIDE = 3072;
