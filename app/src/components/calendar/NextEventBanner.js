import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {DarkPanel, Figure, Text} from '../base';
import {useToday} from '../../hooks/calendar/useToday';
import {formatDayAndTime, formatNumber} from '../../i18n';
import {spacing} from '../../theme';
import {joinFacts} from '../horses/horseFacts';
import {countdown, dueWhen, kindName} from './wording';

// With less room than this, the countdown goes beneath.
const MIN_TEXT_WIDTH = 150;

/** The overdue or next event. Without one, an invitation to plan something. */
export const NextEventBanner = ({occurrence, onOpen, onAdd}) => {
  const {t} = useTranslation();
  const today = useToday();

  if (!occurrence) {
    return (
      <DarkPanel onPress={onAdd} style={styles.panel}>
        <Texts
          overline={t('calendar.next.title')}
          title={t('calendar.next.none')}
          detail={t('calendar.next.noneHint')}
        />
      </DarkPanel>
    );
  }
  const due = countdown(occurrence.startAt, today);
  const overdue = due.days < 0;
  const overline = joinFacts([
    t(overdue ? 'calendar.states.overdue' : 'calendar.next.title'),
    kindName(occurrence.kind),
  ]);
  const detail = formatDayAndTime(occurrence.startAt);

  return (
    <DarkPanel
      label={[overline, occurrence.title, dueWhen(due), detail].join(', ')}
      onPress={() => onOpen(occurrence)}
      style={styles.panel}>
      <Texts
        overline={overline}
        tone={overdue ? 'danger' : 'muted'}
        title={occurrence.title}
        detail={detail}
      />
      {due.days === 0 || due.days === 1 ? (
        <Text variant="section">
          {t(due.days ? 'calendar.next.tomorrow' : 'calendar.strip.today')}
        </Text>
      ) : (
        <Figure
          prefix={t(overdue ? 'calendar.next.by' : 'calendar.next.in')}
          value={formatNumber(due.count)}
          unit={t(`calendar.units.${due.unit}`, {count: due.count})}
        />
      )}
    </DarkPanel>
  );
};

const Texts = ({overline, tone = 'muted', title, detail}) => {
  const flexBasis = MIN_TEXT_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={[styles.texts, {flexBasis}]}>
      <Text variant="overline" tone={tone}>
        {overline}
      </Text>
      <Text variant="cardTitle" numberOfLines={2}>
        {title}
      </Text>
      <Text variant="small" tone="muted">
        {detail}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: {flexGrow: 1, flexShrink: 1, gap: 1},
});
