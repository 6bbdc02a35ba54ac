import {randomUUID} from 'node:crypto';
import {open, unlink} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {STORED_BYTES} from '../allowances.js';
import {overLimit, unavailable} from '../errors.js';

const bytesHeldBy = new Map();

function count(holder, change) {
  const held = (bytesHeldBy.get(holder) ?? 0) + change;
  held > 0 ? bytesHeldBy.set(holder, held) : bytesHeldBy.delete(holder);
  return held;
}

// With no name, the file goes with its process, however that ends.
async function openNameless() {
  const path = join(tmpdir(), `equestrian-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  await unlink(path);
  return file;
}

/**
 * Keeps a large body or answer on disk, so that neither many callers nor slow
 * ones fill memory. Gives its `size`, `read(length)`, `stream()` and `discard()`.
 */
export async function spool(response, chunks) {
  const holder = response.locals.userId ?? response.req.ip;
  let size = 0;
  let file;

  async function* counted() {
    for await (const chunk of chunks) {
      size += chunk.length;
      if (count(holder, chunk.length) > STORED_BYTES.limit) {
        throw overLimit(
          'You have too much being sent or fetched at once. Let some of it finish, and try again.',
        );
      }
      yield chunk;
    }
  }

  async function discard() {
    count(holder, -size);
    // Nothing that it held is wanted, so a failure loses nothing.
    await file?.close().catch(() => {});
  }

  async function read(length = size) {
    const bytes = Buffer.allocUnsafeSlow(length);
    const {bytesRead} = await file.read(bytes, 0, length, 0);
    return bytes.subarray(0, bytesRead);
  }

  try {
    file = await openNameless();
    await file.writeFile(counted());
  } catch (error) {
    await discard();
    throw error.syscall ? unavailable('Temporary storage', error) : error;
  }
  return {size, read, discard, stream: () => file.createReadStream({start: 0})};
}

/** Spools what a caller sends, until the request is handled. */
export async function spoolBody(response, chunks) {
  const body = await spool(response, chunks);
  response.locals.handled.then(body.discard);
  return body;
}
