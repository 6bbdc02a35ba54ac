// Draws the app's icons and launch marks into the native projects.
// Run `node scripts/draw-icons.mjs` after changing the drawing, and commit the result.
import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const BRAND = '#274DD3';
const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

// A horse's head in profile, on a square of 1024. The eye and nostril are holes.
const HEAD = `
  M 412 272 C 396 232 398 188 416 146 C 452 172 478 206 490 246
  C 640 268 716 420 716 590 C 716 680 700 770 668 850
  C 590 872 490 866 408 832 C 436 742 528 690 536 590 C 540 548 532 508 512 474
  C 522 560 470 606 398 606 C 368 622 346 646 332 676 C 318 704 282 716 246 706
  C 192 694 164 656 182 620
  C 226 540 276 452 318 372 C 340 328 372 294 412 272 Z
  M 356 420 C 366 394 390 384 418 390 C 408 416 386 426 356 420 Z
  M 216 644 C 210 622 224 602 246 600 C 250 622 238 640 216 644 Z`;
const MANE = `
  M 516 228 C 620 200 724 240 786 314 C 756 306 728 308 706 316
  C 780 342 834 404 852 482 C 828 460 802 450 778 448
  C 836 506 860 590 844 672 C 832 644 816 624 796 614
  C 812 700 778 786 700 838 C 728 760 740 676 740 590 C 740 420 668 268 516 228 Z`;

/** `scale` shrinks the head about the centre; without `radius` the ground is clear. */
const draw = ({scale, radius}) => `
  <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024" width="1024" height="1024">
    ${radius === undefined ? '' : `<rect width="1024" height="1024" rx="${radius}" fill="${BRAND}"/>`}
    <g fill="#fff" fill-rule="evenodd"
       transform="translate(512 512) scale(${scale}) translate(-516 -508)">
      <path d="${HEAD}"/><path d="${MANE}"/>
    </g>
  </svg>`;

const render = async (file, size, drawing) => {
  const target = path.join(import.meta.dirname, '../app', file);
  const image = sharp(Buffer.from(draw(drawing))).resize(size);
  await mkdir(path.dirname(target), {recursive: true});
  // The App Store refuses an icon with an alpha channel.
  await (drawing.radius === 0 ? image.removeAlpha() : image).toFile(target);
};

const assets = 'ios/Equestrian/Images.xcassets';
await render(`${assets}/AppIcon.appiconset/icon.png`, 1024, {
  scale: 0.96,
  radius: 0,
});
await render(`${assets}/LaunchMark.imageset/mark@3x.png`, 480, {scale: 1.2});

for (const [density, factor] of Object.entries(ANDROID_DENSITIES)) {
  const folder = `android/app/src/main/res/mipmap-${density}`;
  await render(`${folder}/ic_launcher.png`, 48 * factor, {
    scale: 0.96,
    radius: 200,
  });
  // Launchers crop an adaptive icon to as little as its middle 66 of 108.
  await render(`${folder}/ic_launcher_foreground.png`, 108 * factor, {
    scale: 0.62,
  });
  await render(`${folder}/ic_notification.png`, 24 * factor, {scale: 1.3});
}
