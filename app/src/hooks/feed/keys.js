/** Everything under `all` holds posts, and `postCache.js` keeps the copies alike. */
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
