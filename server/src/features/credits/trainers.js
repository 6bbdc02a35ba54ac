import {forbidden} from '../../errors.js';
import {canTeach} from '../../rules.js';
import {holdOwnAccount} from '../people/hold.js';

export const NOT_A_SELLER = 'Only trainers and centres sell credits.';

export function requireSeller(viewer) {
  if (!canTeach(viewer)) {
    throw forbidden(NOT_A_SELLER);
  }
}

/** Refuses a rider with `refusal`, and a trainer whom a moderator has hidden. */
export async function holdTrainer(db, viewerId, refusal) {
  const account = await holdOwnAccount(db, viewerId);
  if (!canTeach(account)) {
    throw forbidden(refusal);
  }
  if (account.hidden) {
    throw forbidden(
      'A moderator has hidden your profile, so you cannot announce classes or sell credits.',
      {code: 'profile_hidden'},
    );
  }
}
