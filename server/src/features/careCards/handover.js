import {BLANK_CARE_CARD, isBlankCareCard} from '../../rules.js';
import {findCareCard, loadCareCard, saveCareCard} from './cards.js';

async function pack(db, {horseId, includeRecords, includeContacts}) {
  const {contacts, ...texts} = await loadCareCard(db, horseId);
  const card = {...texts, contacts: includeContacts ? contacts : []};
  return {careCard: includeRecords && !isBlankCareCard(card) ? card : null};
}

export const goesWithHorse = {
  list: async (db, horseId) => ({careCard: await findCareCard(db, horseId)}),
  pack,
};

export const handOverCareCard = (db, {horseId, contents}) =>
  saveCareCard(db, horseId, contents.careCard ?? BLANK_CARE_CARD);
