import {isSameDay} from 'date-fns/isSameDay';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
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
  renderItem: ({item}) => <AgendaItem item={item} rows={rows} />,
});

/** An entry's row, or the heading above a month or the overdue rows. */
const AgendaItem = ({item: {entry, previous, month}, rows}) => {
  const {t} = useTranslation();
  const Row = ROWS[entry?.kind] ?? VisitRow;

  return entry ? (
    <View style={styles.row}>
      <Row
        entry={entry}
        rows={rows}
        date={entry.startAt}
        hideDate={Boolean(previous) && isSameDay(previous, entry.startAt)}
      />
    </View>
  ) : (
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
