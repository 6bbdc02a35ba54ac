import {useQueryClient} from '@tanstack/react-query';
import {useMemo} from 'react';
import {api, isRefusal} from '../../api';
import {calendarKeys} from './keys';

/** Each write resolves once the calendar on screen shows it. */
export function useEventWrites() {
  const queryClient = useQueryClient();

  return useMemo(() => {
    const refresh = () =>
      queryClient.invalidateQueries({queryKey: calendarKeys.all});
    const written = request =>
      request.then(
        async result => {
          await refresh();
          return result;
        },
        error => {
          // Often because another device changed the event first.
          if (isRefusal(error)) {
            refresh();
          }
          throw error;
        },
      );

    return {
      add: (horseId, event, options) =>
        written(api.post(`/horses/${horseId}/events`, event, options)),
      edit: ({id}, changes) => written(api.patch(`/events/${id}`, changes)),
      remove: ({id}, params) => written(api.delete(`/events/${id}`, {params})),
      mark: ({id, scheduledAt}, changes) =>
        written(api.patch(`/events/${id}/occurrences/${scheduledAt}`, changes)),
      shift: ({id, scheduledAt}, options) =>
        written(api.post(`/events/${id}/shift`, {scheduledAt, ...options})),
    };
  }, [queryClient]);
}
