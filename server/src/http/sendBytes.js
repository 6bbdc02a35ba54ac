import {finished, pipeline} from 'node:stream';
import {spool} from './spool.js';

const LARGEST_IN_MEMORY = 1024 * 1024;

// Apart from `sendBytes`, so that nothing here keeps the bytes alive.
function sendSpooled(response, answer) {
  const stream = answer.stream();
  // An answer that waits behind another on its connection is not told when that closes.
  const stopWatching = finished(response.req.socket, () => stream.destroy());
  pipeline(stream, response, () => {});
  stream.once('close', () => {
    stopWatching();
    answer.discard();
  });
}

/** Ends an answer with text or bytes. It never waits for the caller, who reads a large one from disk. */
export async function sendBytes(response, body) {
  const length = Buffer.byteLength(body);
  response.setHeader('Content-Length', length);
  if (length > LARGEST_IN_MEMORY) {
    sendSpooled(response, await spool(response, [Buffer.from(body)]));
  } else {
    response.end(body);
  }
}
