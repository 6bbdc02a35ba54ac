import {isSameDay} from 'date-fns/isSameDay';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../base';
import {occurrenceKey} from '../../logic/calendar/agenda';
import {companionsText} from '../../hooks/calendar/names';
import {useCompanions} from '../../hooks/calendar/useCompanions';
import {useToday} from '../../hooks/calendar/useToday';
import {formatMonth, formatTime} from '../../i18n';
import {spacing} from '../../theme';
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

/** FlashList's props for a list of agenda items. */
export const agendaListProps = {
  gap: 0,
  keyExtractor: item => item.key,
  getItemType: item => (item.occurrence ? 'row' : 'heading'),
};

/** An occurrence's row, or the heading above a month or the overdue rows. */
export const AgendaItem = ({item, overdue, onOpen}) => {
  const {t} = useTranslation();

  return item.occurrence ? (
    <View style={styles.row}>
      <OccurrenceRow
        occurrence={item.occurrence}
        previous={item.previous}
        isOverdue={overdue.some(each => occurrenceKey(each) === item.key)}
        onPress={() => onOpen(item.occurrence)}
      />
    </View>
  ) : (
    <Text
      role="heading"
      variant="overline"
      tone={item.month ? 'muted' : 'danger'}
      style={styles.heading}>
      {item.month ? formatMonth(item.month) : t('calendar.states.overdue')}
    </Text>
  );
};

const OccurrenceRow = ({occurrence, previous, isOverdue, onPress}) => {
  const {t} = useTranslation();
  const today = useToday();
  const companions = useCompanions(occurrence).onTheDay;
  const {kind, startAt, done, skipped, repeatWeeks} = occurrence;
  const state = done ? 'done' : skipped ? 'skipped' : isOverdue && 'overdue';
  const isTraining = kind === 'training';

  const remarks = () => {
    if (isOverdue) {
      return [dueWhen(countdown(startAt, today))];
    }
    if (state) {
      return [t(`calendar.states.${state}`)];
    }
    if (!isTraining && Date.parse(startAt) < today) {
      return [t('calendar.states.missed')];
    }
    return [
      startAt === occurrence.scheduledAt
        ? repeatWeeks && repeatText(repeatWeeks)
        : t('calendar.states.moved'),
      companions.length > 0 &&
        t('calendar.with', {names: companionsText(companions)}),
      occurrence.createdBy === 'coachAi' && t('calendar.fromCoach'),
    ];
  };

  return (
    <CalendarRow
      date={startAt}
      hideDate={Boolean(previous) && isSameDay(previous, startAt)}
      title={occurrence.title}
      subtitle={joinFacts([
        kindName(kind),
        formatTime(startAt),
        isTraining && durationText(occurrence.durationMin),
        ...remarks(),
      ])}
      color={KIND_COLORS[kind]}
      state={state}
      onPress={onPress}
    />
  );
};

const styles = StyleSheet.create({
  row: {paddingBottom: spacing.sm},
  heading: {paddingTop: spacing.sm, paddingBottom: spacing.sm},
});
