import pLimit from 'p-limit';
import sharp from 'sharp';
import {invalid, tooLarge} from '../../errors.js';
import {RECORD_PHOTO_SIDE} from '../../rules.js';
import {stretchFor} from './xrayLevels.js';

/** The longest side of each JPEG. None is cropped: the app chooses what to show. */
export const SIZES = {full: 2048, feed: 1200, grid: 540};

/**
 * What the app shows, at three pixels to a point: a post's photo, a tile in a grid,
 * a post's photo kept for offline use on a metered connection, and an avatar or tag.
 */
export const WEBP_SIZES = {
  card: {width: 1000, height: 1250, fit: 'inside'},
  tile: {width: 540, height: 540, fit: 'inside'},
  small: {width: 400, height: 400, fit: 'inside'},
  thumb: {width: 120, height: 120, fit: 'outside'},
};

const FINISHES = {
  photo: {sizes: SIZES, quality: 80},
  xray: {sizes: SIZES, quality: 92},
  record: {sizes: {...SIZES, full: RECORD_PHOTO_SIDE}, quality: 90},
};

const MAX_PIXELS = 100_000_000;
const MAX_DECODED_BYTES = 300_000_000;
const HEAVY_DECODED_BYTES = 40_000_000;

// Interlaced files decode whole, so memory is bounded by how many run at once.
// Each takes one of Node's four threads, which leaves one for files, tokens and gzip.
const ordinaryTurn = pLimit(2);
const heavyTurn = pLimit(1);

sharp.cache(false);

const JPEG_END = Buffer.from('ffd9', 'hex');

const field = 'file';

function damaged() {
  throw invalid(field, 'This image is damaged or incomplete. Choose another.');
}

const open = (source, failOn = 'error') =>
  sharp(source, {autoOrient: true, failOn, limitInputPixels: false});

async function inspect(source) {
  const {
    format,
    width,
    height,
    channels,
    depth,
    isProgressive,
    chromaSubsampling,
  } = await open(source).metadata().catch(damaged);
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
  return {
    isDeep,
    isJpeg: format === 'jpeg',
    isHeavy: decodedBytes > HEAVY_DECODED_BYTES,
  };
}

const within = side => ({
  width: side,
  height: side,
  fit: 'inside',
  withoutEnlargement: true,
});

async function decode(image, {isXray, isDeep, sizes}) {
  const upright = image
    .clone()
    .resize(within(sizes.full))
    .flatten({background: '#fff'});
  const decoded =
    isXray && isDeep ? upright.linear(...(await stretchFor(image))) : upright;
  return decoded.raw().toBuffer({resolveWithObject: true});
}

// Some cameras leave out the marker. A file that lacks more draws a warning, and is refused.
const decodeWithEndMarker = (source, facts) =>
  decode(open(Buffer.concat([source, JPEG_END]), 'warning'), facts);

async function render(source, facts) {
  const {isJpeg, sizes, quality} = facts;
  const {data, info} = await decode(open(source), facts)
    .catch(() => (isJpeg ? decodeWithEndMarker(source, facts) : damaged()))
    .catch(damaged);
  const {width, height, channels} = info;

  // Going through raw pixels leaves every kind of metadata behind.
  const pixels = () => sharp(data, {raw: {width, height, channels}});
  const average = await pixels().resize(1, 1, {fit: 'fill'}).raw().toBuffer();
  const files = [];
  for (const [size, side] of Object.entries(sizes)) {
    files.push([
      size,
      await pixels().resize(within(side)).jpeg({quality}).toBuffer(),
    ]);
  }
  return {width, height, colour: `#${average.toString('hex')}`, files};
}

/**
 * A JPEG or PNG as upright JPEGs without metadata: `files` is `[size, bytes][]`.
 * `read` gives its bytes, which are held only during a turn.
 */
export async function resizePicture(read, purpose) {
  let facts;
  const ordinary = await ordinaryTurn(async () => {
    const source = await read();
    facts = {
      ...(await inspect(source)),
      ...FINISHES[purpose],
      isXray: purpose === 'xray',
    };
    return facts.isHeavy ? undefined : render(source, facts);
  });
  return ordinary ?? heavyTurn(async () => render(await read(), facts));
}

/** One of `WEBP_SIZES`, from the stored JPEG that `read` gives. */
export const toWebp = (read, size) =>
  ordinaryTurn(async () =>
    sharp(await read())
      .resize({...WEBP_SIZES[size], withoutEnlargement: true})
      .webp({quality: 72, effort: 5})
      .toBuffer(),
  );
