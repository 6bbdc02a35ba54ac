import {classKeys, registrationKeys} from '../../cache/classes';
import {refresh} from '../../cache/records';

export const creditKeys = {
  all: ['credits'],
  wallets: ['credits', 'wallets'],
  wallet: trainerId => ['credits', 'wallet', trainerId],
  packs: ['credits', 'packs'],
  sales: ['credits', 'sales'],
  pupils: q => ['credits', 'pupils', q],
  purchase: purchaseId => ['purchases', purchaseId],
};

/** Classes show a balance and wallets show classes, so they change together. */
export const refreshClassesAndCredits = queryClient =>
  refresh(queryClient, classKeys.all, registrationKeys.all, creditKeys.all);
