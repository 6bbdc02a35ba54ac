import {sql} from '../../db/sql.js';
import {found} from '../../errors.js';
import {notify, recountReaders} from '../activity/write.js';
import {nextPositionFor} from '../horses/horses.js';
import {loadHorse, loadHorses} from '../horses/read.js';
import {lockRecordsOf} from '../pedigree/entries.js';
import {lockParentage} from '../pedigree/links.js';
import {holdVisibleUser} from '../people/hold.js';
import {endOffers, findOffer, holdHorse, refuseIfDeceased} from './offers.js';

/** Waits for both accounts' other writes, in the order that those lock. Gives the horse if the offer still stands. */
async function holdOffered(db, {id, horseId, sellerId, buyerId}) {
  await holdVisibleUser(db, buyerId, sellerId);
  for (const userId of [sellerId, buyerId].sort()) {
    await lockRecordsOf(db, userId);
  }
  await lockParentage(db);
  const horse = await holdHorse(db, horseId);
  return (await findOffer(db, buyerId, horseId))?.id === id && horse;
}

/** Gives the id of the seller's row among the past owners. */
async function changeOwner(db, {horseId, buyerId}) {
  const position = await nextPositionFor(db, buyerId);
  const {id} = await db.one(sql`
    insert into past_owners (horse_id, user_id, horse_name, name_hidden, owned_from, owned_until)
    select id, owner_id, name,
      exists (select from past_owners where horse_id = h.id and user_id = h.owner_id and name_hidden),
      coalesce(owned_since, created_at), now()
    from horses h where id = ${horseId} returning id`);
  await db.run(sql`
    update horses set owner_id = ${buyerId}, owned_since = now(), position = ${position}, status = 'active'
    where id = ${horseId}`);
  return id;
}

async function handOver(db, features, offer, horse) {
  const {id, horseId, sellerId, buyerId} = offer;
  refuseIfDeceased(horse);
  const {contents} = await db.one(
    sql`select contents from horse_offers where id = ${id}`,
  );
  const pastOwnerId = await changeOwner(db, offer);
  for (const feature of features) {
    await feature.onHandedOver?.(db, {...offer, pastOwnerId, contents});
  }
  await endOffers(db, sql`o.id = ${id}`);
  await recountReaders(db, {horseId});
  // She can no longer see a private horse, and so could not see a notice that named it.
  await notify(db, 'offerAccepted', {
    userId: sellerId,
    actorId: buyerId,
    horseId: horse.private ? null : horseId,
  });
}

/** Accepting again, as after a lost answer, gives the horse and changes nothing. */
export async function acceptOffer(db, features, buyerId, horseId) {
  const offer = await findOffer(db, buyerId, horseId);
  const offered = offer?.buyerId === buyerId && (await holdOffered(db, offer));
  if (offered) {
    await handOver(db, features, offer, offered);
    return loadHorse(db, buyerId, horseId);
  }
  const [horse] = await loadHorses(db, buyerId, [horseId]);
  const wasAccepted = !offer || offer.buyerId === buyerId;
  found(wasAccepted && horse?.canEdit && horse.owners.length > 1, 'offer');
  return horse;
}
