import {postRemoved} from '../../../cache/posts';
import {rideDeleted} from '../../../cache/rides';
import {postKind} from './post';
import {rideKind} from './ride';
import {withdrawalKind} from './withdrawal';
import {tickKind} from './tick';

/**
 * What the outbox can send. A kind provides:
 *
 * - `send(payload, {id, api, storage, saveProgress, showProgress})`, which
 *   resolves to the server's record. It must use the `api` given, which is tied
 *   to the item's account, and pass `id` as the `idempotencyKey`.
 *   `saveProgress(payload)` stores a new payload for the next try;
 *   `showProgress` takes 0 to 1. If the network or the server fails, the item
 *   is tried again. Any other error marks it refused, with that message.
 * - `onSent(record, {queryClient})`, optional, to bring the cache up to date.
 * - `cleanUp(payload, {id, storage})`, optional, once it is sent or discarded.
 * - `withdrawnBy`, optional: the kind that is queued, with `{key}`, on a discard.
 */
export const outboxKinds = {
  post: postKind,
  postWithdrawal: withdrawalKind('/posts', postRemoved),
  ride: rideKind,
  rideWithdrawal: withdrawalKind('/rides', rideDeleted),
  tick: tickKind,
};
