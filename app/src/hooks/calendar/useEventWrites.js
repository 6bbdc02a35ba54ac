import {useQueryClient} from '@tanstack/react-query';
import {useMemo} from 'react';
import {api, isRefusal} from '../../api';
import {refresh} from '../../cache/records';
import {calendarKeys} from '../../cache/calendar';
import {deleteRecord} from '../feed/deleteRecord';

const mark = ({id, scheduledAt}, changes) =>
  api.patch(`/events/${id}/occurrences/${scheduledAt}`, changes);

async function undo({scheduledAt}, steps) {
  for (const {id, changes} of steps) {
    await mark({id, scheduledAt}, changes);
  }
}

/** Each write resolves once the calendar on screen shows it. */
export function useEventWrites() {
  const queryClient = useQueryClient();

  return useMemo(() => {
    const reload = () => refresh(queryClient, calendarKeys.all);
    const written = request =>
      request.then(
        async result => {
          await reload();
          return result;
        },
        error => {
          // Often because another device changed the event first.
          if (isRefusal(error)) {
            reload();
          }
          throw error;
        },
      );

    return {
      add: (horseId, event, options) =>
        written(api.post(`/horses/${horseId}/events`, event, options)),
      edit: ({id}, changes) => written(api.patch(`/events/${id}`, changes)),
      remove: ({id}, params) => written(api.delete(`/events/${id}`, {params})),
      mark: (occurrence, changes) => written(mark(occurrence, changes)),
      undo: (occurrence, steps) => written(undo(occurrence, steps)),
      editRecord: ({recordId}, changes) =>
        written(api.patch(`/records/${recordId}`, changes)),
      removeRecord: ({recordId}) => written(api.delete(`/records/${recordId}`)),
      removePhoto: ({recordId}, {url}) =>
        written(
          deleteRecord(
            `/records/${recordId}/attachments/${url.split('/').at(-1)}`,
          ),
        ),
      shift: ({id, scheduledAt}, options) =>
        written(api.post(`/events/${id}/shift`, {scheduledAt, ...options})),
    };
  }, [queryClient]);
}
