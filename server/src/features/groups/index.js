import {z} from 'zod';
import {pageOf, timePageQuery} from '../../http/paging.js';
import {invitationSchema, newGroupSchema} from '../../rules.js';
import {personSchema} from '../accounts/schemas.js';
import {closeGroupsOf, createGroup, listGroups, loadGroup} from './groups.js';
import {
  addMember,
  findMember,
  listMembers,
  removeMember,
  separateMembers,
} from './members.js';

const membership = {
  role: z.enum(['admin', 'member']),
  joinedAt: z.iso.datetime(),
};

const groupSchema = z
  .object({
    id: z.string(),
    centreId: z.string(),
    centre: personSchema,
    name: z.string(),
    description: z.string(),
    memberCount: z.int(),
    ...membership,
  })
  .meta({id: 'Group', description: 'With your own role in it'});

const memberSchema = personSchema
  .extend({groupId: z.string(), userId: z.string(), ...membership})
  .meta({id: 'Member'});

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
];

export const groups = {
  routes,
  onAccountDeleted: closeGroupsOf,
  onBlocked: separateMembers,
};
