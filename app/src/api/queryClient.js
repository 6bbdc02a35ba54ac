import {QueryClient} from '@tanstack/react-query';
import {ApiError, NetworkError} from './errors';

const isPassingFault = error =>
  (error instanceof NetworkError && !error.timedOut) ||
  (error instanceof ApiError && error.status >= 500);

/**
 * Offline, a read waits (`isPaused`) and runs on reconnecting. A write never
 * waits: it fails at once, so that its screen can say so.
 */
export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 30000,
        retry: (failures, error) => failures < 1 && isPassingFault(error),
        retryDelay: 400,
      },
      mutations: {networkMode: 'always'},
    },
  });
