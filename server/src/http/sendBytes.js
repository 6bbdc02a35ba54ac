import {finished, pipeline} from 'node:stream';
import {spool} from './spool.js';

const LARGEST_IN_MEMORY = 1024 * 1024;

/** Ends an answer with its parts, by way of the disk. It never waits for the caller to read them. */
export async function sendChunks(response, chunks) {
  sendSpooled(response, await spool(response, chunks));
}

// Apart from `sendChunks`, so that nothing here keeps the chunks alive.
function sendSpooled(response, answer) {
  response.setHeader('Content-Length', answer.size);
  const stream = answer.stream();
  // An answer that waits behind another on its connection is not told when that closes.
  const stopWatching = finished(response.req.socket, () => stream.destroy());
  pipeline(stream, response, () => {});
  stream.once('close', () => {
    stopWatching();
    answer.discard();
  });
}

/** Ends an answer with text or bytes. The caller reads a large one from disk. */
export async function sendBytes(response, body) {
  const length = Buffer.byteLength(body);
  if (length > LARGEST_IN_MEMORY) {
    await sendChunks(response, [Buffer.from(body)]);
  } else {
    response.setHeader('Content-Length', length).end(body);
  }
}
