import {peopleKeys} from './people';
import {
  changeRecord,
  changeRecords,
  findRecord,
  refresh,
  removeRecord,
  removeRecords,
} from './records';

export const postKeys = {
  all: ['posts'],
  feed: ['posts', 'feed'],
  one: postId => ['posts', 'one', postId],
  lists: ['posts', 'list'],
  user: (userId, horseId) => ['posts', 'list', {userId, horseId}],
  horse: horseId => ['posts', 'list', {horseId}],
  group: groupId => ['posts', 'list', {groupId}],
};

export const commentKeys = {
  all: ['comments'],
  post: postId => ['comments', postId],
};

export const findPost = (queryClient, postId) =>
  findRecord(queryClient, 'posts', postId);

export const changePost = (queryClient, postId, change) =>
  changeRecord(queryClient, 'posts', postId, change);

export function postPublished(queryClient, post) {
  queryClient.setQueryData(postKeys.one(post.id), post, {updatedAt: 0});
  refresh(queryClient, postKeys.lists, peopleKeys.one(post.authorId));
}

export function postEdited(queryClient, post) {
  changePost(queryClient, post.id, (_old, [, , list]) =>
    list?.horseId && !post.horseIds.includes(list.horseId) ? null : post,
  );
  refresh(queryClient, postKeys.lists);
}

/** Takes a post that is deleted or hidden out of every list. */
export function postRemoved(queryClient, postId) {
  const authorId = findPost(queryClient, postId)?.authorId;
  removeRecord(queryClient, 'posts', postId);
  if (authorId) {
    refresh(queryClient, peopleKeys.one(authorId));
  }
}

/** Brings the author's older posts into the feed, at their places. */
export const authorFollowed = queryClient =>
  refresh(queryClient, postKeys.feed);

/** Takes the author out of the feed, and so out of its saved copy. */
export function authorUnfollowed(queryClient, userId) {
  changeRecords(queryClient, postKeys.feed, post =>
    post.authorId === userId ? null : post,
  );
  refresh(queryClient, postKeys.feed);
}

export function authorBlocked(queryClient, userId) {
  removeRecords(queryClient, 'posts', post => post.authorId === userId);
  queryClient.resetQueries({queryKey: commentKeys.all});
}
