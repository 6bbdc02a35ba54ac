export const MAX_IMAGE_BYTES = 10 * 1024 * 1024;

export const IMAGE_TOO_LARGE =
  'This image is larger than 10 MB. Choose a smaller one.';
