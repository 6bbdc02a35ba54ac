import {z} from 'zod';
import {idPageQuery, pageOf, timePageQuery} from '../../http/paging.js';
import {
  attendanceSchema,
  classChangesSchema,
  newClassSchema,
  newRegistrationSchema,
  oneOf,
} from '../../rules.js';
import {changeClass} from './changes.js';
import {
  callOffClassesOf,
  cancelClass,
  createClass,
  removeClassesOf,
} from './classes.js';
import {inExport} from './inExport.js';
import {
  listClasses,
  listDiaryClasses,
  listTrainerClasses,
  loadClass,
} from './read.js';
import {
  cancelRegistration,
  cancelRegistrationsOf,
  listRegistrations,
  markAttendance,
  loadRegistration,
  register,
  separateRiderAndTrainer,
} from './registrations.js';
import {classSchema, registrationSchema} from './schemas.js';

const routes = [
  {
    method: 'POST',
    path: '/classes',
    summary:
      'Announce a class, or one a week and get the first; for trainers and centres',
    creates: ({db, viewer}, id) => loadClass(db, viewer.id, id),
    body: newClassSchema,
    response: classSchema,
    handle: ({db, viewer, body}) => createClass(db, viewer, body),
  },
  {
    method: 'GET',
    path: '/classes',
    summary:
      'Upcoming classes that you teach, hold a seat in, or whose trainer you follow; or your past ones',
    query: timePageQuery.extend({when: oneOf(['upcoming', 'past']).optional()}),
    response: pageOf(classSchema),
    handle: ({db, viewer, query}) => listClasses(db, viewer.id, query),
  },
  {
    method: 'GET',
    path: '/diary/classes',
    summary:
      'The classes that you teach or hold a seat in, from five weeks ago on, 200 to a page',
    query: timePageQuery,
    response: pageOf(classSchema),
    handle: ({db, viewer, query}) =>
      listDiaryClasses(db, viewer.id, query.cursor),
  },
  {
    method: 'GET',
    path: '/users/:id/classes',
    summary: 'A trainer’s upcoming classes, soonest first',
    query: timePageQuery,
    response: pageOf(classSchema),
    handle: ({db, viewer, params, query}) =>
      listTrainerClasses(db, viewer.id, params.id, query.cursor),
  },
  {
    method: 'GET',
    path: '/classes/:id',
    summary: 'A class',
    response: classSchema,
    handle: ({db, viewer, params}) => loadClass(db, viewer.id, params.id),
  },
  {
    method: 'PATCH',
    path: '/classes/:id',
    summary: 'Change your class before it starts, and tell those who booked',
    body: classChangesSchema,
    response: classSchema,
    handle: ({db, viewer, params, body}) =>
      changeClass(db, viewer.id, params.id, body),
  },
  {
    method: 'POST',
    path: '/classes/:id/register',
    summary: 'Take a seat and pay its credits; for the trainer’s followers',
    creates: ({db, viewer}, id) => loadRegistration(db, viewer.id, id),
    body: newRegistrationSchema,
    response: registrationSchema,
    handle: ({db, viewer, params, body}) =>
      register(db, viewer.id, params.id, body),
  },
  {
    method: 'DELETE',
    path: '/classes/:id/register',
    summary:
      'Give up your seat, with a refund until 24 hours before the start, or its refundUntil',
    query: z.object({
      onlyIf: oneOf(['refunded'])
        .optional()
        .describe(
          'Keep the seat, and answer 409, unless its credits come back',
        ),
    }),
    response: registrationSchema,
    handle: ({db, viewer, params, query}) =>
      cancelRegistration(db, viewer.id, params.id, query),
  },
  {
    method: 'POST',
    path: '/classes/:id/cancel',
    summary: 'Cancel your class and refund everyone',
    response: classSchema,
    handle: ({db, viewer, params}) => cancelClass(db, viewer.id, params.id),
  },
  {
    method: 'GET',
    path: '/classes/:id/registrations',
    summary:
      'Who holds a seat in your class, or did when it was cancelled, in order of registering',
    query: idPageQuery,
    response: pageOf(registrationSchema),
    handle: ({db, viewer, params, query}) =>
      listRegistrations(db, viewer.id, params.id, query.cursor),
  },
  {
    method: 'PATCH',
    path: '/classes/:id/registrations/:registrationId',
    summary: 'Mark attendance in your class',
    body: attendanceSchema,
    response: registrationSchema,
    handle: ({db, viewer, params, body}) =>
      markAttendance(db, viewer.id, params, body.attended),
  },
];

export const classes = {
  routes,
  inExport,
  async onAccountDeleted(db, userId) {
    await cancelRegistrationsOf(db, userId);
    await removeClassesOf(db, userId);
  },
  onHidden: callOffClassesOf,
  onBlocked: separateRiderAndTrainer,
};
