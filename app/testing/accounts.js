import {randomBytes} from 'node:crypto';
import {createClient, signUp} from '../../server/testing/client';

const url = process.env.TEST_API_URL;

export const uniqueName = (prefix = 'u') =>
  `${prefix}_${randomBytes(5).toString('hex')}`;

/**
 * A new account on the test server: its user's fields, plus `get`, `post`,
 * `put`, `patch`, `delete`, `all` and `upload(bytes)`. These act as it from
 * another device, so they work while the phone is offline.
 */
export const createAccount = profile => signUp(url, profile);

/** A new pair of tokens and the user, as the phone gets them at sign-in. */
export const createSession = credential =>
  createClient(url).post('/auth/session', {provider: 'local', credential});
