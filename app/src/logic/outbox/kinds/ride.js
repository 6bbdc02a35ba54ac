import {writePoint} from '@equestrian/rules';
import {rideSaved} from '../../../cache/rides';
import {readPoints, removePoints} from '../../rides/storedPoints';

/** The payload is a ride's summary; its points stay where they were recorded. */
export const rideKind = {
  async send({horseId, startedAt, endedAt, durationSec}, {id, api, storage}) {
    const points = (await readPoints(storage, id)).map(writePoint);
    return api.postLarge(
      '/rides',
      {horseId, startedAt, endedAt, durationSec, points},
      {idempotencyKey: id, params: {points: 'none'}},
    );
  },
  onSent: (ride, {queryClient}) => rideSaved(queryClient, ride),
  withdrawnBy: 'rideWithdrawal',
  cleanUp: (_summary, {id, storage}) => removePoints(storage, id),
};
