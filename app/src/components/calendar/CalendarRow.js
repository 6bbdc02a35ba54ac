import {isSameDay} from 'date-fns/isSameDay';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Icon, Text, Touchable} from '../base';
import {useToday} from '../../hooks/calendar/useToday';
import {formatDateWith, formatDay} from '../../i18n';
import {colors, radii, sizes, spacing} from '../../theme';
import {useSurface} from '../base/surface';
import {ColorBar} from './ColorBar';

const MAX_DATE_SCALE = 1.25;
// More characters than two lines hold.
const NOTE_PREVIEW = 200;

/**
 * A dated row. `hideDate` suits a day's later rows, `color` is the bar's, and
 * `state` is done, skipped or overdue. `about` names whose it is. `trailing`
 * replaces the chevron, as does the circle that calls `onTick`.
 */
export const CalendarRow = ({
  date,
  hideDate,
  title,
  about,
  subtitle,
  note,
  color = colors.brand,
  state,
  trailing,
  onPress,
  onTick,
}) => {
  const {t} = useTranslation();
  const isToday = isSameDay(date, useToday());
  const onGrey = useSurface() === 'grey';
  const {fontScale} = useWindowDimensions();
  const dateWidth = sizes.touch * Math.min(fontScale, MAX_DATE_SCALE);
  const dateTone = isToday ? 'brand' : 'muted';
  const overdue = state === 'overdue';
  const skipped = state === 'skipped';
  const name = [title, about, formatDay(date)].filter(Boolean).join(', ');
  const preview = note && note.slice(0, NOTE_PREVIEW).replace(/\s+/g, ' ');
  const end =
    state === 'done' ? (
      <Icon icon={Check} tone="success" strokeWidth={2.75} />
    ) : (
      onPress && <Icon icon={ChevronRight} size={18} tone="muted" />
    );
  const Box = onPress ? Touchable : View;
  const target = onPress && {
    label: `${name}, ${subtitle}`,
    accessibilityHint: preview || undefined,
    onPress,
  };

  return (
    <View>
      <Box {...target} style={styles.row}>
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
            {Boolean(about) && <Text variant="captionStrong">{about}</Text>}
            <Text variant="caption" tone="muted" numberOfLines={4}>
              {subtitle}
            </Text>
            {Boolean(preview) && (
              <Text
                variant="small"
                tone="long"
                numberOfLines={2}
                style={styles.note}>
                {preview}
              </Text>
            )}
          </View>
          {onTick ? <View style={styles.roomForTick} /> : (trailing ?? end)}
        </View>
      </Box>
      {Boolean(onTick) && (
        <Touchable
          role="checkbox"
          aria-checked={false}
          label={t('calendar.actions.tick', {name})}
          onPress={onTick}
          style={styles.tick}>
          <Icon
            icon={Circle}
            size={26}
            strokeWidth={1.75}
            tone={overdue ? 'danger' : 'muted'}
          />
        </Touchable>
      )}
    </View>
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
  note: {marginTop: spacing.xs},
  roomForTick: {width: spacing.xxl},
  tick: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  struck: {textDecorationLine: 'line-through'},
});
