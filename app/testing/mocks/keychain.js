export const keychainEntries = new Map();

export const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
    'AccessibleAfterFirstUnlockThisDeviceOnly',
};

export const getGenericPassword = async ({service}) =>
  keychainEntries.get(service) ?? false;

export const setGenericPassword = async (username, password, options) =>
  keychainEntries.set(options.service, {username, password, ...options});

export const resetGenericPassword = async ({service}) =>
  keychainEntries.delete(service);
