import {QueryClient} from '@tanstack/react-query';
import {ApiError, NetworkError} from '../api/errors';
import {withLaterChanges} from './records';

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
        // The one hook round a whole fetch, all its pages included.
        persister: (read, context) =>
          withLaterChanges(context, () => read(context)),
        networkMode: 'online',
      },
      mutations: {networkMode: 'always'},
    },
  });
