import {onlineManager} from '@tanstack/react-query';
import {API_URL, withParams} from './address';
import {doubtConnection} from './connectivity';
import {ApiError, NetworkError} from './errors';

const TIMEOUT_MS = 15000;
// A request is still tried when the last probe failed, but not for long.
const OFFLINE_TIMEOUT_MS = 4000;
export const FILE_STALL_MS = 45000;
// Nobody waits for it, and what the system has buffered leaves with no sign of progress.
const LARGE_JSON_STALL_MS = 120000;

const UNCHANGED = 304;

export function unanswered(timedOut) {
  doubtConnection();
  return new NetworkError({timedOut});
}

export function readAnswer(status, text) {
  const succeeded = status >= 200 && status < 300;
  let body = null;
  try {
    body = text ? JSON.parse(text) : null;
  } catch {
    if (succeeded) {
      // A Wi-Fi sign-in page answered in the server's place.
      throw unanswered(false);
    }
  }
  if (!succeeded) {
    throw new ApiError({...body?.error, status});
  }
  return body;
}

export const headersFor = ({
  token,
  idempotencyKey,
  idempotencyMatch,
  held,
}) => ({
  Accept: 'application/json',
  ...(token && {Authorization: `Bearer ${token}`}),
  ...(idempotencyKey && {'Idempotency-Key': idempotencyKey}),
  ...(idempotencyMatch && {'Idempotency-Match': idempotencyMatch}),
  ...(held && {'If-None-Match': held.tag}),
});

/**
 * One JSON request to our server; the path cannot name another host. `onTag`
 * gets a new answer's ETag. With `held: {tag, body}`, an unchanged answer is that `body`.
 */
export async function sendJson(method, path, options = {}) {
  const {body, params, signal} = options;
  const timeoutMs =
    options.timeoutMs ??
    (onlineManager.isOnline() ? TIMEOUT_MS : OFFLINE_TIMEOUT_MS);
  if (!/^\/[^/]/.test(path)) {
    throw new Error(`"${path}" is not a path on the server.`);
  }
  const url = API_URL + withParams(path, params);
  const controller = new AbortController();
  const abort = () => controller.abort();
  const timer = setTimeout(abort, timeoutMs);
  signal?.addEventListener('abort', abort);

  let response;
  let text;
  try {
    response = await fetch(url, {
      method,
      headers: {
        ...headersFor(options),
        ...(body !== undefined && {'Content-Type': 'application/json'}),
      },
      body: JSON.stringify(body),
      signal: controller.signal,
    });
    text = await response.text();
  } catch (error) {
    throw signal?.aborted ? error : unanswered(controller.signal.aborted);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
  if (options.held && response.status === UNCHANGED) {
    return options.held.body;
  }
  options.onTag?.(response.headers.get('ETag'));
  return readAnswer(response.status, text);
}

/**
 * A POST that may take as long as it needs: only a stalled one times out.
 * `fetch` reports no progress, hence XMLHttpRequest.
 */
async function upload(path, body, {headers, stallMs, ...options}) {
  const {status, responseText} = await new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    let stallTimer;
    const expectProgress = () => {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(() => request.abort(), stallMs);
    };
    request.upload.onprogress = ({loaded, total}) => {
      expectProgress();
      if (total > 0) {
        options.onProgress?.(loaded / total);
      }
    };
    request.onload = () => resolve(request);
    request.onerror = () => reject(unanswered(false));
    request.onabort = () => reject(unanswered(true));
    request.onloadend = () => clearTimeout(stallTimer);

    request.open('POST', API_URL + withParams(path, options.params));
    Object.entries({...headersFor(options), ...headers}).forEach(
      ([name, value]) => request.setRequestHeader(name, value),
    );
    expectProgress();
    request.send(body);
  });
  return readAnswer(status, responseText);
}

export async function sendFile(path, file, options) {
  const form = new FormData();
  form.append('file', {
    uri: file.uri,
    name: file.name ?? 'photo.jpg',
    type: file.type ?? 'image/jpeg',
  });
  return upload(path, form, {...options, stallMs: FILE_STALL_MS});
}

export const sendLargeJson = (path, body, options) =>
  upload(path, JSON.stringify(body), {
    ...options,
    // Given this header, React Native compresses the text itself, off the JavaScript thread.
    headers: {'Content-Type': 'application/json', 'Content-Encoding': 'gzip'},
    stallMs: LARGE_JSON_STALL_MS,
  });
