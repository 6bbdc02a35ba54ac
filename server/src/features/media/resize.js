import pLimit from 'p-limit';
import sharp from 'sharp';
import {invalid, tooLarge} from '../../errors.js';

/** The longest side of each size. None is cropped: the app chooses what to show. */
export const SIZES = {full: 2048, feed: 1200, grid: 540};

const MAX_PIXELS = 100_000_000;
const MAX_DECODED_BYTES = 300_000_000;
const HEAVY_DECODED_BYTES = 40_000_000;

// Interlaced files decode whole, so memory is bounded by how many run at once.
const ordinaryTurn = pLimit(3);
const heavyTurn = pLimit(1);

sharp.cache(false);

const field = 'file';

function damaged() {
  throw invalid(field, 'This image is damaged or incomplete. Choose another.');
}

const open = source =>
  sharp(source, {autoOrient: true, failOn: 'error', limitInputPixels: false});

async function inspect(source) {
  const {width, height, channels, depth, isProgressive, chromaSubsampling} =
    await open(source).metadata().catch(damaged);
  const isDeep = depth === 'ushort';
  // A progressive JPEG is held as 16-bit samples; subsampling halves them.
  const isWide = isProgressive && chromaSubsampling?.startsWith('4:4:4');
  const decodedBytes = width * height * channels * (isDeep || isWide ? 2 : 1);
  if (width * height > MAX_PIXELS) {
    throw tooLarge(
      'This image is larger than 100 megapixels. Choose a smaller one.',
      {field},
    );
  }
  if (decodedBytes > MAX_DECODED_BYTES) {
    throw tooLarge(
      'This image is larger than 300 MB once decoded. Choose a smaller one.',
      {field},
    );
  }
  return {isDeep, decodedBytes};
}

const within = side => ({
  width: side,
  height: side,
  fit: 'inside',
  withoutEnlargement: true,
});

async function render(source, {isXray, isDeep}) {
  const upright = open(source)
    .resize(within(SIZES.full))
    .flatten({background: '#fff'});
  // An X-ray often fills 12 of its 16 bits, and would come out nearly black.
  const decoded =
    isXray && isDeep ? upright.normalise({lower: 0, upper: 100}) : upright;
  const {data, info} = await decoded
    .raw()
    .toBuffer({resolveWithObject: true})
    .catch(damaged);
  const {width, height, channels} = info;

  // Going through raw pixels leaves every kind of metadata behind.
  const pixels = () => sharp(data, {raw: {width, height, channels}});
  const encode = async ([size, side]) => [
    size,
    await pixels()
      .resize(within(side))
      .jpeg({quality: isXray ? 92 : 80})
      .toBuffer(),
  ];
  const [average, ...files] = await Promise.all([
    pixels().resize(1, 1, {fit: 'fill'}).raw().toBuffer(),
    ...Object.entries(SIZES).map(encode),
  ]);
  return {width, height, colour: `#${average.toString('hex')}`, files};
}

/** A JPEG or PNG (path or bytes) as upright JPEGs without metadata: `files` is `[size, bytes][]`. */
export async function resizePicture(source, purpose) {
  const {isDeep, decodedBytes} = await inspect(source);
  const takeTurn =
    decodedBytes > HEAVY_DECODED_BYTES ? heavyTurn : ordinaryTurn;
  return takeTurn(() => render(source, {isXray: purpose === 'xray', isDeep}));
}
