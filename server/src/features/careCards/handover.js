import {BLANK_CARE_CARD, isBlankCareCard} from '../../rules.js';
import {keepNote} from '../calendar/keptRecords.js';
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

const asText = ({warnings, medication, feed, contacts}) =>
  [
    warnings && `Allergies and warnings: ${warnings}`,
    medication && `Medication: ${medication}`,
    feed && `Feed: ${feed}`,
    ...contacts.map(({name, role, phone}) =>
      [name, role, phone].filter(Boolean).join(', '),
    ),
  ]
    .filter(Boolean)
    .join('\n');

/** The seller keeps the words of her card, whatever the buyer gets. */
export async function handOverCareCard(db, handover) {
  const {horseId, contents} = handover;
  const hers = await findCareCard(db, horseId);
  if (hers) {
    await keepNote(db, handover, {title: 'Care card', notes: asText(hers)});
  }
  await saveCareCard(db, horseId, contents.careCard ?? BLANK_CARE_CARD);
}
