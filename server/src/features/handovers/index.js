import {idPageQuery, pageOf} from '../../http/paging.js';
import {newOfferSchema, pastOwnerChangesSchema} from '../../rules.js';
import {horseSchema} from '../horses/schemas.js';
import {inTurnToHandOver} from '../pedigree/turns.js';
import {acceptOffer} from './accept.js';
import {inExport} from './inExport.js';
import {
  cancelOffer,
  endExpiredOffers,
  endOffersBetween,
  endOffersOf,
  loadHandover,
  loadOffer,
  offerHorse,
} from './offers.js';
import {
  forgetPastOwner,
  listFormerHorses,
  setNameHidden,
  sweepPastOwners,
} from './pastOwners.js';
import {formerHorseSchema, handoverSchema, offerSchema} from './schemas.js';

const routes = [
  {
    method: 'GET',
    path: '/horses/:id/handover',
    summary: 'The open offer of your horse, or what could go with one',
    response: handoverSchema,
    handle: ({db, services, viewer, params}) =>
      loadHandover(db, services.features, viewer.id, params.id),
  },
  {
    method: 'POST',
    path: '/horses/:id/handover',
    summary: 'Offer your horse to another account, for 30 days',
    creates: ({db}, id) => loadOffer(db, id),
    body: newOfferSchema,
    response: offerSchema,
    handle: ({db, services, viewer, params, body}) =>
      offerHorse(db, services.features, viewer.id, params.id, body),
  },
  {
    method: 'POST',
    path: '/horses/:id/handover/accept',
    summary: 'Accept a horse that is offered to you',
    inTurn: inTurnToHandOver,
    response: horseSchema,
    handle: ({db, services, viewer, params}) =>
      acceptOffer(db, services.features, viewer.id, params.id),
  },
  {
    method: 'DELETE',
    path: '/horses/:id/handover',
    summary: 'Withdraw your offer, or decline one made to you',
    handle: ({db, viewer, params}) => cancelOffer(db, viewer.id, params.id),
  },
  {
    method: 'PATCH',
    path: '/horses/:id/owners/me',
    summary: 'Hide or show your name among a horse’s past owners',
    body: pastOwnerChangesSchema,
    handle: ({db, viewer, params, body}) =>
      setNameHidden(db, viewer.id, params.id, body.nameHidden),
  },
  {
    method: 'GET',
    path: '/users/:id/former-horses',
    summary: 'The horses that an account has handed over, latest first',
    query: idPageQuery,
    response: pageOf(formerHorseSchema),
    handle: ({db, viewer, params, query}) =>
      listFormerHorses(db, viewer.id, params.id, query.cursor),
  },
];

export const handovers = {
  routes,
  chores: [
    {name: 'expired offers', everySeconds: 3600, run: endExpiredOffers},
    {name: 'past owners', everySeconds: 3600, run: sweepPastOwners},
  ],
  onBlocked: endOffersBetween,
  onHidden: endOffersOf,
  inExport,
  async onAccountDeleted(db, userId) {
    await endOffersOf(db, userId);
    await forgetPastOwner(db, userId);
  },
};
