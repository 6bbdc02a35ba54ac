import {useSyncExternalStore} from 'react';

const MINUTE_MS = 60_000;

function subscribe(listener) {
  const timer = setInterval(listener, MINUTE_MS);
  return () => clearInterval(timer);
}

const currentMinute = () => Math.floor(Date.now() / MINUTE_MS);

/** Draws its component again every minute, so that "5 min" stays true. */
export const useMinute = () => useSyncExternalStore(subscribe, currentMinute);
