import {calendarKeys} from '../../../cache/calendar';
import {refresh, rewrite} from '../../../cache/records';
import {withTick} from '../../calendar/ticks';
import {sendWithPhotos} from '../../photos/sendWithPhotos';

function sendTick(tick, context) {
  const write = ({photos, ...visit}) =>
    context.api.post(
      '/ticks',
      {...visit, attachmentUrls: photos.map(({url}) => url)},
      {idempotencyKey: context.id},
    );
  return sendWithPhotos(
    {photos: [], ...tick},
    {write, purpose: 'record'},
    context,
  );
}

export const tickKind = {
  async send(tick, context) {
    const horseIds = tick.events.map(({horseId}) => horseId).join();
    await (tick.undoes
      ? context.api.delete('/ticks', {params: {key: tick.undoes, horseIds}})
      : sendTick(tick, context));
    return tick;
  },
  // The visit stays ticked even if the signal goes before the calendar reloads.
  onSent(tick, {queryClient}) {
    for (const {horseId} of tick.events) {
      rewrite(queryClient, calendarKeys.horse(horseId), calendar =>
        withTick(calendar, tick),
      );
    }
    refresh(queryClient, calendarKeys.all);
  },
  cleanUp: ({photos}, {id, storage}) => photos && storage.files.remove(id),
};
