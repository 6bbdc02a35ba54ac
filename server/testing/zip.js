import {buffer} from 'node:stream/consumers';
import {promisify} from 'node:util';
import yauzl from 'yauzl';

/** A zip's files, by name. */
export async function unzip(bytes) {
  const zip = await promisify(yauzl.fromBuffer)(bytes);
  const entries = [];
  await new Promise((resolve, reject) =>
    zip
      .on('entry', entry => entries.push(entry))
      .on('end', resolve)
      .on('error', reject),
  );
  const open = promisify(zip.openReadStream).bind(zip);
  const files = new Map();
  for (const entry of entries) {
    files.set(entry.fileName, await buffer(await open(entry)));
  }
  return files;
}
