import {isOpen} from '@equestrian/rules';
import {useTranslation} from 'react-i18next';
import {companionsText, namesText} from '../../hooks/calendar/names';
import {useToday} from '../../hooks/calendar/useToday';
import {formatTime} from '../../i18n';
import {isWaiting} from '../../logic/calendar/ticks';
import {joinFacts} from '../horses/horseFacts';
import {CalendarRow} from './CalendarRow';
import {KIND_COLORS} from './kinds';
import {
  countdown,
  dueWhen,
  durationText,
  kindName,
  repeatText,
} from './wording';

/** A training, vet or farrier entry. Its tick is for the horses that the list shows. */
export const VisitRow = ({entry: {occurrences}, rows, ...dated}) => {
  const {t} = useTranslation();
  const today = useToday();
  const [occurrence] = occurrences;
  const {kind, startAt, done, skipped, repeatWeeks, attachments} = occurrence;
  const isOverdue = rows.isOverdue(occurrence);
  const state = done ? 'done' : skipped ? 'skipped' : isOverdue && 'overdue';
  const isTraining = kind === 'training';

  const remarks = () => {
    if (isOverdue) {
      return [dueWhen(countdown(startAt, today))];
    }
    const recorder = rows.otherRecorder(occurrence);
    if (recorder) {
      return [t('sharers.recordedBy', {name: recorder})];
    }
    if (state) {
      return [
        t(`calendar.states.${isWaiting(occurrence) ? 'waiting' : state}`),
        done &&
          attachments &&
          t('records.photos.count', {count: attachments.length}),
      ];
    }
    if (!isTraining && Date.parse(startAt) < today) {
      return [t('calendar.states.missed')];
    }
    const others =
      occurrences.length > 1 ? [] : rows.companionsOf(occurrence).onTheDay;
    return [
      startAt === occurrence.scheduledAt
        ? repeatWeeks && repeatText(repeatWeeks)
        : t('calendar.states.moved'),
      others.length > 0 && t('calendar.with', {names: companionsText(others)}),
      occurrence.createdBy === 'coachAi' && t('calendar.fromCoach'),
    ];
  };

  return (
    <CalendarRow
      {...dated}
      title={occurrence.title}
      about={
        rows.nameHorses &&
        namesText(rows.namesOf(occurrences.map(({horseId}) => horseId)))
      }
      subtitle={joinFacts([
        kindName(kind),
        formatTime(startAt),
        isTraining && durationText(occurrence.durationMin),
        ...remarks(),
      ])}
      note={(rows.showNotes || done) && rows.notesOf(occurrence)}
      color={KIND_COLORS[kind]}
      state={state}
      onPress={() => rows.onOpen(occurrence)}
      onTick={isOpen(occurrence) && (() => rows.onTick(occurrences))}
    />
  );
};
