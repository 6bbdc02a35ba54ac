import {pageOf} from '../../http/paging.js';
import {
  entryChangesSchema,
  horseChangesSchema,
  horseOrderSchema,
  newHorseSchema,
} from '../../rules.js';
import {entrySchema} from '../pedigree/schemas.js';
import {inTurnToAdd, inTurnToDelete, inTurnToEdit} from '../pedigree/turns.js';
import {
  createHorse,
  deleteHorse,
  deleteHorsesOf,
  editEntry,
  reorderHorses,
  updateHorse,
} from './horses.js';
import {familyQuery, listRelatives} from './family.js';
import {inExport} from './inExport.js';
import {listHorsesOf, loadHorse} from './read.js';
import {familySchema, horseSchema, ownedHorsesSchema} from './schemas.js';
import {horseSearchQuery, searchHorses} from './search.js';

const routes = [
  {
    method: 'POST',
    path: '/horses',
    summary: 'Add a horse to your profile',
    creates: ({db, viewer}, id) => loadHorse(db, viewer.id, id),
    inTurn: inTurnToAdd,
    body: newHorseSchema,
    response: horseSchema,
    handle: ({db, viewer, body}) => createHorse(db, viewer.id, body),
  },
  {
    method: 'GET',
    path: '/horses',
    summary: 'Search horses by name or registered name',
    query: horseSearchQuery,
    response: pageOf(horseSchema),
    handle: ({db, viewer, query}) => searchHorses(db, viewer.id, query),
  },
  {
    method: 'PUT',
    path: '/horses/order',
    summary: 'Put your horses in order; any left out follow the rest',
    inTurn: inTurnToEdit,
    body: horseOrderSchema,
    handle: ({db, viewer, body}) => reorderHorses(db, viewer.id, body.horseIds),
  },
  {
    method: 'GET',
    path: '/horses/:id',
    summary: 'A horse',
    response: horseSchema,
    handle: ({db, viewer, params}) => loadHorse(db, viewer.id, params.id),
  },
  {
    method: 'PATCH',
    path: '/horses/:id',
    summary: 'Edit your horse',
    inTurn: inTurnToEdit,
    body: horseChangesSchema,
    response: horseSchema,
    handle: ({db, viewer, params, body}) =>
      updateHorse(db, viewer.id, params.id, body),
  },
  {
    method: 'PATCH',
    path: '/pedigree/:id',
    summary: 'Edit an entry that you typed, or your horse’s',
    inTurn: inTurnToEdit,
    body: entryChangesSchema,
    response: entrySchema,
    handle: ({db, viewer, params, body}) =>
      editEntry(db, viewer.id, params.id, body),
  },
  {
    method: 'DELETE',
    path: '/horses/:id',
    summary: 'Delete your horse with its events; its posts and rides stay',
    inTurn: inTurnToDelete,
    handle: ({db, viewer, params}) => deleteHorse(db, viewer.id, params.id),
  },
  {
    method: 'GET',
    path: '/horses/:id/relatives',
    summary: 'A horse’s relatives that have a profile, closest first',
    query: familyQuery,
    response: familySchema,
    handle: ({db, viewer, params, query}) =>
      listRelatives(db, viewer.id, params.id, query),
  },
  {
    method: 'GET',
    path: '/users/:id/horses',
    summary: 'All of an account’s horses in one page, in its owner’s order',
    response: ownedHorsesSchema,
    handle: ({db, viewer, params}) => listHorsesOf(db, viewer.id, params.id),
  },
];

export const horses = {routes, inExport, onAccountDeleted: deleteHorsesOf};
