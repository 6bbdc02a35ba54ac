import {expect} from '@playwright/test';

export const LAST_WEEK = new Date(Date.now() - 7 * 86_400_000).toISOString();

export const cardOf = (page, text) =>
  page.getByRole('article').filter({has: page.getByText(text, {exact: true})});
export const countdown = (label, from, to = 1) =>
  Array.from({length: from - to + 1}, (_, index) => `${label} ${from - index}`);

export const expectStored = (page, text, isStored = true) =>
  expect
    .poll(() =>
      page.evaluate(
        part => Object.values(localStorage).some(value => value.match(part)),
        text,
      ),
    )
    .toBe(isStored);

export async function readerAndAuthor(server) {
  const [reader, author] = [
    await server.signUp(),
    await server.signUp({displayName: 'Fern'}),
  ];
  await reader.put(`/users/${author.id}/follow`);
  return [reader, author];
}

// A recycling list keeps its rows in any order, so these read them by position.

/** The scrolling list of the current screen. */
export const feedList = page =>
  page
    .locator(':has(> [data-testid="refresh-control"])')
    .filter({visible: true})
    .last();

/**
 * Scrolls down until `until` is on the screen, and gives each text such as
 * "Post 12" that passed by, in order, along with the caught-up line.
 */
const scan = (page, {until, toTop}) =>
  feedList(page).evaluate(
    async (list, options) => {
      const frame = () => new Promise(requestAnimationFrame);
      const seen = [];
      for (;;) {
        const view = list.getBoundingClientRect();
        const onScreen = [...list.querySelectorAll('[dir="auto"]')]
          .map(node => ({
            text: node.textContent,
            top: node.getBoundingClientRect().top,
          }))
          .filter(({top}) => top >= view.top && top < view.bottom)
          .sort((a, b) => a.top - b.top);
        const texts = onScreen
          .map(({text}) => text)
          .filter(text => /^\w+ \d+$|caught up/.test(text));
        // Only an overlap with the last screenful is dropped, so a repeat would show.
        seen.push(...texts.slice(texts.lastIndexOf(seen.at(-1)) + 1));
        const goal = onScreen.find(({text}) =>
          options.toTop ? text === options.until : text.includes(options.until),
        );
        if (!options.until || goal) {
          list.scrollTop += options.toTop ? goal.top - view.top - 70 : 0;
          await frame();
          return seen;
        }
        list.scrollTop += view.height * 0.9;
        await frame();
        await new Promise(done => setTimeout(done, 20));
        await frame();
      }
    },
    {until, toTop},
  );

export const shownPosts = page => scan(page, {});

export const readToEnd = (page, end = 'That’s every post') =>
  scan(page, {until: end});

/** Brings the card that holds `text` to the top of the screen. */
export const scrollToPost = (page, text) =>
  scan(page, {until: text, toTop: true});
