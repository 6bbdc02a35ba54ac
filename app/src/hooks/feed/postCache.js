// One post can be in the feed, a profile, a horse's page and its own screen.
// Whatever changes it goes through here, and so reaches every copy at once.
import {userKeys} from '../profile/keys';
import {commentKeys, postKeys} from './keys';

// For each account's cache, the changes made since each running read began.
const runningReads = new WeakMap();

function mapKept(list, change) {
  const changed = list.map(change);
  return changed.some((item, index) => item !== list[index])
    ? changed.filter(Boolean)
    : list;
}

/** Applies `change` to pages, a page or one post, and keeps whatever it leaves alone. */
function mapPosts(data, change) {
  if (data.pages) {
    const pages = mapKept(data.pages, page => mapPosts(page, change));
    return pages === data.pages ? data : {...data, pages};
  }
  if (data.items) {
    const items = mapKept(data.items, change);
    return items === data.items ? data : {...data, items};
  }
  return change(data) ?? data;
}

/** Rewrites a query's data without making it look any fresher than it was. */
export function rewrite(queryClient, queryKey, update) {
  const query = queryClient.getQueryCache().find({queryKey});
  const {data, dataUpdatedAt, isInvalidated} = query?.state ?? {};
  const updated = data && update(data);
  if (updated !== data) {
    queryClient.setQueryData(queryKey, updated, {updatedAt: dataUpdatedAt});
    if (isInvalidated) {
      query.invalidate();
    }
  }
}

/** `change(post, queryKey)` gives the post, a new one, or null to drop it. It may run twice. */
function changePosts(queryClient, change) {
  runningReads.get(queryClient)?.forEach(changes => changes.push(change));
  for (const [queryKey] of queryClient.getQueriesData({
    queryKey: postKeys.all,
  })) {
    rewrite(queryClient, queryKey, data =>
      mapPosts(data, post => change(post, queryKey)),
    );
  }
}

/**
 * Runs `read`, then repeats over its answer the changes made meanwhile. An
 * answer that left the server before a like or an unfollow would undo it.
 */
export async function readPosts(queryClient, queryKey, read) {
  const reads = runningReads.get(queryClient) ?? new Set();
  const changes = [];
  runningReads.set(queryClient, reads.add(changes));
  try {
    const answer = await read();
    return changes.reduce(
      (data, change) => mapPosts(data, post => change(post, queryKey)),
      answer,
    );
  } finally {
    reads.delete(changes);
  }
}

const postsIn = data =>
  data?.pages?.flatMap(page => page.items) ?? data?.items ?? [data];

/** The copy of a post that any list holds. */
export const findPost = (queryClient, postId) =>
  queryClient
    .getQueriesData({queryKey: postKeys.all})
    .flatMap(([, data]) => postsIn(data))
    .find(post => post?.id === postId);

export const changePost = (queryClient, postId, change) =>
  changePosts(queryClient, (post, queryKey) =>
    post.id === postId ? change(post, queryKey) : post,
  );

/** Reloads every post: after a change to a name, an avatar or a horse, or an unblock. */
export function refreshPosts(queryClient) {
  queryClient.invalidateQueries({queryKey: postKeys.all});
  queryClient.invalidateQueries({queryKey: commentKeys.all});
}

export function postPublished(queryClient, post) {
  queryClient.setQueryData(postKeys.one(post.id), post, {updatedAt: 0});
  queryClient.invalidateQueries({queryKey: postKeys.lists});
  queryClient.invalidateQueries({queryKey: userKeys.one(post.authorId)});
}

export function postEdited(queryClient, post) {
  changePost(queryClient, post.id, (_old, [, , list]) =>
    list?.horseId && !post.horseIds.includes(list.horseId) ? null : post,
  );
  queryClient.invalidateQueries({queryKey: postKeys.lists});
}

/** Takes a post that is deleted or hidden out of every list. */
export function postRemoved(queryClient, postId) {
  const authorId = findPost(queryClient, postId)?.authorId;
  changePost(queryClient, postId, () => null);
  queryClient.removeQueries({queryKey: postKeys.one(postId), type: 'inactive'});
  queryClient.invalidateQueries({queryKey: postKeys.one(postId)});
  if (authorId) {
    queryClient.invalidateQueries({queryKey: userKeys.one(authorId)});
  }
}

/** Brings the author's older posts into the feed, at their places. */
export const authorFollowed = queryClient =>
  queryClient.invalidateQueries({queryKey: postKeys.feed});

/** Takes the author out of the feed, and so out of its saved copy. */
export function authorUnfollowed(queryClient, userId) {
  changePosts(queryClient, (post, [, kind]) =>
    kind === 'feed' && post.authorId === userId ? null : post,
  );
  queryClient.invalidateQueries({queryKey: postKeys.feed});
}

export function authorBlocked(queryClient, userId) {
  changePosts(queryClient, post => (post.authorId === userId ? null : post));
  queryClient.removeQueries({
    queryKey: postKeys.all,
    type: 'inactive',
    predicate: ({state}) => state.data?.authorId === userId,
  });
  queryClient.resetQueries({queryKey: commentKeys.all});
  queryClient.invalidateQueries({queryKey: postKeys.all});
}
