import './preview.css';
import {showFrame} from './frame';

const WIDEST_PHONE = 500;
const WORKER_WAIT_MS = 3000;

/** Waits for the worker, so that the first pictures shown are kept too. */
async function keepAppOffline() {
  const workers = navigator.serviceWorker;
  const registration = await workers
    ?.register('/serviceWorker.js')
    .catch(() => null);
  if (registration && !workers.controller) {
    await new Promise(resolve => {
      workers.addEventListener('controllerchange', resolve);
      // A forced reload leaves the page without a worker for good.
      setTimeout(resolve, registration.active ? 0 : WORKER_WAIT_MS);
    });
  }
}

if (window === window.top && window.innerWidth > WIDEST_PHONE) {
  showFrame();
} else {
  Promise.all([import('./startApp'), keepAppOffline()]).then(([{startApp}]) =>
    startApp(),
  );
}
