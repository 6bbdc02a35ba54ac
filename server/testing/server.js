import assert from 'node:assert/strict';
import {z} from 'zod';
import {routes} from '../src/features/index.js';
import {readSettings} from '../src/settings.js';
import {startServer} from '../src/startServer.js';
import {createClient, signUp} from './client.js';
import {createInstallation} from './database.js';

const patterns = routes.map(route => [
  new RegExp(`^${route.path.replace(/:\w+/g, '[^/?]+')}(\\?|$)`),
  route,
]);

/** The declaration of the route that answers a request. */
export const routeFor = (method, path) =>
  patterns.find(
    ([pattern, route]) => route.method === method && pattern.test(path),
  )?.[1];

/** Every answer in every test is held to the schema that the OpenAPI file publishes. */
function onResponse(method, path, {status, body}) {
  assert.notEqual(status, 500, `${method} ${path} answered 500`);
  const route = routeFor(method, path);
  const error = status < 300 && route?.response?.safeParse(body).error;
  assert.ok(
    !error,
    error && `${method} ${path} broke its schema:\n${z.prettifyError(error)}`,
  );
}

/**
 * The real server, in this process, on an empty database of its own. `env`
 * adds settings; give it another server's `env` to share that database.
 */
export async function startTestServer({
  env: extra = {},
  mode = 'local',
  ...options
} = {}) {
  const installation = extra.DATA_DIR ? undefined : await createInstallation();
  const env = {
    PORT: '0',
    HOST: '127.0.0.1',
    LOG_LEVEL: 'error',
    ...installation?.env,
    ...extra,
  };
  const {url, services, stop} = await startServer(
    readSettings(mode, env),
    options,
  );
  return {
    url,
    env,
    services,
    db: services.db,
    anonymous: createClient(url, {onResponse}),
    clientFor: token => createClient(url, {token, onResponse}),
    signUp: profile => signUp(url, profile, {onResponse}),
    async stop() {
      await stop();
      await installation?.remove();
    },
  };
}
