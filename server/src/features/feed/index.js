import {z} from 'zod';
import {pageOf, timePageQuery} from '../../http/paging.js';
import {listFollowedHorseIds} from '../horseFollows/follows.js';
import {postSchema} from '../posts/schemas.js';
import {loadFeed} from './loadFeed.js';

const routes = [
  {
    method: 'GET',
    path: '/feed',
    summary:
      'Every post by an account or of a horse that you follow, newest first',
    query: timePageQuery,
    response: pageOf(postSchema),
    handle: ({db, viewer, query}) => loadFeed(db, viewer.id, query),
  },
  {
    method: 'GET',
    path: '/feed/horses',
    summary:
      'The horses whose posts your feed now holds, to check a saved copy of it',
    response: z.object({horseIds: z.array(z.string())}),
    handle: ({db, viewer}) => listFollowedHorseIds(db, viewer.id),
  },
];

export const feed = {routes};
