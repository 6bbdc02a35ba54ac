import {useIsFocused} from '@react-navigation/native';
import {
  focusManager,
  onlineManager,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {useEffect, useMemo} from 'react';
import {beginFeedVisit, readingPlace, stepFeed} from '../../cache/feed';
import {postKeys} from '../../cache/posts';
import {rewrite} from '../../cache/records';
import {
  EMPTY_FEED,
  markStale,
  reveal,
  revealIfBare,
  shorten,
  toView,
  wantOlder,
} from '../../cache/timeline';
import {useRefreshOnReturn} from '../useRefreshOnReturn';
import {readFeed} from './readFeed';
import {useSavedPhotos} from './useSavedPhotos';

const POLL_MS = 60_000;
const AWAY_FOR_NEW_VISIT_MS = 10 * 60_000;

export const feedQuery = {
  queryKey: postKeys.feed,
  queryFn: readFeed,
  refetchOnReconnect: 'always',
  // Sharing by position would copy every post below one that comes or goes.
  structuralSharing: false,
  meta: {persist: true, markStale},
};

/** Shows the new posts once they are read, unless the reader has moved on, then checks the rest. */
export async function pullFeed(queryClient, refetch) {
  if (!onlineManager.isOnline()) {
    return;
  }
  rewrite(queryClient, postKeys.feed, feed =>
    shorten(feed, readingPlace(queryClient)),
  );
  const {isSuccess} = await refetch();
  if (isSuccess && !readingPlace(queryClient)) {
    await stepFeed(queryClient, feed => markStale(shorten(reveal(feed))));
  }
}

function watchVisits(queryClient) {
  let leftAt = null;
  return focusManager.subscribe(isInFront => {
    if (isInFront && leftAt && Date.now() - leftAt >= AWAY_FOR_NEW_VISIT_MS) {
      beginFeedVisit(queryClient);
    }
    leftAt = isInFront ? null : Date.now();
  });
}

/** The feed's `query`, with its rows and paging added for `PagedList`, and its new posts. */
export function useFeed() {
  const queryClient = useQueryClient();
  const refetchInterval = useIsFocused() && POLL_MS;
  const query = useQuery({...feedQuery, refetchInterval});
  const feed = useMemo(
    () => revealIfBare(query.data ?? EMPTY_FEED),
    [query.data],
  );
  const {rows, newCount} = useMemo(() => toView(feed), [feed]);
  useRefreshOnReturn(query);
  useSavedPhotos(feed.items);
  useEffect(() => watchVisits(queryClient), [queryClient]);

  return {
    newCount,
    hasUncounted: feed.hasGap,
    revision: feed.revision,
    showNew: () => stepFeed(queryClient, reveal),
    query: {
      ...query,
      // No posts, but more to read, is not an empty feed.
      data: rows.length > 0 || !feed.hasMore ? feed : undefined,
      items: rows,
      refetch: () => pullFeed(queryClient, query.refetch),
      hasNextPage: feed.hasMore && rows.length > 0,
      fetchNextPage: () => stepFeed(queryClient, wantOlder),
      isFetchNextPageError: query.isError && feed.wantsOlder,
      isRefetchError: query.isRefetchError && !feed.wantsOlder,
    },
  };
}
