import {calendarKeys} from '../../../cache/calendar';
import {refresh, rewrite} from '../../../cache/records';
import {withTick} from '../../calendar/ticks';

export const tickKind = {
  async send(tick, {id, api}) {
    const horseIds = tick.events.map(({horseId}) => horseId).join();
    await (tick.undoes
      ? api.delete('/ticks', {params: {key: tick.undoes, horseIds}})
      : api.post('/ticks', tick, {idempotencyKey: id}));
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
};
