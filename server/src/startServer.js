import {once} from 'node:events';
import {startChores} from './chores.js';
import {SetupError} from './errors.js';
import {features} from './features/index.js';
import {createApp} from './http/createApp.js';
import {createHttpServer} from './http/createHttpServer.js';
import {openServices} from './services.js';
import {serveSockets} from './sockets.js';

const SHUTDOWN_GRACE_MS = 10_000;

async function listen(server, {HOST, PORT}) {
  try {
    await once(server.listen(PORT, HOST), 'listening');
  } catch (error) {
    const reason =
      error.code === 'EADDRINUSE'
        ? 'another program is using that port; set PORT'
        : error.message;
    throw new SetupError(`cannot listen on ${HOST}:${PORT}: ${reason}.`);
  }
  const host = {'0.0.0.0': '127.0.0.1', '::': '::1'}[HOST] ?? HOST;
  return `http://${host.includes(':') ? `[${host}]` : host}:${server.address().port}`;
}

async function finishRequests(server) {
  const closing = setInterval(() => server.closeIdleConnections(), 20);
  const deadline = setTimeout(
    () => server.closeAllConnections(),
    SHUTDOWN_GRACE_MS,
  );
  await new Promise(resolve => server.close(resolve));
  clearInterval(closing);
  clearTimeout(deadline);
}

/** Resolves once the server answers. `beforeListening` may fill the database first. */
export async function startServer(
  settings,
  {preview = false, beforeListening} = {},
) {
  const services = {...(await openServices(settings)), features};
  const server = createHttpServer(createApp(services, {preview}));
  const stops = [];

  async function stop() {
    await Promise.all([
      finishRequests(server),
      ...stops.map(stopPart => stopPart?.()),
    ]);
    await services.close();
  }

  try {
    await beforeListening?.(services);
    const socketEvents = Object.assign(
      {},
      ...features.map(feature => feature.socketEvents),
    );
    stops.push(
      await serveSockets(server, services, socketEvents),
      startChores(services),
    );
    for (const feature of features) {
      stops.push(await feature.start?.(services));
    }
    return {url: await listen(server, settings), services, stop};
  } catch (error) {
    await stop();
    throw error;
  }
}
