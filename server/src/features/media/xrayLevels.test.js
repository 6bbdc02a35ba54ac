import assert from 'node:assert/strict';
import {test} from 'node:test';
import sharp from 'sharp';
import {resizePicture} from './resize.js';

const [WIDTH, HEIGHT, LABEL_ROWS] = [512, 64, 8];

/** The greys along the last row of a 16-bit PNG whose pixels are `levelAt(x, y)`. */
async function greysOf(levelAt, space = 'grey16') {
  const pixels = Uint16Array.from({length: WIDTH * HEIGHT}, (_, at) =>
    levelAt(at % WIDTH, Math.floor(at / WIDTH)),
  );
  const file = await sharp(pixels, {
    raw: {width: WIDTH, height: HEIGHT, channels: 1},
  })
    .toColourspace(space)
    .png()
    .toBuffer();
  const {files} = await resizePicture(() => file, 'xray');
  const row = await sharp(files[0][1]).extractChannel(0).raw().toBuffer();
  return [...row.subarray(-WIDTH)];
}

const ramp = bits => x => (x / (WIDTH - 1)) * (2 ** bits - 1);

function assertEvenRamp(greys) {
  assert.ok(new Set(greys).size > 200);
  greys.forEach((grey, x) =>
    assert.ok(Math.abs(grey - x / 2) < 5, `${grey} at ${x}`),
  );
}

for (const bits of [8, 10, 12, 14, 16]) {
  test(`a ${bits}-bit X-ray in a 16-bit file keeps its greys, with a white label too`, async () => {
    assertEvenRamp(await greysOf(ramp(bits)));
    assertEvenRamp(
      await greysOf((x, y) => (y < LABEL_ROWS ? 65535 : ramp(bits)(x))),
    );
  });
}

test('a label’s soft edge does not darken an X-ray saved in colour', async () =>
  assertEvenRamp(
    await greysOf(
      (x, y) => (y === 0 && x < 100 ? 20_000 + x * 400 : ramp(12)(x)),
      'rgb16',
    ),
  ));

test('a blank 16-bit picture stays as it is', async () => {
  for (const level of [0, 128, 255]) {
    assert.deepEqual(
      new Set(await greysOf(() => level * 257)),
      new Set([level]),
    );
  }
});
