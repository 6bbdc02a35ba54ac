import {sql} from '../../db/sql.js';
import {
  withdrawKey,
  withdrawalQuery,
  withdrawalSchema,
} from '../../http/idempotency.js';
import {timePageQuery} from '../../http/paging.js';
import {newRideSchema, rideChangesSchema} from '../../rules.js';
import {requireKeptHorse} from '../visibility/horses.js';
import {inExport} from './inExport.js';
import {readRideBody} from './readRideBody.js';
import {redrawRides} from './redraw.js';
import {
  changeRideHorse,
  createRide,
  deleteRide,
  getRide,
  handOverRides,
  listRides,
} from './rides.js';
import {ridePageSchema, rideQuery, rideSchema} from './schemas.js';
import {sendRide} from './sendRide.js';

const routes = [
  {
    method: 'POST',
    path: '/rides',
    summary:
      'Save a ride of up to 16 MB and 100,000 points. If its horse is gone it is saved without one.',
    creates: ({db, viewer}, id) => getRide(db, viewer.id, id),
    keyLastsWith: 'rides',
    query: rideQuery,
    readBody: readRideBody,
    body: newRideSchema,
    response: rideSchema,
    hashOf: ({hash}) => hash,
    handle: ({db, viewer, body}) =>
      createRide(db, viewer.id, body.ride, body.measured),
    send: sendRide,
  },
  {
    method: 'DELETE',
    path: '/rides',
    summary:
      'Take back a ride sent with this key, whether or not it has arrived yet',
    query: withdrawalQuery,
    response: withdrawalSchema,
    async handle({db, viewer, query}) {
      const id = await withdrawKey(db, viewer, '/rides', query.key);
      await db.run(sql`delete from rides where id = ${id}`);
      return {id};
    },
  },
  {
    method: 'GET',
    path: '/rides',
    summary: 'Your rides, with or without a horse, newest first',
    query: timePageQuery,
    response: ridePageSchema,
    handle: ({db, viewer, query}) =>
      listRides(db, {userId: viewer.id, ...query}),
  },
  {
    method: 'GET',
    path: '/horses/:id/rides',
    summary:
      'Your rides on a horse, newest first. Its owner also gets its sharers’, without routes',
    query: timePageQuery,
    response: ridePageSchema,
    async handle({db, viewer, params, query}) {
      const {canEdit} = await requireKeptHorse(db, viewer.id, params.id);
      return listRides(db, {
        userId: viewer.id,
        horseId: params.id,
        withSharers: canEdit,
        ...query,
      });
    },
  },
  {
    method: 'GET',
    path: '/rides/:id',
    summary: 'One of your rides',
    query: rideQuery,
    response: rideSchema,
    handle: ({db, viewer, params}) => getRide(db, viewer.id, params.id),
    send: sendRide,
  },
  {
    method: 'PATCH',
    path: '/rides/:id',
    summary: 'Move one of your rides to another of your horses, or to none',
    query: rideQuery,
    body: rideChangesSchema,
    response: rideSchema,
    handle: ({db, viewer, params, body}) =>
      changeRideHorse(db, viewer.id, params.id, body.horseId),
    send: sendRide,
  },
  {
    method: 'DELETE',
    path: '/rides/:id',
    summary: 'Delete one of your rides',
    handle: ({db, viewer, params}) => deleteRide(db, viewer.id, params.id),
  },
];

export const rides = {
  routes,
  onHandedOver: handOverRides,
  chores: [{name: 'outdated ride lines', everySeconds: 10, run: redrawRides}],
  inExport,
  onAccountDeleted: (db, userId) =>
    db.run(sql`delete from rides where user_id = ${userId}`),
};
