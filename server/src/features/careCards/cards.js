import {isDeepStrictEqual} from 'node:util';
import {sql} from '../../db/sql.js';
import {conflict} from '../../errors.js';
import {PAGE_ROWS, idBelow, toPage} from '../../http/paging.js';
import {BLANK_CARE_CARD, isBlankCareCard} from '../../rules.js';
import {keepsHorse} from '../visibility/horses.js';

const COLUMNS = sql`feed, medication, warnings, contacts`;

/** Null for a card with nothing on it, which is not stored. */
export const findCareCard = async (db, horseId) =>
  (await db.one(
    sql`select ${COLUMNS} from care_cards where horse_id = ${horseId}`,
  )) ?? null;

export const loadCareCard = async (db, horseId) =>
  (await findCareCard(db, horseId)) ?? BLANK_CARE_CARD;

/** Refuses a `card` that would replace an edit made since `basedOn`. Sending it twice is no such edit. */
export async function requireUnchanged(db, horseId, basedOn, card) {
  const saved = await loadCareCard(db, horseId);
  if (![basedOn, card].some(each => isDeepStrictEqual(each, {...saved}))) {
    throw conflict('This care card has changed since you opened it.', {
      code: 'care_card_changed',
    });
  }
}

export async function saveCareCard(db, horseId, card) {
  const {feed, medication, warnings, contacts} = card;
  await db.run(
    isBlankCareCard(card)
      ? sql`delete from care_cards where horse_id = ${horseId}`
      : sql`
        insert into care_cards (horse_id, ${COLUMNS})
        values (${horseId}, ${feed}, ${medication}, ${warnings}, ${JSON.stringify(contacts)}::text::json)
        on conflict (horse_id) do update set (${COLUMNS}) =
          (excluded.feed, excluded.medication, excluded.warnings, excluded.contacts)`,
  );
}

export async function listCareCards(db, viewerId, cursor) {
  const rows = await db.all(sql`
    select horse_id, ${COLUMNS} from care_cards
    where horse_id = any (array(select id from horses h where ${keepsHorse(viewerId, 'h')}))
      and ${idBelow(cursor, 'horse_id')}
    order by horse_id desc limit ${PAGE_ROWS}`);
  return toPage(rows, ({horseId}) => [horseId]);
}
