import assert from 'node:assert/strict';
import {once} from 'node:events';
import {Writable} from 'node:stream';
import {test} from 'node:test';
import {writeZip} from './zip.js';

test('files are read no faster than they are taken, and no more once the reader leaves', async () => {
  let read = 0;
  let isClosed = false;
  function* endless() {
    try {
      for (;;) {
        read += 1;
        yield {name: `${read}`, content: Buffer.alloc(1e6), compress: false};
      }
    } finally {
      isClosed = true;
    }
  }
  const reader = new Writable({
    write: (_chunk, _encoding, next) =>
      read < 5 ? setImmediate(next) : setTimeout(() => reader.destroy(), 100),
  });
  const writing = assert.rejects(writeZip(endless(), reader), {
    code: 'ERR_STREAM_PREMATURE_CLOSE',
  });
  await once(reader, 'close');
  await writing;
  assert.ok(read < 12, `${read} files were read`);
  assert.ok(isClosed);
});
