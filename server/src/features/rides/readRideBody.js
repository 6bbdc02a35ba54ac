import {invalid} from '../../errors.js';
import {
  isSmallBody,
  largeJsonBytes,
  standardJsonBody,
} from '../../http/body.js';
import {MAX_RIDE_BYTES} from '../../rules.js';
import {digestRide} from './digest.js';
import {worker} from './worker.js';

/** A route's `readBody`, which gives what `digestRide` does. */
export async function readRideBody(request, response) {
  const options = {withHash: 'idempotency-match' in request.headers};
  if (isSmallBody(request)) {
    return digestRide(await standardJsonBody(request, response), options);
  }
  const {buffer} = await largeJsonBytes(request, response, {
    maxBytes: MAX_RIDE_BYTES,
    limitName: '16 MB',
  });
  const {digest, refusal} = await worker.run(
    {buffer, ...options},
    {transferList: [buffer]},
  );
  if (refusal) {
    throw invalid(refusal.field, refusal.message, {path: refusal.path});
  }
  return digest;
}
