// What a horse's keeper, `{id, isOwner}`, may change in its calendar. The owner
// may change anything; a sharer ticks any visit, and changes only what they made.
import {DETAILS} from './occurrences.js';

/** Edit, move, skip or delete an event, or one of its dates that is still open. */
export const mayPlan = (keeper, {addedById}) =>
  keeper.isOwner || addedById === keeper.id;

/** Correct or delete a done visit. */
export const mayCorrect = (keeper, {madeById}) =>
  keeper.isOwner || madeById === keeper.id;

const FIELDS = [...DETAILS, 'startAt', 'done', 'skipped'];

/** Turn one occurrence from `before` into `after`. `plannedAt` is its date in the plan, where it `wasSkipped` or not. */
export function mayMark(keeper, {before, after, plannedAt, wasSkipped}) {
  if (FIELDS.every(field => before[field] === after[field])) {
    return true;
  }
  if (before.done && !mayCorrect(keeper, before)) {
    return false;
  }
  const isTakenBack =
    before.done &&
    (!after.skipped || wasSkipped) &&
    after.startAt === plannedAt;
  return after.done || isTakenBack || mayPlan(keeper, before);
}
