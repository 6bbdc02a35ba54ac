import {useIsFocused} from '@react-navigation/native';
import {
  focusManager,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {useEffect, useMemo, useRef} from 'react';
import {useOnline} from '../../api/useOnline';
import {postKeys} from '../../cache/posts';
import {rewrite} from '../../cache/records';
import {readOlderPosts, refreshFeed} from './readFeed';
import {
  beginVisit,
  EMPTY_FEED,
  keepNewest,
  reveal,
  revealIfBare,
  toSaved,
  toView,
} from './timeline';
import {useSavedPhotos} from './useSavedPhotos';

const POLL_MS = 60_000;
const AWAY_FOR_NEW_VISIT_MS = 10 * 60_000;

const queryKey = postKeys.feed;

function watchVisits(queryClient) {
  let leftAt = null;
  return focusManager.subscribe(isInFront => {
    if (isInFront && leftAt && Date.now() - leftAt >= AWAY_FOR_NEW_VISIT_MS) {
      rewrite(queryClient, queryKey, beginVisit);
      queryClient.invalidateQueries({queryKey});
    }
    leftAt = isInFront ? null : Date.now();
  });
}

/** The feed's rows and new posts, and a `query` in the shape that `PagedList` reads. */
export function useFeed() {
  const queryClient = useQueryClient();
  const online = useOnline();
  const isFocused = useIsFocused();
  const nextIsPull = useRef(false);

  const refresh = useQuery({
    queryKey,
    queryFn: ({signal}) => {
      const pulled = nextIsPull.current;
      nextIsPull.current = false;
      return refreshFeed(queryClient, {signal, pulled});
    },
    refetchInterval: isFocused && POLL_MS,
    refetchOnReconnect: 'always',
    // Sharing by position would copy every post below one that comes or goes.
    structuralSharing: false,
    meta: {persist: true, trim: toSaved},
  });
  const older = useMutation({
    mutationFn: () => readOlderPosts(queryClient),
    gcTime: 0,
  });

  const feed = useMemo(
    () => revealIfBare(refresh.data ?? EMPTY_FEED),
    [refresh.data],
  );
  const {rows, newCount} = useMemo(() => toView(feed), [feed]);
  useSavedPhotos(feed.items);

  useEffect(() => watchVisits(queryClient), [queryClient]);
  useEffect(() => {
    if (isFocused) {
      queryClient.refetchQueries(
        {queryKey, stale: true},
        {cancelRefetch: false},
      );
    }
  }, [isFocused, queryClient]);
  const {reset: forgetFailure} = older;
  useEffect(forgetFailure, [forgetFailure, online, feed.revision]);

  const pull = () => {
    if (!online) {
      return undefined;
    }
    nextIsPull.current = true;
    // The reader is at the top, so what lies far below need not be checked.
    rewrite(queryClient, queryKey, keepNewest);
    return queryClient.invalidateQueries({queryKey});
  };

  return {
    newCount,
    hasUncounted: feed.hasGap,
    revision: feed.revision,
    savedAt: refresh.dataUpdatedAt,
    showNew: () => rewrite(queryClient, queryKey, reveal),
    query: {
      // No posts, but more to read, is not an empty feed.
      data: rows.length > 0 || !feed.hasMore ? feed : undefined,
      items: rows,
      // Only the words: no status, not even a proxy's 404, may hide saved posts.
      error: (older.error ?? refresh.error)?.message,
      isError: refresh.isError,
      isRefetchError: refresh.isRefetchError,
      isFetching: refresh.isFetching || older.isPending,
      isPaused: !online,
      refetch: pull,
      hasNextPage: feed.hasMore && rows.length > 0,
      isFetchNextPageError: older.isError,
      fetchNextPage: older.mutate,
    },
  };
}
