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
  at: (postId, commentId) => ['comments', postId, commentId ?? null],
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

export const showAuthorFollowed = (queryClient, userId, followsAuthor) =>
  changeRecords(queryClient, postKeys.all, post =>
    post.authorId === userId ? {...post, followsAuthor} : post,
  );

/** Brings the older posts of an account or horse into the feed, at their places. */
export const followBegan = queryClient => refresh(queryClient, postKeys.feed);

/** Keeps in the feed, and so in its saved copy, only the posts that `end` leaves a reason. */
function followEnded(queryClient, concerns, end) {
  changeRecords(queryClient, postKeys.feed, post => {
    if (!concerns(post)) {
      return post;
    }
    const followed = end(post.followed ?? {horseIds: []});
    if (followed.horseIds.length > 0) {
      return {...post, followed};
    }
    return followed.author ? {...post, followed: null} : null;
  });
  refresh(queryClient, postKeys.feed);
}

export const authorUnfollowed = (queryClient, userId) =>
  followEnded(
    queryClient,
    post => post.authorId === userId,
    followed => ({...followed, author: false}),
  );

export const horseUnfollowed = (queryClient, horseId) =>
  followEnded(
    queryClient,
    post => post.followed?.horseIds.includes(horseId),
    ({author, horseIds}) => ({
      author,
      horseIds: horseIds.filter(id => id !== horseId),
    }),
  );

export function authorBlocked(queryClient, userId) {
  removeRecords(queryClient, 'posts', post => post.authorId === userId);
  queryClient.resetQueries({queryKey: commentKeys.all});
}
