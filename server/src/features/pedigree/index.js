import {conflict, forbidden, found} from '../../errors.js';
import {pageOf} from '../../http/paging.js';
import {entryChangesSchema, newEntrySchema} from '../../rules.js';
import {followEntry} from '../horses/horses.js';
import {
  findEntry,
  lockRecordsOf,
  releaseEntriesOf,
  releaseEntry,
  typeEntry,
  updateEntry,
} from './entries.js';
import {loadEntries, loadPedigree, requireVisibleEntry} from './pedigrees.js';
import {entrySchema, pedigreeSchema} from './schemas.js';
import {entrySearchQuery, searchEntries} from './search.js';

const loadEntry = async (db, viewerId, id) =>
  (await loadEntries(db, viewerId, [id]))[0];

async function requireOwnEntry(db, viewerId, id) {
  await lockRecordsOf(db, viewerId);
  await requireVisibleEntry(db, viewerId, id);
  const entry = found(await findEntry(db, id), 'pedigree');
  if (entry.creatorId !== viewerId) {
    throw forbidden(
      entry.source === 'base'
        ? 'Entries of the pedigree base cannot be changed.'
        : 'Only the person who typed this entry can change it.',
    );
  }
  return entry;
}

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
    body: newEntrySchema,
    response: entrySchema,
    handle: async ({db, viewer, body}) =>
      loadEntry(db, viewer.id, await typeEntry(db, viewer.id, body)),
  },
  {
    method: 'GET',
    path: '/pedigree/:id',
    summary: 'An entry with four generations of ancestors and its inbreeding',
    response: pedigreeSchema,
    handle: ({db, viewer, params}) => loadPedigree(db, viewer.id, params.id),
  },
  {
    method: 'PATCH',
    path: '/pedigree/:id',
    summary: 'Edit an entry that you typed, or your horse’s',
    body: entryChangesSchema,
    response: entrySchema,
    async handle({db, viewer, params: {id}, body}) {
      await updateEntry(db, await requireOwnEntry(db, viewer.id, id), body);
      await followEntry(db, id, body);
      return loadEntry(db, viewer.id, id);
    },
  },
  {
    method: 'DELETE',
    path: '/pedigree/:id',
    summary: 'Delete an entry that you typed, once no descendant uses it',
    async handle({db, viewer, params: {id}}) {
      await requireOwnEntry(db, viewer.id, id);
      if ((await loadEntry(db, viewer.id, id)).horseId) {
        throw conflict('This entry belongs to your horse, and goes with it.');
      }
      await releaseEntry(db, id);
    },
  },
];

export const pedigree = {routes, onAccountDeleted: releaseEntriesOf};
