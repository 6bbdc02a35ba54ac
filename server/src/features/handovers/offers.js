import {columnsAndValues, sql, updateRow} from '../../db/sql.js';
import {conflict, found, invalid} from '../../errors.js';
import {OFFER_DAYS, canBeOffered} from '../../rules.js';
import {holdPersonByHandle} from '../accounts/byHandle.js';
import {personJson} from '../accounts/person.js';
import {notify, retract} from '../activity/write.js';
import {recordDecline, refuseIfDeclined} from '../declines/declines.js';
import {holdBoth} from '../people/hold.js';
import {requireOwnHorse} from '../visibility/horses.js';
import {isOpenOffer} from '../visibility/offers.js';
import {contentsSchema} from './schemas.js';

const requestOf = ({horseId, sellerId, buyerId}) => ({
  kind: 'offer',
  horseId,
  fromId: sellerId,
  toId: buyerId,
});

/** The `{id, horseId, sellerId, buyerId}` of the horse's open offer, if the viewer is party to it. */
export const findOffer = (db, viewerId, horseId) =>
  db.one(sql`
    select id, horse_id, seller_id, buyer_id from horse_offers o
    where horse_id = ${horseId} and ${viewerId} in (seller_id, buyer_id) and ${isOpenOffer('o')}`);

/** Offers are made and ended only while their horse is held. Gives its `{name, status, private}`. */
export const holdHorse = (db, horseId) =>
  db.one(
    sql`select name, status, private from horses where id = ${horseId} for update`,
  );

export function refuseIfDeceased(horse) {
  if (!canBeOffered(horse)) {
    throw conflict('A horse that is marked deceased cannot be handed over.');
  }
}

/** Ends the offers `o` that meet the condition, with their notices. */
export async function endOffers(db, condition) {
  const ended = await db.all(
    sql`delete from horse_offers o where ${condition} returning horse_id, buyer_id`,
  );
  for (const {horseId, buyerId} of ended) {
    await retract(db, 'horseOffered', {userId: buyerId, horseId});
  }
}

// What is packed also says who made each record, which the seller may not be allowed to know.
const listed = contents => contentsSchema.parse(contents);

/** The Offer with this id, while it is open. */
export async function loadOffer(db, id) {
  const {choices, contents, ...offer} = found(
    await db.one(sql`
      select id, horse_id, created_at, expires_at, choices, contents,
        (select ${personJson('u')} from users u where u.id = buyer_id) as buyer
      from horse_offers o where id = ${id} and ${isOpenOffer('o')}`),
    'offer',
  );
  return {...offer, ...choices, contents: listed(contents)};
}

async function collect(features, ask) {
  const contents = {};
  for (const {goesWithHorse} of features) {
    Object.assign(contents, goesWithHorse && (await ask(goesWithHorse)));
  }
  return contents;
}

/** The open offer, or else all that could go with one. */
export async function loadHandover(db, features, ownerId, horseId) {
  await requireOwnHorse(db, ownerId, horseId);
  const open = await findOffer(db, ownerId, horseId);
  return open
    ? {offer: await loadOffer(db, open.id), available: null}
    : {
        offer: null,
        available: listed(
          await collect(features, ({list}) => list(db, horseId)),
        ),
      };
}

export async function offerHorse(db, features, sellerId, horseId, body) {
  const {handle, ...choices} = body;
  await requireOwnHorse(db, sellerId, horseId);
  const {id: buyerId} = await holdPersonByHandle(db, sellerId, handle);
  await requireOwnHorse(db, sellerId, horseId, {hold: 'change'});
  if (buyerId === sellerId) {
    throw invalid('handle', 'This horse is already yours.');
  }
  refuseIfDeceased(await holdHorse(db, horseId));
  if (await findOffer(db, sellerId, horseId)) {
    throw conflict('This horse is on offer already. Cancel that offer first.', {
      code: 'already_offered',
    });
  }
  const parties = {horseId, sellerId, buyerId};
  await refuseIfDeclined(db, requestOf(parties));
  await endOffers(db, sql`o.horse_id = ${horseId}`);

  const {id, expiresAt} = await db.one(sql`
    insert into horse_offers ${columnsAndValues({
      ...parties,
      choices: JSON.stringify(choices),
      expiresAt: sql`now() + make_interval(days => ${OFFER_DAYS})`,
    })} returning id, expires_at`);
  const contents = await collect(features, ({pack}) =>
    pack(db, {id, ...parties, ...choices}),
  );
  await updateRow(db, 'horse_offers', id, {contents: JSON.stringify(contents)});
  await notify(db, 'horseOffered', {
    userId: buyerId,
    actorId: sellerId,
    horseId,
    details: {includeRecords: choices.includeRecords, expiresAt},
  });
  return loadOffer(db, id);
}

/** The seller withdraws the offer, or the buyer declines it. */
export async function cancelOffer(db, viewerId, horseId) {
  const offer = found(await findOffer(db, viewerId, horseId), 'offer');
  const {id, sellerId, buyerId} = offer;
  await holdBoth(db, sellerId, buyerId);
  await holdHorse(db, horseId);
  found((await findOffer(db, viewerId, horseId))?.id === id, 'offer');
  await endOffers(db, sql`o.id = ${id}`);
  if (viewerId === buyerId) {
    await recordDecline(db, requestOf(offer));
    await notify(db, 'offerDeclined', {
      userId: sellerId,
      actorId: buyerId,
      horseId,
    });
  }
}

export const endOffersOf = (db, userId) =>
  endOffers(db, sql`${userId} in (seller_id, buyer_id)`);

export const endOffersBetween = (db, oneId, otherId) =>
  endOffers(
    db,
    sql`(seller_id, buyer_id) in ((${oneId}, ${otherId}), (${otherId}, ${oneId}))`,
  );

export const endExpiredOffers = ({db: database}) =>
  database.transaction(db => endOffers(db, sql`not ${isOpenOffer('o')}`));
