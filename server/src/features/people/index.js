import {z} from 'zod';
import {pageOf, timePageQuery} from '../../http/paging.js';
import {searchCursor} from '../../http/searchByRank.js';
import {TEXT_LIMITS, text} from '../../rules.js';
import {endFollowsOfHorsesOf} from '../horseFollows/follows.js';
import {inExport} from './inExport.js';
import {listBlocked, listFollowers, listFollowing} from './lists.js';
import {
  block,
  follow,
  removeFollower,
  removeRelations,
  unblock,
  unfollow,
} from './relations.js';
import {foundPerson, relatedPeople, suggestedPerson} from './schemas.js';
import {searchPeople} from './search.js';
import {suggestPeople} from './suggestions.js';

const routes = [
  {
    method: 'GET',
    path: '/users',
    summary:
      'Search people by name or handle, then region, discipline, type and bio; without a query, the newest accounts',
    query: z.object({
      q: text(TEXT_LIMITS.name).optional(),
      cursor: searchCursor,
    }),
    response: pageOf(foundPerson),
    handle: ({db, viewer, query}) => searchPeople(db, viewer.id, query),
  },
  {
    method: 'GET',
    path: '/users/suggested',
    summary: 'One page of people whom you might follow, each with its reason',
    response: pageOf(suggestedPerson),
    handle: ({db, viewer}) => suggestPeople(db, viewer.id),
  },
  {
    method: 'PUT',
    path: '/users/:id/follow',
    summary: 'Follow an account',
    handle: ({db, viewer, params}) => follow(db, viewer.id, params.id),
  },
  {
    method: 'DELETE',
    path: '/users/:id/follow',
    summary: 'Stop following an account',
    handle: ({db, viewer, params}) => unfollow(db, viewer.id, params.id),
  },
  {
    method: 'GET',
    path: '/users/:id/followers',
    summary: 'Who follows an account, latest first',
    query: timePageQuery,
    response: relatedPeople,
    handle: ({db, viewer, params, query}) =>
      listFollowers(db, viewer.id, params.id, query.cursor),
  },
  {
    method: 'DELETE',
    path: '/users/me/followers/:id',
    summary: 'Remove a follower, from your horses too. They are not told',
    async handle({db, viewer, params}) {
      await removeFollower(db, viewer.id, params.id);
      await endFollowsOfHorsesOf(db, viewer.id, params.id);
    },
  },
  {
    method: 'GET',
    path: '/users/:id/following',
    summary: 'Whom an account follows, latest first',
    query: timePageQuery,
    response: relatedPeople,
    handle: ({db, viewer, params, query}) =>
      listFollowing(db, viewer.id, params.id, query.cursor),
  },
  {
    method: 'PUT',
    path: '/users/:id/block',
    summary: 'Block an account, which ends follows both ways',
    async handle({db, services, viewer, params}) {
      await block(db, viewer.id, params.id);
      for (const feature of services.features) {
        await feature.onBlocked?.(db, viewer.id, params.id);
      }
    },
  },
  {
    method: 'DELETE',
    path: '/users/:id/block',
    summary: 'Unblock an account',
    handle: ({db, viewer, params}) => unblock(db, viewer.id, params.id),
  },
  {
    method: 'GET',
    path: '/users/me/blocks',
    summary: 'The accounts that you have blocked, latest first',
    query: timePageQuery,
    response: relatedPeople,
    handle: ({db, viewer, query}) => listBlocked(db, viewer.id, query.cursor),
  },
];

export const people = {routes, inExport, onAccountDeleted: removeRelations};
