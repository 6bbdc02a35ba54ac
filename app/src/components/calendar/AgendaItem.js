import {isSameDay} from 'date-fns/isSameDay';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {shallow} from 'zustand/shallow';
import {Text} from '../base';
import {formatMonth} from '../../i18n';
import {spacing} from '../../theme';
import {LessonRow} from './LessonRow';
import {RideRow} from './RideRow';
import {VisitRow} from './VisitRow';

const ROWS = {class: LessonRow, ride: RideRow};

/** FlashList's props for a list of agenda items. `rows` is `useAgendaRows`'s result. */
export const agendaListProps = rows => ({
  gap: 0,
  keyExtractor: item => item.key,
  getItemType: ({entry}) =>
    entry ? (entry.occurrences ? 'visit' : entry.kind) : 'heading',
  renderItem: ({item}) =>
    item.entry ? (
      <EntryRow entry={item.entry} previous={item.previous} rows={rows} />
    ) : (
      <Heading month={item.month} />
    ),
});

// Entries are made anew whenever any source loads, mostly from the same records.
const recordsOf = ({occurrences, lesson, ride}) =>
  occurrences ?? [lesson, ride];
const isSameRow = (a, b) =>
  a.rows === b.rows &&
  a.previous === b.previous &&
  shallow(recordsOf(a.entry), recordsOf(b.entry));

const EntryRow = memo(({entry, previous, rows}) => {
  const Row = ROWS[entry.kind] ?? VisitRow;
  return (
    <View style={styles.row}>
      <Row
        entry={entry}
        rows={rows}
        date={entry.startAt}
        hideDate={Boolean(previous) && isSameDay(previous, entry.startAt)}
      />
    </View>
  );
}, isSameRow);

/** Above a month, or above the overdue rows. */
const Heading = ({month}) => {
  const {t} = useTranslation();
  return (
    <Text
      role="heading"
      variant="overline"
      tone={month ? 'muted' : 'danger'}
      style={styles.heading}>
      {month ? formatMonth(month) : t('calendar.states.overdue')}
    </Text>
  );
};

const styles = StyleSheet.create({
  row: {paddingBottom: spacing.sm},
  heading: {paddingTop: spacing.sm, paddingBottom: spacing.sm},
});
