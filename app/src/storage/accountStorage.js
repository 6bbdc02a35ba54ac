import pLimit from 'p-limit';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {API_URL} from '../api/address';
import {accountFiles} from './accountFiles';

// Unsent work lies under this name, so changing it needs a migration.
const KEPT_FORMAT = 'v1';
// Raise this whenever a cached shape changes. The server has all of it.
const CACHE_FORMAT = 2;

// Android cannot read back a value over 2 MB. A part is at most 750 KB.
const PART_LENGTH = 250000;
const PART_MARK = '\u001f';
const SPLIT_VALUE = /^parts:(\d+)$/;

// Before Android 12, a call that names over 999 keys fails.
const KEYS_A_CALL = 500;

const inTurn = pLimit(1);

const inBatches = (keys, call) =>
  Promise.all(
    Array.from({length: Math.ceil(keys.length / KEYS_A_CALL)}, (_, index) =>
      call(keys.slice(index * KEYS_A_CALL, (index + 1) * KEYS_A_CALL)),
    ),
  );

const partKey = (key, index) => `${key}${PART_MARK}${index}`;

function split(text) {
  const parts = [];
  for (let start = 0; start < text.length;) {
    let end = start + PART_LENGTH;
    if (text.codePointAt(end - 1) > 0xffff) {
      end += 1;
    }
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

async function removeParts(key, from) {
  for (let index = from; ; index += 1) {
    if ((await AsyncStorage.getItem(partKey(key, index))) === null) {
      return;
    }
    await AsyncStorage.removeItem(partKey(key, index));
  }
}

async function write(key, text) {
  const parts = text.length > PART_LENGTH ? split(text) : [];
  await AsyncStorage.setMany({
    ...Object.fromEntries(
      parts.map((part, index) => [partKey(key, index), part]),
    ),
    [key]: parts.length > 0 ? `parts:${parts.length}` : text,
  });
  await removeParts(key, parts.length);
}

async function parse(key, stored) {
  const count = Number(SPLIT_VALUE.exec(stored)?.[1] ?? 0);
  const keys = Array.from({length: count}, (_, index) => partKey(key, index));
  const parts = count > 0 ? await AsyncStorage.getMany(keys) : null;
  try {
    return JSON.parse(parts ? keys.map(k => parts[k]).join('') : stored);
  } catch {
    return null;
  }
}

const keysUnder = async prefix =>
  (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(prefix));

/** JSON values of any size. Calls take effect in the order they are made. */
const createArea = area => ({
  /** Resolves to null when there is no such value. */
  get: name =>
    inTurn(async () =>
      parse(area + name, await AsyncStorage.getItem(area + name)),
    ),
  set(name, value) {
    const text = JSON.stringify(value);
    return inTurn(() => write(area + name, text));
  },
  remove: name =>
    inTurn(async () => {
      await AsyncStorage.removeItem(area + name);
      await removeParts(area + name, 0);
    }),
  /** `[name, value]` for each name that starts with `prefix`, in no order. */
  entries: (prefix = '') =>
    inTurn(async () => {
      const keys = (await keysUnder(area + prefix)).filter(
        key => !key.includes(PART_MARK),
      );
      const stored = Object.assign(
        {},
        ...(await inBatches(keys, some => AsyncStorage.getMany(some))),
      );
      const entries = await Promise.all(
        keys.map(async key => [
          key.slice(area.length),
          await parse(key, stored[key]),
        ]),
      );
      return entries.filter(([, value]) => value !== null);
    }),
  /** Removes each name that starts with `prefix`. */
  clear: (prefix = '') =>
    inTurn(async () =>
      inBatches(await keysUnder(area + prefix), some =>
        AsyncStorage.removeMany(some),
      ),
    ),
});

/**
 * Names one account on one server. A server that starts afresh numbers its
 * accounts from 1 again, so the id alone is not enough.
 */
const accountKey = user =>
  [KEPT_FORMAT, API_URL, user.id, user.createdAt].join('|');

/**
 * What the phone stores for one account. `cache` holds copies of the server's
 * data and goes at sign-out. `kept` and `files` hold the user's own unsent
 * work, and stay.
 */
export const accountStorage = user => ({
  cache: createArea(`${accountKey(user)}|cache|`),
  kept: createArea(`${accountKey(user)}|kept|`),
  files: accountFiles(accountKey(user)),
});

/** What the phone stores before anyone is signed in. */
export const phoneStorage = createArea('phone|');

/** Empties a cache that another release wrote. */
export async function dropOutdatedCache({cache}) {
  if ((await cache.get('format')) !== CACHE_FORMAT) {
    await cache.clear();
    await cache.set('format', CACHE_FORMAT);
  }
}
