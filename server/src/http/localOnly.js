import {isLoopback} from '../settings.js';

const PROXY_HEADERS = [
  'forwarded',
  'via',
  'x-forwarded-for',
  'x-forwarded-host',
  'x-forwarded-proto',
  'x-real-ip',
];

/**
 * Why `local` refuses a request, if it does. Its sign-in lets anyone be anyone,
 * so a tunnel, or a web page that rebinds its name to loopback, must not reach it.
 */
export function localRefusal({mode, PUBLIC_URL}, {headers}) {
  if (mode !== 'local') {
    return undefined;
  }
  if (PROXY_HEADERS.some(name => name in headers)) {
    return '`equestrian local` does not answer through a proxy. Use `equestrian serve`.';
  }
  const hostname = URL.parse(`http://${headers.host}`)?.hostname;
  const isKnown =
    isLoopback(hostname) ||
    (PUBLIC_URL && hostname === new URL(PUBLIC_URL).hostname);
  return isKnown
    ? undefined
    : '`equestrian local` answers only on loopback, or under the host name in PUBLIC_URL.';
}
