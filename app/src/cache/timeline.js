// The feed as the phone holds it, and the pure steps that change it.
import {isOlder} from '@equestrian/rules';
import {replaceEqualDeep} from '@tanstack/react-query';

export const SAVED_POSTS = 50;
const PAGE_POSTS = 20;
/** Past this many new posts, the pill stops counting and says "100+". */
export const MOST_COUNTED = 100;
const KEPT_BELOW_READER = 20;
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
  /** Every held post is to be read again, not only the top. */
  isStale: false,
  /** The reader has come near the end, and the next page is to be read. */
  wantsOlder: false,
};

export const placeOf = post =>
  post ? {createdAt: post.createdAt, id: post.id} : null;

/** The place just above (1) or below (-1) a post. */
export const placeBeside = ({createdAt, id}, side) => ({
  createdAt,
  id: String(Number(id) + side),
});

export function split({items, waitingIds}) {
  const ids = new Set(waitingIds);
  return {
    waiting: items.filter(post => ids.has(post.id)),
    shown: items.filter(post => !ids.has(post.id)),
  };
}

export const mayBeNew = (post, newestKnown) =>
  Date.parse(post.createdAt) >= Date.parse(newestKnown.createdAt) - LATE_MS;

export const markStale = feed => ({...feed, isStale: true});
export const wantOlder = feed => ({...feed, wantsOlder: true});

/**
 * Puts a page in place of whatever was held in its range, so edits, deletions
 * and follows all arrive by one road. The range runs from just past `after` (or
 * the top) to `floor` (or the end).
 */
export function mergePage(feed, {after, floor, items: page}) {
  const held = new Map(feed.items.map(post => [post.id, post]));
  const above = feed.items.filter(post => after && !isOlder(post, after));
  const below = feed.items.filter(post => floor && isOlder(post, floor));
  const read = page.map(post => replaceEqualDeep(held.get(post.id), post));
  return {
    ...feed,
    items: [...above, ...read, ...below],
    hasMore: below.length > 0 ? feed.hasMore : Boolean(floor),
  };
}

/** The page from just past `after` (or the top), as the held posts make it. */
export function heldPage({items, hasMore}, after) {
  const rest = items.filter(post => !after || isOlder(post, after));
  return {
    items: rest.slice(0, PAGE_POSTS),
    hasMore: rest.length > PAGE_POSTS || hasMore,
  };
}

/** Merges a page that was read on from the top, and makes its new posts wait. */
export function mergeFromTop(feed, page) {
  const {waiting, shown} = split(feed);
  const [top] = shown;
  const {after, floor} = page;
  if (!top) {
    const first = mergePage(feed, page);
    return {...first, hasGap: false, caughtUpTo: placeOf(first.items[0])};
  }

  const opensGap = Boolean(!after && floor && isOlder(feed.items[0], floor));
  const reachesShown = !floor || !isOlder(top, floor);
  const merged = mergePage(opensGap ? {...feed, items: shown} : feed, page);
  const heldIds = new Set(feed.items.map(post => post.id));
  const isNew = post =>
    heldIds.has(post.id)
      ? waiting.some(({id}) => id === post.id)
      : mayBeNew(post, top) && !(feed.hasMore && isOlder(post, shown.at(-1)));
  return {
    ...merged,
    waitingIds: merged.items.filter(isNew).map(post => post.id),
    hasGap: opensGap || (feed.hasGap && !reachesShown),
  };
}

/** Shows the waiting posts. Across a gap the old ones go, to be paged in again. */
export function reveal(feed) {
  const {waiting} = split(feed);
  const oldest = waiting.at(-1);
  if (!oldest) {
    return feed;
  }
  return {
    ...feed,
    ...(feed.hasGap && {items: waiting, hasMore: true}),
    waitingIds: [],
    hasGap: false,
    // A post that committed late takes the line down with it.
    caughtUpTo: isOlder(oldest, feed.caughtUpTo)
      ? placeBeside(oldest, -1)
      : feed.caughtUpTo,
    revision: feed.revision + 1,
  };
}

/** With nothing on the screen to disturb, new posts need not wait. */
export const revealIfBare = feed =>
  split(feed).shown.length === 0 ? reveal(feed) : feed;

/** Lets go of what lies far below the reader's `place`, and of new posts past counting. */
export function shorten(feed, place) {
  const {waiting, shown} = split(feed);
  const passed = shown.filter(post => place && !isOlder(post, place)).length;
  const length = Math.max(SAVED_POSTS, passed + KEPT_BELOW_READER);
  const dropped = new Set([
    ...waiting.slice(MOST_COUNTED),
    ...shown.slice(length),
  ]);
  return {
    ...feed,
    items: feed.items.filter(post => !dropped.has(post)),
    waitingIds: waiting.slice(0, MOST_COUNTED).map(post => post.id),
    hasGap: feed.hasGap || waiting.length > MOST_COUNTED,
    hasMore: feed.hasMore || shown.length > length,
    wantsOlder: false,
  };
}

export const beginVisit = (feed, place) => ({
  ...markStale(shorten(feed, place)),
  caughtUpTo: placeOf(split(feed).shown[0]) ?? feed.caughtUpTo,
});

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
