import {z} from 'zod';
import {pageOf, timePageQuery} from '../../http/paging.js';
import {searchCursor} from '../../http/searchByRank.js';
import {
  TEXT_LIMITS,
  groupChangesSchema,
  invitationSchema,
  invitationsSchema,
  newGroupSchema,
  text,
} from '../../rules.js';
import {
  changeGroup,
  closeGroup,
  closeGroupsOf,
  createGroup,
  listGroups,
  loadGroup,
} from './groups.js';
import {inExport} from './inExport.js';
import {
  acceptInvitation,
  addMember,
  declineInvitation,
  invite,
  listCandidates,
  listInvitations,
} from './invitations.js';
import {
  findMember,
  listMembers,
  removeMember,
  separateMembers,
} from './members.js';
import {
  askingGroupSchema,
  candidateSchema,
  groupSchema,
  invitedSchema,
  memberSchema,
} from './schemas.js';

const routes = [
  {
    method: 'POST',
    path: '/groups',
    summary: 'Create a group; for centres',
    creates: ({db, viewer}, id) => loadGroup(db, viewer.id, id),
    body: newGroupSchema,
    response: groupSchema,
    handle: ({db, viewer, body}) => createGroup(db, viewer, body),
  },
  {
    method: 'GET',
    path: '/groups',
    summary: 'Your groups, the latest joined first',
    query: timePageQuery,
    response: pageOf(groupSchema),
    handle: ({db, viewer, query}) => listGroups(db, viewer.id, query.cursor),
  },
  {
    method: 'GET',
    path: '/groups/:id',
    summary: 'A group; for its members',
    response: groupSchema,
    handle: ({db, viewer, params}) => loadGroup(db, viewer.id, params.id),
  },
  {
    method: 'PATCH',
    path: '/groups/:id',
    summary: 'Rename or describe a group; for its admin',
    body: groupChangesSchema,
    response: groupSchema,
    handle: ({db, viewer, params, body}) =>
      changeGroup(db, viewer.id, params.id, body),
  },
  {
    method: 'DELETE',
    path: '/groups/:id',
    summary: 'Close a group, which deletes its news; for its admin',
    handle: ({db, viewer, params}) => closeGroup(db, viewer.id, params.id),
  },
  {
    method: 'GET',
    path: '/groups/:id/members',
    summary: 'A group’s members, in order of joining; for its members',
    query: timePageQuery,
    response: pageOf(memberSchema),
    handle: ({db, viewer, params, query}) =>
      listMembers(db, viewer.id, params.id, query.cursor),
  },
  {
    method: 'POST',
    path: '/groups/:id/members',
    summary: 'Invite by handle, which adds the member at once; for the admin',
    creates: ({db, viewer, params}, id) =>
      findMember(db, viewer.id, params.id, id),
    body: invitationSchema,
    response: memberSchema,
    handle: ({db, viewer, params, body}) =>
      addMember(db, viewer.id, params.id, body.handle),
  },
  {
    method: 'DELETE',
    path: '/groups/:id/members/:userId',
    summary: 'Remove a member, or leave',
    handle: ({db, viewer, params}) =>
      removeMember(db, viewer.id, params.id, params.userId),
  },
  {
    method: 'GET',
    path: '/groups/:id/candidates',
    summary:
      'Your followers who are not members, or anyone by name; for the admin',
    query: z.object({
      q: text(TEXT_LIMITS.name).optional(),
      cursor: searchCursor,
    }),
    response: pageOf(candidateSchema),
    handle: ({db, viewer, params, query}) =>
      listCandidates(db, viewer.id, params.id, query),
  },
  {
    method: 'POST',
    path: '/groups/:id/invitations',
    summary:
      'Add several members at once, and ask back those who left; for the admin',
    body: invitationsSchema,
    response: invitedSchema,
    handle: ({db, viewer, params, body}) =>
      invite(db, viewer.id, params.id, body.userIds),
  },
  {
    method: 'GET',
    path: '/group-invitations',
    summary: 'The groups that you left and are asked back to, latest first',
    query: timePageQuery,
    response: pageOf(askingGroupSchema),
    handle: ({db, viewer, query}) =>
      listInvitations(db, viewer.id, query.cursor),
  },
  {
    method: 'POST',
    path: '/group-invitations/:groupId/accept',
    summary: 'Agree to rejoin a group',
    response: groupSchema,
    handle: ({db, viewer, params}) =>
      acceptInvitation(db, viewer.id, params.groupId),
  },
  {
    method: 'DELETE',
    path: '/group-invitations/:groupId',
    summary: 'Decline to rejoin a group',
    handle: ({db, viewer, params}) =>
      declineInvitation(db, viewer.id, params.groupId),
  },
];

export const groups = {
  routes,
  inExport,
  onAccountDeleted: closeGroupsOf,
  onBlocked: separateMembers,
};
