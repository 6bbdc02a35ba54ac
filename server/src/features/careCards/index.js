import {z} from 'zod';
import {idPageQuery, pageOf} from '../../http/paging.js';
import {requireKeptHorse, requireOwnHorse} from '../visibility/horses.js';
import {
  listCareCards,
  loadCareCard,
  requireUnchanged,
  saveCareCard,
} from './cards.js';
import {goesWithHorse, handOverCareCard} from './handover.js';
import {inExport} from './inExport.js';
import {cardChangeSchema, savedCardSchema} from './schemas.js';

const routes = [
  {
    method: 'GET',
    path: '/horses/:id/care-card',
    summary: 'The feed, medication, warnings and contacts of a horse you keep',
    response: savedCardSchema,
    async handle({db, viewer, params}) {
      await requireKeptHorse(db, viewer.id, params.id);
      return loadCareCard(db, params.id);
    },
  },
  {
    method: 'PUT',
    path: '/horses/:id/care-card',
    summary: 'Replace your horse’s care card. What is left out becomes empty.',
    body: cardChangeSchema,
    response: savedCardSchema,
    async handle({db, viewer, params, body: {basedOn, ...card}}) {
      await requireOwnHorse(db, viewer.id, params.id, {hold: 'change'});
      if (basedOn) {
        await requireUnchanged(db, params.id, basedOn, card);
      }
      await saveCareCard(db, params.id, card);
      return card;
    },
  },
  {
    method: 'GET',
    path: '/care-cards',
    summary:
      'The written care cards of the horses you keep, to keep on a phone',
    query: idPageQuery,
    response: pageOf(savedCardSchema.extend({horseId: z.string()})),
    handle: ({db, viewer, query}) => listCareCards(db, viewer.id, query.cursor),
  },
];

// A deleted account's cards go with its horses.
export const careCards = {
  routes,
  inExport,
  goesWithHorse,
  onHandedOver: handOverCareCard,
};
