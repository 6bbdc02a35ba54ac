import {isSameDay} from 'date-fns/isSameDay';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Icon, Text, Touchable} from '../base';
import {useToday} from '../../hooks/calendar/useToday';
import {formatDateWith, formatDay} from '../../i18n';
import {colors, radii, sizes, spacing} from '../../theme';
import {useSurface} from '../base/surface';
import {ColorBar} from './ColorBar';

const MAX_DATE_SCALE = 1.25;

/**
 * A dated row. `hideDate` suits a day's later rows, `color` is the bar's, and
 * `state` is done, skipped or overdue. `trailing` replaces the chevron.
 */
export const CalendarRow = ({
  date,
  hideDate,
  title,
  subtitle,
  color = colors.brand,
  state,
  trailing,
  onPress,
}) => {
  const isToday = isSameDay(date, useToday());
  const onGrey = useSurface() === 'grey';
  const {fontScale} = useWindowDimensions();
  const dateWidth = sizes.touch * Math.min(fontScale, MAX_DATE_SCALE);
  const dateTone = isToday ? 'brand' : 'muted';
  const overdue = state === 'overdue';
  const skipped = state === 'skipped';

  return (
    <Touchable
      label={[title, formatDay(date), subtitle].join(', ')}
      onPress={onPress}
      style={styles.row}>
      <View style={[styles.date, {width: dateWidth}]}>
        {!hideDate && (
          <>
            <Text variant="name" tone={dateTone} style={styles.day}>
              {formatDateWith(date, {day: 'numeric'})}
            </Text>
            <Text
              variant="overline"
              tone={dateTone}
              maxFontSizeMultiplier={MAX_DATE_SCALE}>
              {formatDateWith(date, {weekday: 'short'})}
            </Text>
          </>
        )}
      </View>
      <View
        style={[
          styles.box,
          onGrey && styles.onGrey,
          isToday && styles.today,
          overdue && styles.overdue,
        ]}>
        <ColorBar
          color={overdue ? colors.danger : skipped ? colors.line : color}
        />
        <View style={styles.texts}>
          <Text
            variant="row"
            tone={overdue ? 'danger' : skipped ? 'muted' : 'main'}
            numberOfLines={3}
            style={skipped && styles.struck}>
            {title}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={4}>
            {subtitle}
          </Text>
        </View>
        {trailing ??
          (state === 'done' ? (
            <Icon icon={Check} tone="success" strokeWidth={2.75} />
          ) : (
            <Icon icon={ChevronRight} size={18} tone="muted" />
          ))}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md},
  date: {alignItems: 'center', paddingTop: 5},
  day: {lineHeight: 30},
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
    paddingLeft: 13,
    paddingRight: 10,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.transparent,
    backgroundColor: colors.page,
  },
  onGrey: {borderColor: colors.hairline, backgroundColor: colors.card},
  today: {borderColor: colors.outline, backgroundColor: colors.card},
  overdue: {backgroundColor: colors.dangerTint},
  texts: {flex: 1},
  struck: {textDecorationLine: 'line-through'},
});
