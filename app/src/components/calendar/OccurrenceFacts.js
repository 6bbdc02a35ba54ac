import {offsetFrom} from '@equestrian/rules';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import Repeat from 'lucide-react-native/icons/repeat';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, Text} from '../base';
import {companionsText} from '../../hooks/calendar/names';
import {useOtherMaker, useSignedNotes} from '../../hooks/sharers/useKeeper';
import {formatDay, formatHours, formatDayAndTime, formatTime} from '../../i18n';
import {isWaiting} from '../../logic/calendar/ticks';
import {colors, radii, spacing} from '../../theme';
import {joinFacts} from '../horses/horseFacts';
import {repeatText} from './wording';

/** The time on the clocks of the series' own zone, when the phone's differ. */
function timeAtHome(calendar, {startAt, timeZone, repeatWeeks}) {
  const ms = Date.parse(startAt);
  // A deleted series takes its zone along before the sheet has gone.
  const clockChanges = repeatWeeks && calendar.zones[timeZone];
  const time =
    clockChanges && formatTime(ms + offsetFrom(clockChanges, ms), 'UTC');
  return time !== formatTime(ms) && time;
}

export const OccurrenceFacts = ({calendar, occurrence, companions}) => {
  const {t} = useTranslation();
  const {startAt, scheduledAt, repeatWeeks} = occurrence;
  const notes = useSignedNotes()(calendar, occurrence);
  const homeTime = timeAtHome(calendar, occurrence);

  const otherMaker = useOtherMaker();
  const recorder = otherMaker(calendar, occurrence.madeById);
  const adder = !occurrence.done && otherMaker(calendar, occurrence.addedById);

  const facts = [
    [Clock, joinFacts([formatDay(startAt), formatHours(occurrence)])],
    occurrence.done && [
      CircleCheck,
      t(`calendar.states.${isWaiting(occurrence) ? 'waiting' : 'done'}`),
      'success',
    ],
    occurrence.recordId && [
      UserRound,
      recorder
        ? t('sharers.recordedBy', {name: recorder})
        : t('sharers.recordedByYou'),
    ],
    adder && [UserRound, t('sharers.addedBy', {name: adder})],
    occurrence.skipped && [CircleSlash, t('calendar.states.skipped')],
    homeTime && [
      Globe,
      t('calendar.sheet.zone', {
        time: homeTime,
        place: occurrence.timeZone.split('/').at(-1).replaceAll('_', ' '),
      }),
    ],
    startAt !== scheduledAt && [
      CalendarClock,
      t('calendar.sheet.planned', {when: formatDayAndTime(scheduledAt)}),
    ],
    repeatWeeks && [Repeat, repeatText(repeatWeeks)],
    companions.length > 0 && [
      Users,
      t('calendar.with', {names: companionsText(companions)}),
    ],
    occurrence.createdBy === 'coachAi' && [Sparkles, t('calendar.fromCoach')],
  ];

  return (
    <View style={styles.facts}>
      {facts.filter(Boolean).map(([icon, text, tone], index) => (
        <View key={text} style={styles.fact}>
          <Icon icon={icon} size={18} tone={tone ?? 'muted'} />
          <Text
            variant={index === 0 || tone ? 'bodyStrong' : 'body'}
            tone={tone}
            style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
      {Boolean(notes) && (
        <Text selectable tone="long" style={styles.notes}>
          {notes}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  facts: {gap: spacing.md},
  fact: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
  notes: {
    padding: spacing.md,
    borderRadius: radii.photo,
    backgroundColor: colors.page,
  },
});
