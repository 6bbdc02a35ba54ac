import {pageOf} from '../../http/paging.js';
import {newSharerSchema} from '../../rules.js';
import {horseSchema} from '../horses/schemas.js';
import {
  endShare,
  endSharesAtHandover,
  endSharesBetween,
  endSharesOf,
  forgetSharer,
} from './endings.js';
import {inExport} from './inExport.js';
import {acceptInvitation, inviteSharer} from './invitations.js';
import {findSharer, listSharedHorses, listSharers} from './read.js';
import {sharerSchema} from './schemas.js';

const routes = [
  {
    method: 'GET',
    path: '/horses/:id/sharers',
    summary: 'Who shares a horse that you keep, in one page',
    response: pageOf(sharerSchema),
    handle: ({db, viewer, params}) => listSharers(db, viewer.id, params.id),
  },
  {
    method: 'POST',
    path: '/horses/:id/sharers',
    summary: 'Invite someone to share your horse',
    creates: ({db, viewer, params}, userId) =>
      findSharer(db, viewer.id, params.id, userId),
    body: newSharerSchema,
    response: sharerSchema,
    handle: ({db, viewer, params, body}) =>
      inviteSharer(db, viewer.id, params.id, body.handle),
  },
  {
    method: 'PUT',
    path: '/horses/:id/sharers/me',
    summary: 'Accept an invitation to share a horse',
    response: horseSchema,
    handle: ({db, viewer, params}) =>
      acceptInvitation(db, viewer.id, params.id),
  },
  {
    method: 'DELETE',
    path: '/horses/:id/sharers/:userId',
    summary: 'Decline or leave a share, or as the owner withdraw or end one',
    handle: ({db, viewer, params}) =>
      endShare(db, viewer.id, params.id, params.userId),
  },
  {
    method: 'GET',
    path: '/users/me/shared-horses',
    summary: 'The horses that are shared with you, in one page, by name',
    response: pageOf(horseSchema),
    handle: ({db, viewer}) => listSharedHorses(db, viewer.id),
  },
];

export const sharers = {
  routes,
  onBlocked: endSharesBetween,
  onHidden: endSharesOf,
  onHandedOver: endSharesAtHandover,
  inExport,
  onAccountDeleted: forgetSharer,
};
