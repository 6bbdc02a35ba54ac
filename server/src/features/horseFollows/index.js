import {pageOf, timePageQuery} from '../../http/paging.js';
import {horseSchema} from '../horses/schemas.js';
import {relatedPeople} from '../people/schemas.js';
import {
  endFollowsBetween,
  endFollowsBy,
  followHorse,
  handOverFollowers,
  listFollowedHorses,
  listHorseFollowers,
  unfollowHorse,
} from './follows.js';
import {inExport} from './inExport.js';

const routes = [
  {
    method: 'PUT',
    path: '/horses/:id/follow',
    summary: 'Follow a horse: your feed then holds the posts that tag it',
    handle: ({db, viewer, params}) => followHorse(db, viewer.id, params.id),
  },
  {
    method: 'DELETE',
    path: '/horses/:id/follow',
    summary: 'Stop following a horse',
    handle: ({db, viewer, params}) => unfollowHorse(db, viewer.id, params.id),
  },
  {
    method: 'GET',
    path: '/users/:id/followed-horses',
    summary: 'The horses that an account follows, latest first',
    query: timePageQuery,
    response: pageOf(horseSchema),
    handle: ({db, viewer, params, query}) =>
      listFollowedHorses(db, viewer.id, params.id, query),
  },
  {
    method: 'GET',
    path: '/users/me/horse-followers',
    summary: 'Who follows any of your horses, latest first',
    query: timePageQuery,
    response: relatedPeople,
    handle: ({db, viewer, query}) =>
      listHorseFollowers(db, viewer.id, query.cursor),
  },
];

export const horseFollows = {
  routes,
  onHandedOver: handOverFollowers,
  onBlocked: endFollowsBetween,
  inExport,
  onAccountDeleted: endFollowsBy,
};
