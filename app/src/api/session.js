import {createStore} from 'zustand/vanilla';
import {ApiError, SignedOutError} from './errors';
import {eraseSignIn, readSignIn, writeSignIn} from './keychain';
import {sendJson} from './transport';

/**
 * `session` is one sign-in, from start to sign-out: its tokens change, its
 * identity does not. `user` is null until the first login is complete.
 */
export const sessionStore = createStore(() => ({
  restored: false,
  session: null,
  user: null,
}));

export const currentSession = () => sessionStore.getState().session;

function save() {
  const {session, user} = sessionStore.getState();
  const {accessToken, refreshToken} = session;
  return writeSignIn({accessToken, refreshToken, user});
}

function begin({accessToken, refreshToken, user}) {
  const session = {accessToken, refreshToken, refreshing: null};
  sessionStore.setState({restored: true, session, user});
}

/** Reads the keychain only, so the app opens signed in without a network. */
export async function restoreSession() {
  // Android can destroy the screens and start them again in the same process.
  if (sessionStore.getState().restored) {
    return;
  }
  const saved = await readSignIn();
  if (saved) {
    begin(saved);
  } else {
    sessionStore.setState({restored: true});
  }
}

export async function signIn(credentials) {
  begin(await sendJson('POST', '/auth/session', {body: credentials}));
  await save();
}

/** Merges the server's latest word on the signed-in user; ignores any other. */
export async function updateUser(changed) {
  const {session, user} = sessionStore.getState();
  if (session && (!user || !changed.id || changed.id === user.id)) {
    sessionStore.setState({user: {...user, ...changed}});
    await save();
  }
}

export function endSession() {
  sessionStore.setState({session: null, user: null});
  return eraseSignIn();
}

/** Ends the session here at once, and on the server if it can be reached. */
export function signOut() {
  const session = currentSession();
  if (session) {
    sendJson('DELETE', '/auth/session', {
      body: {refreshToken: session.refreshToken},
    }).catch(() => {});
  }
  return endSession();
}

function requireCurrent(session) {
  if (!session || session !== currentSession()) {
    throw new SignedOutError();
  }
}

const isUnauthorised = error =>
  error instanceof ApiError && error.status === 401 && error.code !== undefined;

async function refresh(session) {
  try {
    const {accessToken, refreshToken} = await sendJson(
      'POST',
      '/auth/refresh',
      {body: {refreshToken: session.refreshToken}},
    );
    requireCurrent(session);
    Object.assign(session, {accessToken, refreshToken});
    await save();
  } catch (error) {
    if (isUnauthorised(error) && session === currentSession()) {
      await endSession();
    }
    requireCurrent(session);
    throw error;
  } finally {
    session.refreshing = null;
  }
}

/**
 * Calls `send(token)`, and once more after a refresh if the token is refused.
 * Once `session` has ended nothing is sent, and no answer is handed on: the
 * caller's next step would run as whoever signed in next.
 */
export async function authorised(session, send) {
  const attempt = async () => {
    requireCurrent(session);
    const answer = await send(session.accessToken);
    requireCurrent(session);
    return answer;
  };
  const firstToken = session?.accessToken;
  try {
    return await attempt();
  } catch (error) {
    requireCurrent(session);
    if (!isUnauthorised(error)) {
      throw error;
    }
  }
  if (session.accessToken === firstToken) {
    session.refreshing ??= refresh(session);
  }
  await session.refreshing;
  return attempt();
}
