import {pageOf, timePageQuery} from '../../http/paging.js';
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
];

export const feed = {routes};
