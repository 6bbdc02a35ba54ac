import {z} from 'zod';
import {WEB_PAGE} from '../../http/page.js';
import {
  TEXT_LIMITS,
  newAccountSchema,
  profileChangesSchema,
  requiredLine,
} from '../../rules.js';
import {deletionPage} from './deletionPage.js';
import {inExport} from './inExport.js';
import {userSchema} from './schemas.js';
import {
  createUser,
  deleteUser,
  findFreeHandle,
  loadUser,
  updateUser,
} from './users.js';

const routes = [
  {
    method: 'POST',
    path: '/users',
    summary: 'Create your profile, on first login',
    access: 'identity',
    creates: ({db}, id) => loadUser(db, id, id),
    body: newAccountSchema,
    response: userSchema,
    handle: ({db, viewer, body}) => createUser(db, viewer.identityId, body),
  },
  {
    method: 'GET',
    path: '/users/free-handle',
    summary: 'A handle that resembles a name, and that nobody has yet',
    access: 'identity',
    query: z.object({name: requiredLine(TEXT_LIMITS.name, 'Give a name.')}),
    response: z.object({handle: z.string()}),
    handle: ({db, query}) => findFreeHandle(db, query.name),
  },
  {
    method: 'GET',
    path: '/users/me',
    summary: 'Your profile',
    response: userSchema,
    handle: ({db, viewer}) => loadUser(db, viewer.id, viewer.id),
  },
  {
    method: 'PATCH',
    path: '/users/me',
    summary: 'Edit your profile',
    body: profileChangesSchema,
    response: userSchema,
    handle: ({db, viewer, body}) => updateUser(db, viewer.id, body),
  },
  {
    method: 'DELETE',
    path: '/users/me',
    summary: 'Delete your account and all that it holds',
    runsAlone: true,
    handle: ({db, services, viewer}) =>
      deleteUser(db, services.features, viewer.id),
  },
  {
    method: 'GET',
    path: '/users/:id',
    summary: 'A profile',
    response: userSchema,
    handle: ({db, viewer, params}) => loadUser(db, viewer.id, params.id),
  },
  {
    ...WEB_PAGE,
    path: '/account-deletion',
    summary: 'A web page on how to delete an account, and what is kept',
    handle: ({services}) => deletionPage(services.settings.CONTACT),
  },
];

export const accounts = {routes, inExport};
