import {writePoint} from '@equestrian/rules';
import {rideSaved} from '../../../cache/rides';
import {readPoints, removePoints} from '../../rides/storedPoints';

// Eight hours of points are 3 MB, which takes minutes on a weak signal.
const TIMEOUT_MS = 30000;
const TIMEOUT_MS_A_POINT = 10;

/** The payload is a ride's summary; its points stay where they were recorded. */
export const rideKind = {
  async send({horseId, startedAt, endedAt, durationSec}, {id, api, storage}) {
    const points = (await readPoints(storage, id)).map(writePoint);
    return api.post(
      '/rides',
      {horseId, startedAt, endedAt, durationSec, points},
      {
        idempotencyKey: id,
        params: {points: 'none'},
        timeoutMs: TIMEOUT_MS + points.length * TIMEOUT_MS_A_POINT,
      },
    );
  },
  onSent: (ride, {queryClient}) => rideSaved(queryClient, ride),
  cleanUp: (_summary, {id, storage}) => removePoints(storage, id),
};
