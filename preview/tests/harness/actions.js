const LONG_PULL = 400;

/** The button in a page or locator with exactly this name, or one that matches a pattern. */
export const button = (within, name) =>
  within.getByRole('button', {name, exact: true});

export const topSheet = page => page.getByRole('dialog').last();

export const inSheet = (page, name) => button(topSheet(page), name).last();

export const openTab = (page, name) =>
  page.getByRole('tab', {name, exact: true}).last().click();

/** `getByText` alone also matches the screens behind the current one. */
export const visibleText = (page, text, options) =>
  page.getByText(text, options).filter({visible: true});

export const setOffline = (page, offline = true) =>
  page.context().setOffline(offline);

/** Scrolls the current screen's list to its top, and pulls. */
export const pullToRefresh = page =>
  page
    .locator(':has(> [data-testid="refresh-control"])')
    .filter({visible: true})
    .last()
    .evaluate((list, distance) => {
      list.scrollTop = 0;
      list.dispatchEvent(new WheelEvent('wheel', {deltaY: -distance}));
    }, LONG_PULL);

/** Taps `opener`, and gives the picker `files`: paths or `{name, mimeType, buffer}`. */
export async function choosePhotos(page, opener, files) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    opener.click(),
  ]);
  await chooser.setFiles(files);
}
