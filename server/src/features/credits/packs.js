import {bulk, lock, sql} from '../../db/sql.js';
import {invalid} from '../../errors.js';
import {UNKNOWN_CURRENCY, canTeach} from '../../rules.js';
import {NOT_A_SELLER, holdTrainer} from './trainers.js';

const CURRENCIES = new Set(Intl.supportedValuesOf('currency'));

/** What a trainer has on sale. One who has become a rider sells nothing. */
export async function loadPacks(db, trainer) {
  const rows = canTeach(trainer)
    ? await db.all(sql`
        select credits, price_minor, currency from credit_packs
        where trainer_id = ${trainer.id} order by credits`)
    : [];
  return {
    currency: rows[0]?.currency ?? null,
    packs: rows.map(({credits, priceMinor}) => ({credits, priceMinor})),
  };
}

export const removePacks = (db, trainerId) =>
  db.run(sql`delete from credit_packs where trainer_id = ${trainerId}`);

/** Why the processor, if there is one, could not charge for these packs. */
export const cardRefusalOf = (payments, {currency, packs}) =>
  packs.map(pack => payments?.refusalOf({...pack, currency})).find(Boolean);

export async function pricePacks(db, payments, viewer, {currency, packs}) {
  await holdTrainer(db, viewer.id, NOT_A_SELLER);
  if (!CURRENCIES.has(currency)) {
    throw invalid('currency', UNKNOWN_CURRENCY);
  }
  const refusal = cardRefusalOf(payments, {currency, packs});
  if (refusal) {
    throw invalid('currency', refusal);
  }
  await lock(db, `packs:${viewer.id}`);
  await removePacks(db, viewer.id);
  const rows = packs.map(pack => [
    viewer.id,
    pack.credits,
    pack.priceMinor,
    currency,
  ]);
  if (rows.length > 0) {
    await db.run(
      sql`insert into credit_packs (trainer_id, credits, price_minor, currency) values ${bulk(rows)}`,
    );
  }
  return loadPacks(db, viewer);
}
