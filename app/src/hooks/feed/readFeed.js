import {cursorAfter, isOlder} from '@equestrian/rules';
import {api} from '../../api';
import {isGone} from '../../api/errors';
import {readIfChanged} from '../../cache/readIfChanged';
import {withLaterChanges} from '../../cache/records';
import {
  EMPTY_FEED,
  heldPage,
  markStale,
  mayBeNew,
  mergeFromTop,
  mergePage,
  MOST_COUNTED,
  placeBeside,
  placeOf,
  revealIfBare,
  SAVED_POSTS,
  split,
} from '../../cache/timeline';

const heldFeed = ({client, queryKey}) =>
  revealIfBare(client.getQueryData(queryKey) ?? EMPTY_FEED);

// The feed is never gone: a proxy's 404 must not hide the saved posts.
const neverGone = error =>
  Promise.reject(isGone(error) ? new Error(error.message) : error);

async function readPage(context, after) {
  const {items, hasMore} = await readIfChanged(context, '/feed', {
    params: {cursor: after && cursorAfter(after)},
    held: heldPage(heldFeed(context), after),
    keep: page => ({items: page.items, hasMore: Boolean(page.nextCursor)}),
  }).catch(neverGone);
  return {after, items, floor: hasMore ? placeOf(items.at(-1)) : null};
}

/** Reads from just past `after`, showing each page as it comes, while `needsMore(feed, page)`. */
async function readOn(context, after, merge, needsMore) {
  const {client, queryKey, signal} = context;
  const page = await withLaterChanges(context, () => readPage(context, after));
  if (signal.aborted) {
    throw new Error('A newer read has taken over.');
  }
  client.setQueryData(queryKey, merge(heldFeed(context), page));
  if (page.floor && needsMore?.(heldFeed(context), page)) {
    await readOn(context, page.floor, merge, needsMore);
  }
}

const holdsOlder = (posts, {floor}) => isOlder(posts.at(-1), floor);

/** Until the new posts are counted and there are enough to save. */
function needsMoreFromTop(feed, page, newestKnown) {
  if (feed.hasGap) {
    const {waiting} = split(feed);
    return (
      waiting.length < MOST_COUNTED ||
      (feed.isStale && holdsOlder(waiting, page))
    );
  }
  if (feed.items.length < SAVED_POSTS) {
    return true;
  }
  return feed.isStale
    ? holdsOlder(feed.items, page)
    : !page.after && mayBeNew(page.floor, newestKnown);
}

const readTop = (context, {items: [newestKnown]}) =>
  readOn(context, null, mergeFromTop, (feed, page) =>
    needsMoreFromTop(feed, page, newestKnown),
  );

const readBelowGap = (context, feed) =>
  readOn(
    context,
    placeBeside(split(feed).shown[0], 1),
    mergePage,
    ({items}, page) => holdsOlder(items, page),
  );

const readOlder = (context, {items}) =>
  readOn(context, placeOf(items.at(-1)), (feed, page) => ({
    ...mergePage(feed, page),
    wantsOlder: false,
  }));

/** A horse that went private, or whose owner blocked the reader, may have posts at any depth. */
async function checkFollowedHorses(context) {
  const {client, queryKey, signal} = context;
  const {items, isStale, wantsOlder} = heldFeed(context);
  const held = items.flatMap(post => post.followed?.horseIds ?? []);
  if (held.length === 0 || isStale || wantsOlder) {
    return;
  }
  const {horseIds} = await api.get('/feed/horses', {signal}).catch(neverGone);
  const followed = new Set(horseIds);
  if (held.some(id => !followed.has(id))) {
    client.setQueryData(queryKey, markStale(heldFeed(context)));
  }
}

/** The feed's query function. What it reads is decided by the held feed alone. */
export async function readFeed(context) {
  await checkFollowedHorses(context);
  const before = heldFeed(context);
  const isPaging = before.wantsOlder && before.items.length > 0;
  if (isPaging) {
    await readOlder(context, before);
  }
  if (before.isStale || !isPaging) {
    await readTop(context, before);
  }
  if (before.isStale && heldFeed(context).hasGap) {
    await readBelowGap(context, heldFeed(context));
  }
  return {...heldFeed(context), isStale: false, wantsOlder: false};
}
