// What makes a file outlast a power cut: its bytes are synced, and so is its name, which is its folder's.
import {mkdir, open, readdir} from 'node:fs/promises';
import {dirname, join} from 'node:path';

/** Windows keeps names safe by itself, and refuses to sync a folder. */
export const FOLDERS_NEED_SYNC = process.platform !== 'win32';

async function sync(path, flags) {
  const file = await open(path, flags);
  await file.sync().finally(() => file.close());
}

export const syncFolder = async path => FOLDERS_NEED_SYNC && sync(path, 'r');

/** Syncs a folder and all that it holds. */
export async function syncTree(path) {
  const entries = await readdir(path, {withFileTypes: true});
  for (const entry of entries) {
    const inside = join(path, entry.name);
    await (entry.isDirectory() ? syncTree(inside) : sync(inside, 'r+'));
  }
  await syncFolder(path);
}

/** Makes a private folder and any that are missing above it, each for good. */
export async function makeFolder(path) {
  const topmost = await mkdir(path, {recursive: true, mode: 0o700});
  for (let made = path; made.length >= topmost?.length; made = dirname(made)) {
    await syncFolder(dirname(made));
  }
}
