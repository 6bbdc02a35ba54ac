import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../base';
import {useToday} from '../../hooks/calendar/useToday';
import {formatDay} from '../../i18n';
import {colors, radii, spacing} from '../../theme';
import {joinFacts} from '../horses/horseFacts';
import {ColorBar} from './ColorBar';
import {KIND_COLORS} from './kinds';
import {countdown, dueWhen, kindName} from './wording';

// A longer title would push the due date out of the headline.
const HEADLINE_TITLE_LENGTH = 20;

/** "Farrier in 3 days", or red when overdue. Without an `item`, nothing. */
export const CareRow = memo(({item, style}) => {
  const {t} = useTranslation();
  const today = useToday();

  if (!item) {
    return null;
  }
  const due = countdown(item.startAt, today);
  const overdue = due.days < 0;
  const day = formatDay(item.startAt);
  const [what, detail] =
    item.kind === 'farrier' || item.title.length > HEADLINE_TITLE_LENGTH
      ? [kindName(item.kind), item.title]
      : [item.title, kindName(item.kind)];

  return (
    <View style={[styles.row, overdue && styles.overdue, style]}>
      <ColorBar color={overdue ? colors.danger : KIND_COLORS[item.kind]} />
      <View style={styles.texts}>
        <Text variant="row" tone={overdue ? 'danger' : 'main'}>
          {t('calendar.due.headline', {what, when: dueWhen(due)})}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={2}>
          {joinFacts([
            detail !== what && detail,
            overdue ? t('calendar.due.wasDue', {day}) : day,
          ])}
        </Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: 10,
    paddingVertical: 6,
    paddingLeft: 10,
    paddingRight: spacing.sm,
    borderRadius: radii.row,
    backgroundColor: colors.page,
  },
  overdue: {backgroundColor: colors.dangerTint},
  texts: {flex: 1},
});
