import {join} from 'node:path';
import {expect} from '@playwright/test';
import axe from 'axe-core';
import {visibleText} from './actions.js';

const AXE_OPTIONS = {
  resultTypes: ['violations'],
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
  rules: {
    // Takes the initial in an avatar for a control's visible label.
    'label-content-name-mismatch': {enabled: false},
    // Concerns scrolling by keyboard, which is the browser's and not the app's.
    'scrollable-region-focusable': {enabled: false},
  },
};

// react-native-web takes the role from a sheet that another covers, and leaves
// `aria-modal`. The sheet in front is rendered beside it, so it is still checked.
const AXE_SCOPE = {exclude: '[aria-modal]:not([role])'};

const SHEET_SLIDE_MS = 300;

export const expectText = (page, text) =>
  expect(visibleText(page, text).first()).toBeVisible();

/** Fails on whatever axe-core finds against WCAG 2.2 AA on the screen. */
export async function expectAccessible(page) {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  const violations = () =>
    page.evaluate(
      async ([scope, options]) => {
        const results = await window.axe.run(scope, options);
        return results.violations.flatMap(({id, nodes}) =>
          nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
        );
      },
      [AXE_SCOPE, AXE_OPTIONS],
    );
  // Polled, since colours are wrong while something fades in.
  await expect.poll(violations).toEqual([]);
}

/** Fails on a text or control that passes a side of the screen and can't be scrolled to. */
export async function expectWithinWidth(page) {
  const overflowing = () =>
    page.evaluate(() => {
      const scrollsSideways = node =>
        node &&
        (/auto|scroll/.test(getComputedStyle(node).overflowX) ||
          scrollsSideways(node.parentElement));
      return [...document.querySelectorAll('[dir="auto"], [role], input')]
        .filter(node => {
          const {left, right} = node.getBoundingClientRect();
          return (
            (left < -1 || right > innerWidth + 1) && !scrollsSideways(node)
          );
        })
        .map(node => node.ariaLabel ?? node.textContent);
    });
  await expect.poll(overflowing).toEqual([]);
}

/** Saves `name`.png in the folder that SCREENSHOTS names, if it is set. */
export async function screenshot(page, name) {
  if (process.env.SCREENSHOTS) {
    await page.waitForTimeout(SHEET_SLIDE_MS);
    await page.waitForFunction(() =>
      [...document.images].every(image => image.complete),
    );
    await page.screenshot({path: join(process.env.SCREENSHOTS, `${name}.png`)});
  }
}
