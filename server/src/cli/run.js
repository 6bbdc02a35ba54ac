import {readSettings} from '../settings.js';
import {startServer} from '../startServer.js';

function stopOnSignal({stop, services}) {
  const onSignal = async signal => {
    // A second signal ends the process at once.
    process.off('SIGINT', onSignal).off('SIGTERM', onSignal);
    services.log.info({signal}, 'stopping');
    await stop();
    process.exit(0);
  };
  process.on('SIGINT', onSignal).on('SIGTERM', onSignal);
}

async function fillWithDemo(services) {
  const {fillEmptyDatabase} = await import('../demo/index.js');
  await fillEmptyDatabase(services, step => console.error(step));
}

export async function local({bare, demo, memory}) {
  const settings = {...readSettings('local'), inMemory: memory};
  console.error('Opening the database…');
  const server = await startServer(settings, {
    preview: !bare,
    beforeListening: demo && !bare ? fillWithDemo : undefined,
  });
  stopOnSignal(server);
  console.log(
    bare ? `The API is ready at ${server.url}` : `Ready. Open ${server.url}`,
  );
}

export async function serve() {
  const server = await startServer(readSettings('serve'));
  stopOnSignal(server);
  server.services.log.info({url: server.url}, 'ready');
}
