import {pageOf} from '../../http/paging.js';
import {newEntrySchema} from '../../rules.js';
import {deleteTypedEntry, releaseEntriesOf, typeEntry} from './entries.js';
import {handOverEntries} from './handover.js';
import {inExport} from './inExport.js';
import {loadEntry, loadPedigree} from './pedigrees.js';
import {entrySchema, pedigreeSchema} from './schemas.js';
import {entrySearchQuery, searchEntries} from './search.js';
import {inTurnToAdd, inTurnToDelete, inTurnToRead} from './turns.js';

// An entry can be a horse's own, so `PATCH /pedigree/:id` is among the horses' routes.
const routes = [
  {
    method: 'GET',
    path: '/pedigree',
    summary: 'Search the base, the network’s horses and your typed entries',
    query: entrySearchQuery,
    response: pageOf(entrySchema),
    handle: ({db, viewer, query}) => searchEntries(db, viewer.id, query),
  },
  {
    method: 'POST',
    path: '/pedigree',
    summary: 'Type an ancestor',
    creates: ({db, viewer}, id) => loadEntry(db, viewer.id, id),
    inTurn: inTurnToAdd,
    body: newEntrySchema,
    response: entrySchema,
    handle: async ({db, viewer, body}) =>
      loadEntry(db, viewer.id, await typeEntry(db, viewer.id, body)),
  },
  {
    method: 'GET',
    path: '/pedigree/:id',
    summary: 'An entry with four generations of ancestors and its inbreeding',
    inTurn: inTurnToRead,
    response: pedigreeSchema,
    handle: ({db, viewer, params}) => loadPedigree(db, viewer.id, params.id),
  },
  {
    method: 'DELETE',
    path: '/pedigree/:id',
    summary: 'Delete an entry that you typed, once no descendant uses it',
    inTurn: inTurnToDelete,
    handle: ({db, viewer, params}) =>
      deleteTypedEntry(db, viewer.id, params.id),
  },
];

export const pedigree = {
  routes,
  inExport,
  onAccountDeleted: releaseEntriesOf,
  onHandedOver: handOverEntries,
};
