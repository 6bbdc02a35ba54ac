import fc from 'fast-check';
import {coverFrame} from './coverFrame';

const side = fc.integer({min: 1, max: 4000});
const focus = fc.double({min: 0, max: 1, noNaN: true});
const ROUNDING = 1e-6;

test('any crop is filled and keeps the focus in view', () => {
  fc.assert(
    fc.property(
      fc.record({width: side, height: side, focusX: focus, focusY: focus}),
      fc.record({width: side, height: side}),
      (photo, box) => {
        const frame = coverFrame(photo, box);
        for (const [start, length, share] of [
          ['left', 'width', photo.focusX],
          ['top', 'height', photo.focusY],
        ]) {
          const focusAt = frame[start] + frame[length] * share;
          expect(frame[start]).toBeLessThanOrEqual(ROUNDING);
          expect(frame[start] + frame[length]).toBeGreaterThanOrEqual(
            box[length] - ROUNDING,
          );
          expect(focusAt).toBeGreaterThanOrEqual(-ROUNDING);
          expect(focusAt).toBeLessThanOrEqual(box[length] + ROUNDING);
        }
      },
    ),
    {seed: 1},
  );
});

test('centres the focus where the photo has room', () => {
  const photo = {width: 400, height: 100, focusX: 0.25, focusY: 0.5};
  expect(coverFrame(photo, {width: 100, height: 100}).left).toBe(-50);
});
