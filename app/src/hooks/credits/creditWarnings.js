// Each asks the server afresh, and gives the sentences to show before a step
// that would strand or forfeit credits.
import {api} from '../../api';
import {warningsFor} from '../../logic/credits/wording';

const commitments = params => api.get('/users/me/commitments', {params});

export const warningsBeforeDeleting = async () =>
  warningsFor('unspent', await api.get('/users/me/unspent-credits'));

export async function warningsBeforeBlocking(userId) {
  const {held, forfeited, owed} = await commitments({userId});
  return warningsFor('blocking', {forfeited, held: held - forfeited, owed});
}

export async function warningsBeforeRetiring() {
  const {classes, owed} = await commitments();
  return warningsFor('retiring', {classes, owed});
}
