import {QueryClient, onlineManager} from '@tanstack/react-query';
import {ApiError, NetworkError} from './errors';

const isPassingFault = error =>
  (error instanceof NetworkError && !error.timedOut) ||
  (error instanceof ApiError && error.status >= 500);

/**
 * Nothing pauses offline: a read or a write fails at once, so that its screen
 * can say so. A failed read keeps its `data`, and runs again on reconnecting.
 */
export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: 30000,
        retry: (failures, error) =>
          failures < 1 && onlineManager.isOnline() && isPassingFault(error),
        retryDelay: 400,
      },
      mutations: {networkMode: 'always'},
    },
  });
