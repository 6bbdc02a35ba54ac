const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

/** Where a photo lies when it covers a box with its focus as central as can be. */
export function coverFrame(photo, box) {
  const scale = Math.max(box.width / photo.width, box.height / photo.height);
  const width = photo.width * scale;
  const height = photo.height * scale;
  return {
    width,
    height,
    left: clamp(box.width / 2 - width * photo.focusX, box.width - width, 0),
    top: clamp(box.height / 2 - height * photo.focusY, box.height - height, 0),
  };
}
