import {Readable, addAbortSignal} from 'node:stream';
import {finished, pipeline} from 'node:stream/promises';
import {ZipFile} from 'yazl';

/**
 * Writes `{name, content, compress}` files to `output`, one at a time and no
 * faster than it takes them. A failure destroys `output`, so that its reader
 * cannot take a part for the whole.
 */
export async function writeZip(files, output) {
  const zip = new ZipFile();
  const stop = new AbortController();
  let current;
  // The library keeps this for every entry, so it must not hold an entry's content.
  const giveCurrent = give => give(null, current);

  async function fill() {
    for await (const {name, content, compress} of files) {
      current = Readable.from(content, {objectMode: false});
      const hasEnded = finished(addAbortSignal(stop.signal, current));
      zip.addReadStreamLazy(name, {compress}, giveCurrent);
      await hasEnded;
    }
    zip.end();
  }

  const filling = fill().catch(error => zip.outputStream.destroy(error));
  try {
    await pipeline(zip.outputStream, output);
  } finally {
    stop.abort();
    await filling;
  }
}
