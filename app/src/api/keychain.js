import pLimit from 'p-limit';
import * as Keychain from 'react-native-keychain';
import {API_URL} from './address';

// One entry for each server, so a token never reaches another.
const service = `equestrian.v1.${API_URL}`;
const inTurn = pLimit(1);

// A keychain that fails costs a sign-in at the next start, and nothing now.
const tolerantly = task => inTurn(task).catch(() => null);

export const readSignIn = () =>
  tolerantly(async () => {
    const entry = await Keychain.getGenericPassword({service});
    return entry ? JSON.parse(entry.password) : null;
  });

export const writeSignIn = signIn =>
  tolerantly(() =>
    Keychain.setGenericPassword('session', JSON.stringify(signIn), {
      service,
      // Rides are recorded and sent with the phone locked in a pocket.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  );

export const eraseSignIn = () =>
  tolerantly(() => Keychain.resetGenericPassword({service}));
