// The feed as the phone holds it, and the pure steps that change it.
import {isOlder} from '@equestrian/rules';
import {replaceEqualDeep} from '@tanstack/react-query';

export const SAVED_POSTS = 50;

// How far behind the newest post another may commit and still count as new.
const LATE_MS = 60_000;

export const EMPTY_FEED = {
  /** Newest first, from the top of the server's feed, with no post left out. */
  items: [],
  hasMore: true,
  /** The new posts among `items`, kept off the screen until they are asked for. */
  waitingIds: [],
  /** The one exception to `items`: posts are unread between the waiting and the shown. */
  hasGap: false,
  /** The place in the order where the top of the feed was when this visit began. */
  caughtUpTo: null,
  /** Rises whenever the list starts again from a new top. */
  revision: 0,
};

export const placeOf = post =>
  post ? {createdAt: post.createdAt, id: post.id} : null;

function split({items, waitingIds}) {
  const ids = new Set(waitingIds);
  return {
    waiting: items.filter(post => ids.has(post.id)),
    shown: items.filter(post => !ids.has(post.id)),
  };
}

export const mayBeNew = (post, newestKnown) =>
  Date.parse(post.createdAt) >= Date.parse(newestKnown.createdAt) - LATE_MS;

/** Shows the waiting posts. Across a gap the old ones go, to be paged in again. */
export function reveal(feed) {
  const {waiting} = split(feed);
  if (waiting.length === 0) {
    return feed;
  }
  const oldest = waiting.at(-1);
  return {
    items: feed.hasGap ? waiting : feed.items,
    hasMore: feed.hasGap || feed.hasMore,
    waitingIds: [],
    hasGap: false,
    // A post that committed late takes the line down with it.
    caughtUpTo: isOlder(oldest, feed.caughtUpTo)
      ? {createdAt: oldest.createdAt, id: String(oldest.id - 1)}
      : feed.caughtUpTo,
    revision: feed.revision + 1,
  };
}

/**
 * Puts a page in place of whatever was held in its range, so edits, deletions
 * and follows arrive by the same road as new posts. The range runs from just
 * past `after` (or the top) to `floor` (or the end).
 */
export function mergePage(feed, {after, floor, items: page}) {
  const {waiting, shown} = split(feed);
  const [top] = shown;
  const last = feed.items.at(-1);
  const held = new Map(feed.items.map(post => [post.id, post]));

  const opensGap = Boolean(
    top && !after && floor && isOlder(feed.items[0], floor),
  );
  const closesGap =
    top && (!after || isOlder(top, after)) && !(floor && isOlder(top, floor));
  const above = after ? feed.items.filter(post => !isOlder(post, after)) : [];
  const below = (opensGap ? shown : feed.items).filter(
    post => floor && isOlder(post, floor),
  );
  const items = [
    ...above,
    ...page.map(post => replaceEqualDeep(held.get(post.id), post)),
    ...below,
  ];
  const hasMore = below.length > 0 ? feed.hasMore : Boolean(floor);
  if (!top) {
    return {
      ...EMPTY_FEED,
      revision: feed.revision,
      items,
      hasMore,
      caughtUpTo: placeOf(items[0]),
    };
  }

  const isNew = post =>
    held.has(post.id)
      ? waiting.includes(held.get(post.id))
      : mayBeNew(post, top) && !(feed.hasMore && isOlder(post, last));
  return {
    ...feed,
    items,
    hasMore,
    waitingIds: items.filter(isNew).map(post => post.id),
    hasGap: opensGap || (feed.hasGap && !closesGap),
  };
}

/** With nothing on the screen to disturb, new posts need not wait. */
export const revealIfBare = feed =>
  split(feed).shown.length === 0 ? reveal(feed) : feed;

export const beginVisit = feed => ({
  ...feed,
  caughtUpTo: placeOf(split(feed).shown[0]) ?? feed.caughtUpTo,
});

export const keepNewest = feed =>
  feed.items.length > SAVED_POSTS
    ? {...feed, items: feed.items.slice(0, SAVED_POSTS), hasMore: true}
    : feed;

/** Whether showing the waiting posts would still leave a full offline copy. */
export const canRevealWhole = feed =>
  !feed.hasGap || feed.waitingIds.length >= SAVED_POSTS;

/** What the next start begins with: the newest 50 that have no hole among them. */
export function toSaved(feed) {
  const unbroken = canRevealWhole(feed)
    ? feed
    : {...feed, items: split(feed).shown, waitingIds: [], hasGap: false};
  return revealIfBare(keepNewest(beginVisit(unbroken)));
}

export const CAUGHT_UP = {id: 'caughtUp'};

/** The list's rows, with the `CAUGHT_UP` line among them, and the number waiting. */
export function toView(feed) {
  const {waiting, shown: rows} = split(feed);
  const line = rows.findIndex(post => !isOlder(feed.caughtUpTo, post));
  if (line > 0) {
    rows.splice(line, 0, CAUGHT_UP);
  }
  return {rows, newCount: waiting.length};
}
