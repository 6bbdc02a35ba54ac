const MAX_SCALE = 5;

/** How a photo lies in the viewer: its scale, and its centre's distance from the frame's. */
export const AT_REST = {scale: 1, x: 0, y: 0};

const within = (value, reach) => Math.min(reach, Math.max(-reach, value)) || 0;

/** Moves a zoomed photo, but never its edge into the frame. */
export function moveBy(view, {x, y}, {photo, frame}) {
  const size =
    view.scale *
    Math.min(frame.width / photo.width, frame.height / photo.height);
  return {
    scale: view.scale,
    x: within(view.x + x, Math.max(0, photo.width * size - frame.width) / 2),
    y: within(view.y + y, Math.max(0, photo.height * size - frame.height) / 2),
  };
}

/** Scales a photo so that what is under `point`, a place in the frame, stays there. */
export function zoomBy(view, factor, point, sizes) {
  const scale = Math.min(MAX_SCALE, Math.max(1, view.scale * factor));
  const growth = scale / view.scale - 1;
  const {width, height} = sizes.frame;
  return moveBy(
    {...view, scale},
    {
      x: (view.x - (point.x - width / 2)) * growth,
      y: (view.y - (point.y - height / 2)) * growth,
    },
    sizes,
  );
}

/**
 * A style that fills the frame with a view large enough for all of a photo's
 * pixels, shrunk to fit. Android decodes no more than the view's own size.
 */
export function everyPixel(photo, {width, height, scale}) {
  const times = Math.max(
    1,
    photo.width / (width * scale),
    photo.height / (height * scale),
  );
  const overhang = `${(1 - times) * 50}%`;
  return {
    position: 'absolute',
    top: overhang,
    left: overhang,
    width: `${times * 100}%`,
    height: `${times * 100}%`,
    transform: [{scale: 1 / times}],
  };
}
