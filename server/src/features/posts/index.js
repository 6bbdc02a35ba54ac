import {z} from 'zod';
import {withdrawalQuery, withdrawalSchema} from '../../http/idempotency.js';
import {cursorOf, pageOf, timePageQuery} from '../../http/paging.js';
import {
  TEXT_LIMITS,
  idSchema,
  newCommentSchema,
  newPostSchema,
  postChangesSchema,
  text,
} from '../../rules.js';
import {personSchema} from '../accounts/schemas.js';
import {relatedPeople} from '../people/schemas.js';
import {
  addComment,
  deleteComment,
  findComment,
  listComments,
} from './comments.js';
import {inExport} from './inExport.js';
import {
  listGroupPosts,
  listHorsePosts,
  listLikers,
  listUserPosts,
} from './lists.js';
import {suggestMentions} from './mentions.js';
import {loadPost} from './read.js';
import {commentSchema, likeSchema, postSchema} from './schemas.js';
import {
  removeTagsBetween,
  removeTagsBlockedByBuyer,
  untagPost,
} from './tags.js';
import {listThreads} from './threads.js';
import {
  createPost,
  deletePost,
  editPost,
  removeAllBy,
  setLiked,
  sweepDeletedPosts,
  withdrawPost,
} from './write.js';

const routes = [
  {
    method: 'POST',
    path: '/posts',
    summary: 'Publish a post, or a group’s news',
    creates: ({db, viewer}, id) => loadPost(db, viewer.id, id),
    keyLastsWith: 'posts',
    body: newPostSchema,
    response: postSchema,
    handle: ({db, viewer, body}) => createPost(db, viewer.id, body),
  },
  {
    method: 'DELETE',
    path: '/posts',
    summary:
      'Take back a post sent with this key, whether or not it has arrived yet',
    query: withdrawalQuery,
    response: withdrawalSchema,
    handle: ({db, viewer, query}) => withdrawPost(db, viewer, query.key),
  },
  {
    method: 'GET',
    path: '/posts/:id',
    summary: 'A post',
    response: postSchema,
    handle: ({db, viewer, params}) => loadPost(db, viewer.id, params.id),
  },
  {
    method: 'PATCH',
    path: '/posts/:id',
    summary: 'Edit your post; it keeps its place',
    body: postChangesSchema,
    response: postSchema,
    handle: ({db, viewer, params, body}) =>
      editPost(db, viewer.id, params.id, body),
  },
  {
    method: 'DELETE',
    path: '/posts/:id',
    summary: 'Delete your post, with its photos and comments',
    handle: ({db, viewer, params}) => deletePost(db, viewer.id, params.id),
  },
  {
    method: 'PUT',
    path: '/posts/:id/like',
    summary: 'Like a post',
    response: likeSchema,
    handle: ({db, viewer, params}) => setLiked(db, viewer.id, params.id, true),
  },
  {
    method: 'DELETE',
    path: '/posts/:id/like',
    summary: 'Take a like back',
    response: likeSchema,
    handle: ({db, viewer, params}) => setLiked(db, viewer.id, params.id, false),
  },
  {
    method: 'GET',
    path: '/posts/:id/likes',
    summary: 'Who liked a post, latest first, of those that you can see',
    query: timePageQuery,
    response: relatedPeople,
    handle: ({db, viewer, params, query}) =>
      listLikers(db, viewer.id, params.id, query),
  },
  {
    method: 'GET',
    path: '/mentions/suggested',
    summary: 'People for a mention that is being typed, those you follow first',
    query: z.object({q: text(TEXT_LIMITS.name).optional()}),
    response: z.object({items: z.array(personSchema)}),
    handle: ({db, viewer, query}) => suggestMentions(db, viewer.id, query.q),
  },
  {
    method: 'GET',
    path: '/posts/:id/threads',
    summary: 'A post’s comments, oldest first, each followed by its replies',
    query: z.object({
      at: idSchema.optional().describe('A comment that the first page holds'),
      cursor: cursorOf(idSchema, idSchema),
    }),
    response: pageOf(commentSchema).extend({hasEarlier: z.boolean()}),
    handle: ({db, viewer, params, query}) =>
      listThreads(db, viewer.id, params.id, query),
  },
  {
    method: 'GET',
    path: '/posts/:id/comments',
    summary: 'A post’s comments, oldest first',
    query: timePageQuery,
    response: pageOf(commentSchema),
    handle: ({db, viewer, params, query}) =>
      listComments(db, viewer.id, params.id, query),
  },
  {
    method: 'POST',
    path: '/posts/:id/comments',
    summary: 'Comment on a post, or reply to one of its comments',
    creates: ({db, viewer}, id) => findComment(db, viewer.id, id),
    body: newCommentSchema,
    response: commentSchema,
    handle: ({db, viewer, params, body}) =>
      addComment(db, viewer.id, params.id, body),
  },
  {
    method: 'DELETE',
    path: '/comments/:id',
    summary: 'Remove your comment, or one on your post',
    handle: ({db, viewer, params}) => deleteComment(db, viewer.id, params.id),
  },
  {
    method: 'GET',
    path: '/users/:id/posts',
    summary:
      'An account’s posts, newest first, perhaps only those with one horse',
    query: timePageQuery.extend({
      horseId: idSchema.or(z.literal('')).optional(),
    }),
    response: pageOf(postSchema),
    handle: ({db, viewer, params, query}) =>
      listUserPosts(db, viewer.id, params.id, query),
  },
  {
    method: 'GET',
    path: '/horses/:id/posts',
    summary: 'Posts with this horse, newest first',
    query: timePageQuery,
    response: pageOf(postSchema),
    handle: ({db, viewer, params, query}) =>
      listHorsePosts(db, viewer.id, params.id, query),
  },
  {
    method: 'DELETE',
    path: '/horses/:id/posts/:postId',
    summary: 'Take a post off your horse’s page, by removing its tag',
    handle: ({db, viewer, params}) =>
      untagPost(db, viewer.id, params.id, params.postId),
  },
  {
    method: 'GET',
    path: '/groups/:id/posts',
    summary: 'A group’s news, newest first; for its members',
    query: timePageQuery,
    response: pageOf(postSchema),
    handle: ({db, viewer, params, query}) =>
      listGroupPosts(db, viewer.id, params.id, query),
  },
];

export const posts = {
  routes,
  chores: [{name: 'deleted posts', everySeconds: 60, run: sweepDeletedPosts}],
  inExport,
  onAccountDeleted: removeAllBy,
  onBlocked: removeTagsBetween,
  onHandedOver: removeTagsBlockedByBuyer,
};
