const ANDROID_VALUE_LIMIT = 2 * 1024 * 1024;
const ANDROID_KEY_LIMIT = 999;

/** Everything on the phone, by key. */
export const storedValues = new Map();

const read = key => storedValues.get(key) ?? null;

function fewEnough(keys) {
  if (keys.length > ANDROID_KEY_LIMIT) {
    throw new Error('Android 11 would say: too many SQL variables.');
  }
  return keys;
}

async function setMany(entries) {
  for (const [key, value] of Object.entries(entries)) {
    if (Buffer.byteLength(value) > ANDROID_VALUE_LIMIT) {
      throw new Error(`Android could not read "${key}" back: it is over 2 MB.`);
    }
    // Through UTF-8, as on a phone, where half an emoji does not survive.
    storedValues.set(key, Buffer.from(value).toString());
  }
}

export default {
  getItem: async key => read(key),
  getMany: async keys =>
    Object.fromEntries(fewEnough(keys).map(key => [key, read(key)])),
  getAllKeys: async () => [...storedValues.keys()],
  setItem: (key, value) => setMany({[key]: value}),
  setMany,
  removeItem: async key => storedValues.delete(key),
  removeMany: async keys =>
    fewEnough(keys).forEach(key => storedValues.delete(key)),
};
