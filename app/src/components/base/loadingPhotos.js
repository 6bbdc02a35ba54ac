// Lets pictures that are only being saved wait for those that are being shown.
import {useEffect} from 'react';

// Long enough for a list to have drawn its rows.
const QUIET_MS = 500;
// A picture on a screen that is out of sight may never finish.
const LONGEST_WAIT_MS = 20_000;

const loading = new Set();
const watchers = new Set();

const tellWatchers = () => watchers.forEach(watcher => watcher());

/** Counts a picture as loading for as long as `isLoading`. */
export function useCountAsLoading(isLoading) {
  useEffect(() => {
    if (isLoading) {
      const token = {};
      loading.add(token);
      tellWatchers();
      return () => {
        loading.delete(token);
        tellWatchers();
      };
    }
  }, [isLoading]);
}

/** Runs `work` once the pictures on the screen have loaded. Gives a function that calls it off. */
export function afterPhotosLoad(work) {
  let quiet;
  const deadline = setTimeout(start, LONGEST_WAIT_MS);

  function watch() {
    clearTimeout(quiet);
    quiet = loading.size === 0 ? setTimeout(start, QUIET_MS) : undefined;
  }

  function stop() {
    clearTimeout(quiet);
    clearTimeout(deadline);
    watchers.delete(watch);
  }

  function start() {
    stop();
    work();
  }

  watchers.add(watch);
  watch();
  return stop;
}
