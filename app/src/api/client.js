import {API_URL, absoluteUrl} from './address';
import {downloadTo} from './download';
import {authorised, currentSession} from './session';
import {sendFile, sendJson, sendLargeJson} from './transport';

/** Options: `params`, `idempotencyKey`, `signal`, `timeoutMs`; for a post, `attempt` from `useAttempt`. */
function createApi(sessionOf) {
  const request = (method, path, options) =>
    authorised(sessionOf(), token =>
      sendJson(method, path, {...options, token}),
    );
  const withBody = method => (path, body, options) =>
    request(method, path, {...options, body});

  return {
    get: (path, options) => request('GET', path, options),
    post(path, body, {attempt, ...options} = {}) {
      const send = keyed => request('POST', path, {...options, ...keyed, body});
      return attempt ? attempt(path, send) : send();
    },
    /** For megabytes, which take minutes on a weak signal. */
    postLarge: (path, body, options) =>
      authorised(sessionOf(), token =>
        sendLargeJson(path, body, {...options, token}),
      ),
    put: withBody('PUT'),
    patch: withBody('PATCH'),
    delete: (path, options) => request('DELETE', path, options),
    download: (path, file, options) =>
      authorised(sessionOf(), token =>
        downloadTo(path, file, {...options, token}),
      ),
    /** Resolves to `{url, width, height}`; `onProgress` gets 0 to 1. */
    uploadImage: (file, {purpose, ...options} = {}) =>
      authorised(sessionOf(), token =>
        sendFile('/media', file, {...options, params: {purpose}, token}),
      ),
  };
}

/** Each call is made as whoever is signed in when it begins. */
export const api = createApi(currentSession);

export const {uploadImage} = api;

/** For work in the background: every call is made in `session`, or fails. */
export const apiFor = session => createApi(() => session);

/** For the first frame on a socket. Any `api` call renews an expired one. */
export const currentAccessToken = () => currentSession()?.accessToken;

/** Headers for loading a private picture; none for another host's address. */
export function authHeaders(url = '/') {
  const token = currentAccessToken();
  const isOurs = absoluteUrl(url).startsWith(`${API_URL}/`);
  return token && isOurs ? {Authorization: `Bearer ${token}`} : {};
}
