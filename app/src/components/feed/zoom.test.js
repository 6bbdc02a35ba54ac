import fc from 'fast-check';
import {AT_REST, everyPixel, moveBy, zoomBy} from './zoom';

const frame = {width: 400, height: 800};

test('zooming keeps what is under the fingers in place', () => {
  const sizes = {frame, photo: {width: 1000, height: 2000}};
  expect(zoomBy(AT_REST, 2, {x: 100, y: 600}, sizes)).toEqual({
    scale: 2,
    x: 100,
    y: -200,
  });
});

test('no run of pinches and drags loses the photo, and zooming out centres it', () => {
  const side = fc.integer({min: 1, max: 2048});
  const point = fc.record({
    x: fc.integer({min: -900, max: 900}),
    y: fc.integer({min: -900, max: 900}),
  });
  const gesture = fc.record({
    factor: fc.constantFrom(0.5, 1, 1.7, 9),
    focus: point,
    drag: point,
  });

  fc.assert(
    fc.property(side, side, fc.array(gesture), (width, height, gestures) => {
      const sizes = {frame, photo: {width, height}};
      const view = gestures.reduce(
        (before, {factor, focus, drag}) =>
          moveBy(zoomBy(before, factor, focus, sizes), drag, sizes),
        AT_REST,
      );
      expect(Math.abs(view.x)).toBeLessThanOrEqual(
        ((view.scale - 1) * frame.width) / 2 + 1e-6,
      );
      expect(Math.abs(view.y)).toBeLessThanOrEqual(
        ((view.scale - 1) * frame.height) / 2 + 1e-6,
      );
      const {x, y} = zoomBy(view, 0.01, {x: 0, y: 0}, sizes);
      expect(Math.hypot(x, y)).toBeCloseTo(0);
    }),
    {seed: 4},
  );
});

test('the full-size view has room for every pixel, and is shrunk to the frame', () => {
  const phone = {width: 400, height: 800, scale: 2};

  expect(everyPixel({width: 1600, height: 1200}, phone)).toMatchObject({
    left: '-50%',
    width: '200%',
    transform: [{scale: 0.5}],
  });
  expect(everyPixel({width: 640, height: 480}, phone).width).toBe('100%');
});
