// An X-ray often fills 10 or 12 of its 16 bits, and would come out nearly black.

const WHITE = 65535;
const SAMPLE_SIDE = 1024;
const BULK = 0.98;

/**
 * The gain and offset that spread a 16-bit picture's levels from black to white.
 * A label is left out: it is pure white, or with its soft edges far above the bulk.
 */
export async function stretchFor(picture) {
  const bytes = await picture
    .resize(SAMPLE_SIDE, SAMPLE_SIDE, {
      fit: 'inside',
      withoutEnlargement: true,
      kernel: 'nearest',
    })
    .removeAlpha()
    .toColourspace('grey16')
    .raw({depth: 'ushort'})
    .toBuffer();
  const levels = new Uint16Array(
    bytes.buffer,
    bytes.byteOffset,
    bytes.length / 2,
  ).sort();
  const greys = levels.subarray(
    levels.lastIndexOf(0) + 1,
    levels.findLastIndex(level => level < WHITE) + 1,
  );
  const bulk = greys[Math.floor(greys.length * BULK)];
  const range = greys.findLast(level => level <= 4 * bulk) - levels[0];
  const gain = WHITE / range;
  return range > 0 ? [gain, -levels[0] * gain] : [1, 0];
}
