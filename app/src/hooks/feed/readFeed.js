import {cursorAfter, isOlder} from '@equestrian/rules';
import {api} from '../../api';
import {postKeys} from '../../cache/posts';
import {rewrite, withLaterChanges} from '../../cache/records';
import {
  canRevealWhole,
  EMPTY_FEED,
  mayBeNew,
  mergePage,
  placeOf,
  reveal,
  revealIfBare,
  SAVED_POSTS,
} from './timeline';

// Past this many new posts, the pill stops counting and says "100+".
const MOST_COUNTED = 100;

const queryKey = postKeys.feed;

const readPage = (queryClient, after, signal) =>
  withLaterChanges({client: queryClient, queryKey}, async () => {
    const {items, nextCursor} = await api.get('/feed', {
      params: {cursor: after && cursorAfter(after)},
      signal,
    });
    return {after, items, floor: nextCursor && placeOf(items.at(-1))};
  });

/**
 * Reads from the top, showing each page as it comes, until it has counted the
 * new posts and holds enough to save. When the query is invalidated, as it is
 * at a start and after a follow, it also checks every post that is held.
 */
export async function refreshFeed(queryClient, {signal, pulled}) {
  const {data: before, isInvalidated} = queryClient.getQueryState(queryKey);
  const newestKnown = before?.items[0];
  const needsMore = ({items, hasGap, waitingIds}, floor, pages) => {
    if (hasGap) {
      // After a follow, the waiting posts that are not yet read again lack some.
      const lastWaiting = items.find(({id}) => id === waitingIds.at(-1));
      return (
        waitingIds.length < MOST_COUNTED ||
        (isInvalidated && isOlder(lastWaiting, floor))
      );
    }
    return (
      items.length < SAVED_POSTS ||
      (isInvalidated
        ? isOlder(items.at(-1), floor)
        : pages === 1 && newestKnown && mayBeNew(floor, newestKnown))
    );
  };

  let toReveal = pulled;
  let after = null;
  for (let pages = 1; ; pages += 1) {
    const page = await readPage(queryClient, after, signal);
    const held = queryClient.getQueryData(queryKey) ?? EMPTY_FEED;
    if (signal.aborted) {
      return held;
    }
    let feed = revealIfBare(mergePage(revealIfBare(held), page));
    if (toReveal && canRevealWhole(feed)) {
      feed = reveal(feed);
      toReveal = false;
    }
    queryClient.setQueryData(queryKey, feed);
    if (!page.floor || !needsMore(feed, page.floor, pages)) {
      return feed;
    }
    if (isInvalidated) {
      // Setting data clears the flag, which must outlast a failure halfway.
      queryClient.invalidateQueries({queryKey, refetchType: 'none'});
    }
    after = page.floor;
  }
}

export async function readOlderPosts(queryClient) {
  const after = placeOf(queryClient.getQueryData(queryKey).items.at(-1));
  const page = await readPage(queryClient, after);
  rewrite(queryClient, queryKey, feed => {
    const last = feed.items.at(-1);
    // If the list was cut short meanwhile, this page would leave a hole.
    return last && after && !isOlder(after, last)
      ? mergePage(feed, page)
      : feed;
  });
}
