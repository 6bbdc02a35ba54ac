import {addDays} from 'date-fns/addDays';
import {addMonths} from 'date-fns/addMonths';
import {getWeeksInMonth} from 'date-fns/getWeeksInMonth';
import {isSameMonth} from 'date-fns/isSameMonth';
import {startOfDay} from 'date-fns/startOfDay';
import {startOfMonth} from 'date-fns/startOfMonth';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Button, Icon, IconButton, Text, Touchable} from '../base';
import {entriesIn} from '../../logic/calendar/agenda';
import {weekOf} from '../../hooks/calendar/useAgenda';
import {useToday} from '../../hooks/calendar/useToday';
import {formatDateWith, formatDay, formatMonth} from '../../i18n';
import {colors, radii, spacing} from '../../theme';
import {KIND_COLORS} from './kinds';

// Seven columns leave no room for more.
const MAX_SCALE = 1.3;
// Below this, a long month would push the arrows onto a line of their own.
const FULL_MONTH_WIDTH = 370;

function byDay(entries) {
  const days = {};
  for (const {startAt, kind, occurrences, lesson} of entries) {
    if (!occurrences?.[0].skipped && lesson?.status !== 'cancelled') {
      (days[+startOfDay(startAt)] ??= []).push(kind);
    }
  }
  return days;
}

/** The month's name over the chosen week, which unfolds into the whole month. */
export const WeekStrip = ({sources, day, onShowWeek, onShowDay}) => {
  const {t} = useTranslation();
  const [isMonth, setIsMonth] = useState(false);
  const {width, fontScale} = useWindowDimensions();
  const month = width / fontScale < FULL_MONTH_WIDTH ? 'short' : 'long';
  const first = +weekOf(isMonth ? startOfMonth(day) : day);
  const weekCount = isMonth ? getWeeksInMonth(day, {weekStartsOn: 1}) : 1;
  const weeks = Array.from({length: weekCount}, (_, week) =>
    Array.from({length: 7}, (__, index) => +addDays(first, week * 7 + index)),
  );
  const kinds = useMemo(
    () => byDay(entriesIn(sources, first, addDays(first, weekCount * 7))),
    [sources, first, weekCount],
  );

  const step = by =>
    isMonth
      ? onShowDay(addMonths(startOfMonth(day), by))
      : onShowWeek(addDays(day, by * 7));
  const unit = isMonth ? 'Month' : 'Week';

  return (
    <View>
      <View style={styles.heading}>
        <Touchable
          label={formatMonth(day)}
          accessibilityHint={t('calendar.strip.unfold')}
          aria-expanded={isMonth}
          onPress={() => setIsMonth(!isMonth)}
          style={styles.month}>
          <Text variant="heading" style={styles.monthName}>
            {formatDateWith(day, {month, year: 'numeric'})}
          </Text>
          <Icon
            icon={isMonth ? ChevronUp : ChevronDown}
            size={16}
            strokeWidth={3}
            tone="muted"
          />
        </Touchable>
        <View style={styles.controls}>
          <Button
            small
            variant="plain"
            title={t('calendar.strip.today')}
            onPress={() => onShowWeek()}
          />
          <IconButton
            variant="plain"
            icon={ChevronLeft}
            label={t(`calendar.strip.previous${unit}`)}
            onPress={() => step(-1)}
          />
          <IconButton
            variant="plain"
            icon={ChevronRight}
            label={t(`calendar.strip.next${unit}`)}
            onPress={() => step(1)}
          />
        </View>
      </View>
      <View aria-hidden style={styles.week}>
        {weeks[0].map(date => (
          <Text
            key={date}
            centred
            variant="captionStrong"
            tone="muted"
            maxFontSizeMultiplier={MAX_SCALE}
            style={styles.column}>
            {formatDateWith(date, {weekday: 'narrow'})}
          </Text>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week[0]} style={styles.week}>
          {week.map(date => (
            <Day
              key={date}
              date={date}
              kinds={kinds[date]}
              selected={date === day}
              faint={isMonth && !isSameMonth(date, day)}
              onPress={() => onShowDay(date)}
            />
          ))}
        </View>
      ))}
    </View>
  );
};

const Day = ({date, kinds = [], selected, faint, onPress}) => {
  const {t} = useTranslation();
  const isToday = date === useToday();
  const idleTone = isToday ? 'brand' : faint ? 'muted' : 'main';

  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      label={t('calendar.strip.day', {
        day: formatDay(date),
        count: kinds.length,
      })}
      onPress={onPress}
      style={[styles.column, styles.day]}>
      <View
        style={[
          styles.disc,
          isToday && styles.today,
          selected && styles.selected,
        ]}>
        <Text
          variant={faint ? 'body' : 'bodyStrong'}
          tone={selected ? 'inverse' : idleTone}
          maxFontSizeMultiplier={MAX_SCALE}>
          {formatDateWith(date, {day: 'numeric'})}
        </Text>
      </View>
      <View style={styles.dots}>
        {[...new Set(kinds)].map(kind => (
          <View
            key={kind}
            style={[styles.dot, {backgroundColor: KIND_COLORS[kind]}]}
          />
        ))}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center'},
  month: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
  },
  monthName: {flexShrink: 1},
  controls: {
    alignItems: 'center',
    flexDirection: 'row',
    marginLeft: 'auto',
    marginRight: -spacing.md,
  },
  week: {flexDirection: 'row', marginHorizontal: -spacing.xs},
  column: {flex: 1},
  day: {alignItems: 'center', gap: 3, paddingTop: 3},
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 34,
    height: 34,
    borderRadius: radii.pill,
  },
  today: {backgroundColor: colors.brandTint},
  selected: {backgroundColor: colors.black},
  dots: {flexDirection: 'row', gap: 3, height: 5},
  dot: {width: 5, borderRadius: radii.pill},
});
