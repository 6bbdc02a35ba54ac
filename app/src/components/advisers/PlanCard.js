import {useNavigation} from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge, Banner, Button, Divider, FieldFrame, Text} from '../base';
import {useSavePlan} from '../../hooks/advisers/useMessageActions';
import {formatDayAndTime} from '../../i18n';
import {spacing} from '../../theme';
import {ChatCard} from './ChatCard';

const TONES = {light: 'success', moderate: 'brand', hard: 'warning'};

export const PlanCard = ({reply, horseId}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const save = useSavePlan(reply);
  const {proposedEvents, workLimit, saved} = reply;
  const isFirstOfItsKind = event =>
    event === proposedEvents.find(({notes}) => notes === event.notes);

  return (
    <ChatCard
      icon={CalendarDays}
      overline={t('advisers.plan.overline')}
      title={t('advisers.plan.title', {count: proposedEvents.length})}>
      {workLimit.reason && (
        <Banner
          tone="brand"
          title={t(`advisers.plan.limit.${workLimit.intensity}`)}
          message={t(`advisers.plan.reason.${workLimit.reason}`)}
        />
      )}
      <View role="list">
        {proposedEvents.map(event => (
          <Session
            key={event.startAt}
            event={event}
            withNotes={isFirstOfItsKind(event)}
          />
        ))}
      </View>
      {saved ? (
        <Banner
          tone="success"
          icon={Check}
          title={t('advisers.plan.saved')}
          action={{
            title: t('advisers.plan.open'),
            onPress: () => navigation.push('HorseDetail', {horseId}),
          }}
        />
      ) : (
        <FieldFrame error={save.error}>
          <Button
            variant="black"
            title={t('advisers.plan.save')}
            loading={save.isPending}
            onPress={() => save.mutate()}
          />
        </FieldFrame>
      )}
    </ChatCard>
  );
};

const Session = ({event, withNotes}) => {
  const {t} = useTranslation();
  const {title, startAt, durationMin, intensity, notes} = event;
  return (
    <View role="listitem">
      <Divider />
      <View style={styles.session}>
        <View style={styles.heading}>
          <Text variant="row" style={styles.title}>
            {title}
          </Text>
          <Badge
            tone={TONES[intensity]}
            title={t(`advisers.plan.intensity.${intensity}`)}
          />
        </View>
        <Text variant="chip" tone="long">
          {t('advisers.plan.session', {
            when: formatDayAndTime(startAt),
            minutes: durationMin,
          })}
        </Text>
        {withNotes && (
          <Text variant="small" tone="muted">
            {notes}
          </Text>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  session: {paddingVertical: spacing.sm},
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  title: {flex: 1},
});
