import {useNavigation} from '@react-navigation/native';
import {isSameDay} from 'date-fns/isSameDay';
import {isSameMonth} from 'date-fns/isSameMonth';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {UnreadMark} from '../activity/UnreadMark';
import {Text} from '../base';
import {formatMonth, formatTime} from '../../i18n';
import {colors, spacing} from '../../theme';
import {CalendarRow} from '../calendar/CalendarRow';
import {creditsText, nameOf} from '../../logic/credits/wording';
import {joinFacts} from '../horses/horseFacts';
import {standingOf} from './standing';

const BARS = {
  open: colors.brand,
  full: colors.amber,
  registered: colors.success,
  attended: colors.success,
};

const ROW_STATES = {cancelled: 'skipped', registered: 'done', attended: 'done'};

/** `after` is the start of the row above: a new month gets a heading, and a new day its date. */
export const ClassRow = ({lesson, after, hideTrainer}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {startAt, priceCredits} = lesson;
  const {state} = standingOf(lesson);
  const subtitle = [
    joinFacts([
      formatTime(startAt),
      hideTrainer ? lesson.location : nameOf(lesson.trainer),
    ]),
    joinFacts([
      state === 'open'
        ? t('classes.seatsLeft', {count: lesson.seatsLeft})
        : t(`classes.states.${state}`),
      priceCredits > 0 ? creditsText(priceCredits) : t('classes.free'),
    ]),
  ].join('\n');

  return (
    <>
      {!(after && isSameMonth(startAt, after)) && (
        <Text
          role="heading"
          variant="overline"
          tone="muted"
          style={styles.month}>
          {formatMonth(startAt)}
        </Text>
      )}
      <View>
        <CalendarRow
          date={startAt}
          hideDate={Boolean(after) && isSameDay(startAt, after)}
          title={lesson.title}
          subtitle={subtitle}
          color={BARS[state] ?? colors.line}
          state={ROW_STATES[state]}
          onPress={() => navigation.push('Class', {classId: lesson.id})}
        />
        <UnreadMark type="class" id={lesson.id} />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  month: {paddingTop: spacing.md, paddingBottom: spacing.sm},
});
