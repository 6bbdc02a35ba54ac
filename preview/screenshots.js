// `npm run screenshots` retakes the README's pictures, from the demo.
import {join} from 'node:path';
import {chromium} from '@playwright/test';
import sharp from 'sharp';
import {startCommand} from '../server/testing/command.js';
import config from './playwright.config.js';
import {openTab} from './tests/harness/actions.js';

const SCALE = 1.25;
const [WIDTH, HEIGHT, GAP, CORNER] = [390, 844, 24, 44].map(points =>
  Math.round(points * SCALE),
);
const SETTLE_MS = 1500;

const server = await startCommand(['local', '--memory']);
const {launchOptions, ...phone} = config.use;
const browser = await chromium.launch(launchOptions);
const page = await browser.newPage({...phone, deviceScaleFactor: SCALE});

const tap = name =>
  page
    .getByRole('button', {name})
    .or(page.getByRole('link', {name}))
    .first()
    .click();

const choose = name => page.getByRole('tab', {name}).first().click();

// A second tap on a tab returns to its first screen.
async function backToFeed() {
  await openTab(page, 'Feed');
  await openTab(page, 'Feed');
}

async function scrollBy(points) {
  await page.mouse.move(195, 420);
  await page.mouse.wheel(0, points);
}

const PICTURES = {
  'feed-and-profile': [
    () => tap(/demo account/).then(() => tap(/Lena/)),
    () => tap(/^Fernhollow Stud/),
    () => tap(/^Juniper/),
    async () => {
      await choose(/^Pedigree/);
      await settle();
      await scrollBy(1000); // to the end, then back until the figures show
      await settle();
      await scrollBy(-54);
    },
  ],
  'horses-and-more': [
    () => openTab(page, 'Horses').then(() => choose(/^Diary/)),
    () => choose(/^List/).then(() => tap(/^Sterling/)),
    () => openTab(page, 'Ride').then(() => tap(/Sterling/)),
    () => backToFeed().then(() => tap(/^Activity/)),
  ],
};

const corners = Buffer.from(
  `<svg width="${WIDTH}" height="${HEIGHT}"><rect width="100%" height="100%" rx="${CORNER}"/></svg>`,
);

function picturesHaveLoaded() {
  return [...globalThis.document.images]
    .filter(image => image.checkVisibility())
    .filter(image => image.getBoundingClientRect().top < globalThis.innerHeight)
    .every(image => image.complete);
}

// The server makes each size of a picture when it is first asked for.
async function settle() {
  await page.waitForTimeout(SETTLE_MS);
  await page.waitForFunction(picturesHaveLoaded);
  await page.waitForTimeout(SETTLE_MS);
}

async function screenAfter(step) {
  await step();
  await settle();
  return sharp(await page.screenshot())
    .resize(WIDTH, HEIGHT)
    .ensureAlpha()
    .composite([{input: corners, blend: 'dest-in'}])
    .toBuffer();
}

try {
  await page.goto(server.url);
  for (const [name, steps] of Object.entries(PICTURES)) {
    const screens = [];
    for (const step of steps) {
      screens.push({
        input: await screenAfter(step),
        top: GAP,
        left: GAP + screens.length * (WIDTH + GAP),
      });
    }
    const size = {
      width: GAP + steps.length * (WIDTH + GAP),
      height: HEIGHT + 2 * GAP,
    };
    await sharp({create: {...size, channels: 3, background: '#dfe0e6'}})
      .composite(screens)
      .jpeg({quality: 86, chromaSubsampling: '4:4:4'})
      .toFile(join(import.meta.dirname, `../docs/screenshots/${name}.jpg`));
  }
} finally {
  await browser.close();
  await server.stop();
}
