import {formatDay, formatTime, i18n} from '../../i18n';
import {namesText} from '../calendar/names';

const DIARY = [
  'HorsesTab',
  {screen: 'Horses', params: {view: 'diary'}, pop: true},
];

function aboutClass({lesson}, userId) {
  return {
    title: lesson.title,
    body: i18n.t('reminders.says.class', {
      time: formatTime(lesson.startAt),
      context: lesson.trainerId === userId ? 'own' : undefined,
    }),
    opens: ['Class', {classId: lesson.id}],
  };
}

function aboutVisit(kind, {startAt, occurrences}, names) {
  const [{id, horseId, scheduledAt, title}] = occurrences;
  return {
    title: i18n.t('reminders.titled', {
      title,
      horses: namesText(occurrences.map(each => names.get(each.horseId))),
    }),
    // A time, never "in an hour": Android may deliver it late.
    body: i18n.t(`reminders.says.${kind}`, {
      day: formatDay(startAt),
      time: formatTime(startAt),
    }),
    opens: ['HorseDetail', {horseId, opened: {id, scheduledAt}}],
  };
}

/** The schedule as notices: `{id, at, title, body}`, and the screen that a tap `opens`. */
export function wordReminders(schedule, {horses, userId}) {
  const names = new Map(horses.map(({id, name}) => [id, name]));
  return schedule.map(({kind, at, entries}) => {
    const [entry] = entries;
    const id = [at, kind, entry?.key].join(' ');
    if (entries.length !== 1) {
      const count = entries.length;
      const title = i18n.t(`reminders.many.${kind}`, {count});
      const body = i18n.t('reminders.many.hint', {context: kind});
      return {id, at, title, body, opens: DIARY};
    }
    return {
      id,
      at,
      ...(entry.lesson
        ? aboutClass(entry, userId)
        : aboutVisit(kind, entry, names)),
    };
  });
}
