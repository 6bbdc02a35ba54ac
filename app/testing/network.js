import {gzipSync} from 'zlib';
import {act} from '@testing-library/react-native';
import {setConnected} from './mocks/netInfo';

const directFetch = global.fetch;

let online = true;
let faults = [];
let requests = [];
const delays = [];

/** A route is a method and a path without its query: 'POST /posts', or a RegExp. */
const matches = (route, request) =>
  typeof route === 'string'
    ? route === request.route
    : route.test(request.route);

const unreachable = () => new TypeError('Network request failed');
const onNext = (route, handle) => faults.push({route, handle});

/** The app's `fetch`: real HTTP, through whatever faults a test has set. */
export async function phoneFetch(url, init = {}) {
  const request = {
    url,
    route: `${init.method ?? 'GET'} ${new URL(url).pathname}`,
    headers: init.headers ?? {},
    body: typeof init.body === 'string' ? JSON.parse(init.body) : init.body,
  };
  if (!online) {
    throw unreachable();
  }
  requests.push(request);
  const fault = faults.find(({route}) => matches(route, request));
  faults = faults.filter(other => other !== fault);
  // React Native compresses a body that has this header.
  const isGzip = request.headers['Content-Encoding'] === 'gzip';
  const body = isGzip ? gzipSync(init.body) : init.body;
  const send = () => directFetch(url, {...init, body});
  return fault ? fault.handle(send, init.signal) : send();
}

export const network = {
  setOnline: value =>
    act(async () => {
      online = value;
      setConnected(value);
    }),

  /** What the app has sent: `{url, route, headers, body}`, oldest first. */
  requests: (route = /./) =>
    requests.filter(request => matches(route, request)),

  /** The next such request never reaches the server. */
  dropRequest: route => onNext(route, () => Promise.reject(unreachable())),

  /** The server acts on the next such request, but its answer is lost. */
  loseAnswer: route =>
    onNext(route, async send => {
      await (await send()).text();
      throw unreachable();
    }),

  /** The next such request is answered with `body` in the server's place. */
  answerWith: (route, body) => onNext(route, async () => Response.json(body)),

  /** The next such request is answered with an error in the server's place. */
  failWith: (route, status, error = {code: 'fault', message: 'A fault.'}) =>
    onNext(route, async () => Response.json({error}, {status})),

  /**
   * The server acts on the next such request, which resolves `arrived`. The
   * app hears nothing until `release()`.
   */
  delayAnswer(route) {
    const delay = {};
    const released = new Promise(resolve => (delay.release = resolve));
    delay.arrived = new Promise(arrive =>
      onNext(route, async (send, signal) => {
        const response = await send();
        arrive();
        await new Promise((resolve, reject) => {
          released.then(resolve);
          signal?.addEventListener('abort', () => reject(signal.reason));
        });
        return response;
      }),
    );
    delays.push(delay);
    return delay;
  },
};

export function resetNetwork() {
  delays.splice(0).forEach(delay => delay.release());
  online = true;
  faults = [];
  requests = [];
  setConnected(true);
}
