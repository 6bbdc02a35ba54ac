import {isRefundable, refundDeadline} from '@equestrian/rules';
import {useNavigation} from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import User from 'lucide-react-native/icons/user';
import Wallet from 'lucide-react-native/icons/wallet';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Badge,
  Banner,
  Card,
  DarkPanel,
  Figure,
  ListRow,
  OfflineBanner,
  Text,
} from '../base';
import {
  formatDay,
  formatDayAndTime,
  formatHours,
  formatNumber,
} from '../../i18n';
import {spacing} from '../../theme';
import {creditsText, creditsUnit, nameOf} from '../../logic/credits/wording';
import {personLine} from '../profile/personLine';
import {isAhead, standingOf} from './standing';

export const ClassSummary = ({lesson, isOwn}) => {
  const {t} = useTranslation();
  const {state, tone} = standingOf(lesson);
  const {priceCredits} = lesson;
  const capacity = formatNumber(lesson.capacity);
  const seats = isAhead(lesson)
    ? {
        label: t('classes.detail.seatsLeft'),
        value: formatNumber(lesson.seatsLeft),
        unit: t('classes.detail.ofCapacity', {capacity}),
      }
    : {label: t('classes.editor.seats'), value: capacity};

  return (
    <View style={styles.summary}>
      <OfflineBanner />
      <DarkPanel style={styles.panel}>
        {state !== 'open' && (
          <Badge
            title={t(`classes.states.${state}`)}
            tone={tone}
            style={styles.badge}
          />
        )}
        <Text role="heading" variant="name">
          {lesson.title}
        </Text>
        <View style={styles.figures}>
          <Figure {...seats} style={styles.figure} />
          <Figure
            label={t('classes.detail.price')}
            value={
              priceCredits > 0 ? formatNumber(priceCredits) : t('classes.free')
            }
            unit={priceCredits > 0 && creditsUnit(priceCredits)}
            style={styles.figure}
          />
        </View>
      </DarkPanel>
      <Ending lesson={lesson} isOwn={isOwn} />
      {lesson.registration?.refundUntil && <Changed lesson={lesson} />}
      <Facts lesson={lesson} isOwn={isOwn} />
      {Boolean(lesson.description) && (
        <Card>
          <Text tone="long">{lesson.description}</Text>
        </Card>
      )}
    </View>
  );
};

const Changed = ({lesson}) => {
  const {t} = useTranslation();
  return (
    <Banner
      title={t('classes.detail.changed')}
      message={
        lesson.registration.creditsPaid > 0 &&
        t('classes.detail.changedRefund', {
          deadline: formatDayAndTime(refundDeadline(lesson)),
        })
      }
    />
  );
};

const Ending = ({lesson: {status, creditsReturned}, isOwn}) => {
  const {t} = useTranslation();
  if (status === 'past') {
    return <Banner tone="muted" message={t('classes.detail.past')} />;
  }
  return (
    status === 'cancelled' && (
      <Banner
        tone="danger"
        title={t(
          isOwn ? 'classes.detail.cancelledOwn' : 'classes.detail.cancelled',
        )}
        message={
          creditsReturned > 0 &&
          t('classes.detail.refunded', {count: creditsReturned})
        }
      />
    )
  );
};

const Facts = ({lesson, isOwn}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {startAt, trainer, trainerId} = lesson;
  const refundRule = isRefundable(lesson)
    ? t('classes.detail.refundRule', {
        deadline: formatDayAndTime(refundDeadline(lesson)),
      })
    : t('classes.detail.noRefund');

  return (
    <Card flush>
      <ListRow
        icon={Clock}
        title={formatDay(startAt)}
        subtitle={formatHours(lesson)}
      />
      {lesson.location !== '' && (
        <ListRow divided icon={MapPin} title={lesson.location} />
      )}
      {!isOwn && trainer.displayName === '' && (
        <ListRow divided icon={User} title={nameOf(trainer)} />
      )}
      {!isOwn && trainer.displayName !== '' && (
        <ListRow
          divided
          icon={User}
          title={trainer.displayName}
          subtitle={personLine(trainer)}
          onPress={() => navigation.push('Profile', {userId: trainerId})}
        />
      )}
      {!isOwn && lesson.priceCredits > 0 && (
        <ListRow
          divided
          icon={Wallet}
          title={t('classes.detail.balance', {
            credits: creditsText(lesson.balance),
          })}
          subtitle={
            isAhead(lesson) && !lesson.registration?.refundUntil && refundRule
          }
          onPress={() => navigation.push('Wallet', {trainerId})}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  summary: {gap: spacing.md},
  panel: {gap: spacing.md},
  badge: {alignSelf: 'flex-start'},
  figures: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  figure: {flexGrow: 1},
});
