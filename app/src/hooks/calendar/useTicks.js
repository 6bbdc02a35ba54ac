import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import {occurrenceKey} from '@equestrian/rules';
import {haptics, useToast} from '../../components/base';
import {useSession} from '../../contexts/SessionContext';
import {useOutbox} from '../useOutbox';
import {namesText} from './names';
import {useHorseNames} from './useCompanions';

const tickOf = (occurrences, {doneAt = occurrences[0].startAt, note}) => {
  const [{scheduledAt, kind, title, durationMin}] = occurrences;
  return {
    events: occurrences.map(({id, horseId}) => ({horseId, eventId: id})),
    scheduledAt,
    doneAt: [doneAt, new Date().toISOString()].sort()[0],
    kind,
    title,
    durationMin,
    note,
  };
};

/** Marks visits done through the outbox, so it needs no signal. */
export function useTicks() {
  const {t} = useTranslation();
  const toast = useToast();
  const namesOf = useHorseNames();
  const {storage} = useSession();
  const outbox = useOutbox('tick');
  const storing = useRef(new Set());

  // It may be on its way already, so the server is told as well.
  async function takeBack({id, payload: {note, photos, ...visit}}) {
    await outbox.add({...visit, undoes: id});
    await outbox.discard(id);
  }

  /** Ticks one visit's occurrences, on the planned day unless `doneAt` says otherwise. `files` are picked photos. */
  async function tick(occurrences, {files = [], ...details} = {}) {
    const id = uuid();
    const photos = [];
    for (const picked of files) {
      const {width, height} = picked;
      photos.push({file: await storage.files.keep(picked, id), width, height});
    }
    const payload = {
      ...tickOf(occurrences, details),
      ...(photos.length > 0 && {photos}),
    };
    await outbox.add(payload, id);
    haptics.success();
    return {id, payload};
  }

  function announce(item) {
    const others = item.payload.events.slice(1).map(({horseId}) => horseId);
    const names = namesText(namesOf(others));
    const message = t('calendar.toast.done');
    toast.show(names ? t('calendar.toast.also', {message, names}) : message, {
      title: t('calendar.actions.undo'),
      onPress: () => takeBack(item).catch(toast.error),
    });
  }

  return {
    tick,
    announce,
    takeBack,
    sendNow: ({id}) => outbox.retry(id),
    queuedFor: ({id, scheduledAt}) =>
      outbox.items.filter(
        ({payload}) =>
          !payload.undoes &&
          payload.scheduledAt === scheduledAt &&
          payload.events.some(({eventId}) => eventId === id),
      ),
    /** A row's one tap. A second, before the row has changed, does nothing. */
    async tickRow(occurrences, doneAt) {
      const key = occurrenceKey(occurrences[0]);
      if (!storing.current.has(key)) {
        storing.current.add(key);
        await tick(occurrences, {doneAt}).then(announce, toast.error);
        storing.current.delete(key);
      }
    },
  };
}
