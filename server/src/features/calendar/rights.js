// Holds a calendar's writes to what `rules/src/calendar/rights.js` allows.
import {forbidden} from '../../errors.js';
import {
  changeOccurrence,
  exceptionAt,
  mayCorrect,
  mayMark,
  mayPlan,
  occurrenceAt,
} from '../../rules.js';
import {findHorseRights} from '../visibility/horses.js';
import {offsetAt} from './zones.js';

const notYours = () =>
  forbidden('You can change only the events and records that you made.');

/** Gives a function from an event or record of one of these horses to the user as its keeper. */
export async function keepersOf(db, userId, items) {
  const horseIds = items.map(({horseId}) => horseId);
  const horses = await findHorseRights(db, userId, horseIds);
  return ({horseId}) => ({
    id: userId,
    isOwner: horses.some(({id, canEdit}) => canEdit && id === horseId),
  });
}

/** The first was asked for by name, so it must be allowed. The rest of its visit is narrowed to what is. */
function allowed(keeperOf, items, may) {
  const kept = items.filter(item => may(keeperOf(item), item));
  if (kept[0] !== items[0]) {
    throw notYours();
  }
  return kept;
}

export const plannable = async (db, userId, events) =>
  allowed(await keepersOf(db, userId, events), events, mayPlan);

/** Gives the user as its horse's keeper. */
export async function requireCorrectable(db, userId, record) {
  const keeperOf = await keepersOf(db, userId, [record]);
  allowed(keeperOf, [record], mayCorrect);
  return keeperOf(record);
}

/** Of events that carry their records' details. */
export const markable = (keeperOf, events, scheduledAt, changes) =>
  allowed(keeperOf, events, (keeper, event) => {
    const occurrenceOf = each => occurrenceAt(each, scheduledAt, offsetAt);
    const exception = exceptionAt(event, scheduledAt);
    return (
      keeper.isOwner ||
      mayMark(keeper, {
        before: occurrenceOf(event),
        after: occurrenceOf(
          changeOccurrence(event, scheduledAt, changes, offsetAt),
        ),
        plannedAt: exception?.movedTo ?? scheduledAt,
        wasSkipped: Boolean(exception?.earlierSkip),
      })
    );
  });
