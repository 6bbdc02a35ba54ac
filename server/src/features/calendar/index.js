import {z} from 'zod';
import {withdrawKey, withdrawalSchema} from '../../http/idempotency.js';
import {pageOf} from '../../http/paging.js';
import {
  eventChangesSchema,
  instantSchema,
  newEventSchema,
  occurrenceChangesSchema,
  recordChangesSchema,
  shiftSchema,
  tickSchema,
} from '../../rules.js';
import {requireKeptHorse} from '../visibility/horses.js';
import {
  addEvent,
  findOccurrence,
  deleteEvent,
  shiftSeries,
  updateEvent,
  updateOccurrence,
} from './events.js';
import {goesWithHorse, handOverCalendar} from './handover.js';
import {inExport} from './inExport.js';
import {deleteKeptRecordsOf} from './keptRecords.js';
import {forgetMaker} from './makers.js';
import {listCalendars, listCare, listOccurrences} from './reading.js';
import {
  deleteAttachment,
  deleteRecord,
  listRecords,
  updateRecord,
} from './records.js';
import {touchCalendarsBetween, touchCalendarsNaming} from './revisions.js';
import {
  calendarSchema,
  calendarsQuery,
  careSchema,
  deletionQuery,
  markedSchema,
  occurrenceSchema,
  rangeQuery,
  recordSchema,
  recordsQuery,
  untickQuery,
} from './schemas.js';
import {takeBackTick, tickVisit} from './ticks.js';

const listOf = item => z.object({items: z.array(item)});

const routes = [
  {
    method: 'GET',
    path: '/horses/:id/events',
    summary: 'Every occurrence in a range of your horse’s calendar',
    query: rangeQuery,
    response: listOf(occurrenceSchema),
    async handle({db, viewer, params, query}) {
      await requireKeptHorse(db, viewer.id, params.id);
      return {items: await listOccurrences(db, viewer.id, params.id, query)};
    },
  },
  {
    method: 'POST',
    path: '/horses/:id/events',
    summary: 'Add an event, for one horse or several',
    creates: ({db, viewer}, id) => findOccurrence(db, viewer.id, id),
    body: newEventSchema,
    response: occurrenceSchema,
    async handle({db, viewer, params, body}) {
      await requireKeptHorse(db, viewer.id, params.id);
      return addEvent(db, viewer.id, params.id, body);
    },
  },
  {
    method: 'PATCH',
    path: '/events/:id',
    summary: 'Edit an event, or a series from one occurrence on',
    body: eventChangesSchema,
    response: occurrenceSchema,
    handle: ({db, viewer, params, body}) =>
      updateEvent(db, viewer.id, params.id, body),
  },
  {
    method: 'DELETE',
    path: '/events/:id',
    summary: 'Delete an event, or end a series before one occurrence',
    query: deletionQuery,
    handle: ({db, viewer, params, query}) =>
      deleteEvent(db, viewer.id, params.id, query),
  },
  {
    method: 'PATCH',
    path: '/events/:id/occurrences/:scheduledAt',
    summary: 'Mark one occurrence done or skipped, move it, or undo that',
    params: {scheduledAt: instantSchema},
    body: occurrenceChangesSchema,
    response: markedSchema,
    handle: ({db, viewer, params, body}) =>
      updateOccurrence(
        db,
        viewer.id,
        params.id,
        instantSchema.parse(params.scheduledAt),
        body,
      ),
  },
  {
    method: 'POST',
    path: '/events/:id/shift',
    summary: 'Count the rest of a series from a visit that was late or early',
    body: shiftSchema,
    response: occurrenceSchema,
    handle: ({db, viewer, params, body}) =>
      shiftSeries(db, viewer.id, params.id, body),
  },
  {
    method: 'POST',
    path: '/ticks',
    summary:
      'Record a visit as done, even if it has since been shifted, deleted or ticked',
    creates: (_context, id) => ({id}),
    body: tickSchema,
    response: z.object({id: z.string()}),
    handle: ({db, viewer, body}) => tickVisit(db, viewer.id, body),
  },
  {
    method: 'DELETE',
    path: '/ticks',
    summary:
      'Take back a tick sent with this key, whether or not it has arrived yet',
    query: untickQuery,
    response: withdrawalSchema,
    async handle({db, viewer, query}) {
      const id = await withdrawKey(db, viewer, '/ticks', query.key);
      if (id) {
        await takeBackTick(db, viewer.id, id, query.horseIds);
      }
      return {id};
    },
  },
  {
    method: 'GET',
    path: '/horses/:id/records',
    summary:
      'The done visits of your horse, or those that you kept of a former one, newest first',
    query: recordsQuery,
    response: pageOf(recordSchema),
    handle: ({db, viewer, params, query}) =>
      listRecords(db, viewer.id, params.id, query),
  },
  {
    method: 'PATCH',
    path: '/records/:id',
    summary: 'Correct one done visit',
    body: recordChangesSchema,
    response: recordSchema,
    handle: ({db, viewer, params, body}) =>
      updateRecord(db, viewer.id, params.id, body),
  },
  {
    method: 'DELETE',
    path: '/records/:id',
    summary: 'Delete one done visit',
    handle: ({db, viewer, params}) => deleteRecord(db, viewer.id, params.id),
  },
  {
    method: 'DELETE',
    path: '/records/:id/attachments/:key',
    summary: 'Remove one photo from a record; the key ends its address',
    params: {key: z.uuid().lowercase()},
    handle: ({db, viewer, params}) =>
      deleteAttachment(db, viewer.id, params.id, params.key),
  },
  {
    method: 'GET',
    path: '/calendars',
    summary: 'Whole calendars of your horses, to keep on a phone',
    query: calendarsQuery,
    response: listOf(calendarSchema),
    handle: ({db, viewer, query}) =>
      listCalendars(db, viewer.id, query.horseIds),
  },
  {
    method: 'GET',
    path: '/calendars/care',
    summary: 'The next due or overdue care of each of your horses',
    response: listOf(careSchema),
    handle: ({db, viewer}) => listCare(db, viewer.id),
  },
];

export const calendar = {
  routes,
  goesWithHorse,
  onHandedOver: handOverCalendar,
  inExport,
  // Its calendars go with its horses.
  async onAccountDeleted(db, userId) {
    await deleteKeptRecordsOf(db, userId);
    await forgetMaker(db, userId);
  },
  onBlocked: touchCalendarsBetween,
  onHidden: touchCalendarsNaming,
};
