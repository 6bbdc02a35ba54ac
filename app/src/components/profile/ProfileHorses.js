import {isPastHorse} from '@equestrian/rules';
import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, Icon, LoadingState, SectionTitle, Skeleton, Text} from '../base';
import {HorseIcon} from '../../assets/icons';
import {useFormerHorses} from '../../hooks/handover/useFormerHorses';
import {useOpenHorse} from '../../hooks/profile/useOpenHorse';
import {colors, radii, spacing} from '../../theme';
import {useHorseTileWidth} from '../horses/HorseTile';
import {HorseStrip} from './HorseStrip';
import {OnlyHorseCard} from './OnlyHorseCard';
import {PastHorsesRow} from './PastHorsesRow';

/** A profile's horses: one has a wide card, more a strip. A visitor sees nothing of none. */
export const ProfileHorses = ({userId, query, expectedCount, isOwn}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openHorse = useOpenHorse();
  const former = useFormerHorses(userId).data?.items ?? [];

  if (!query.data) {
    return query.isFetching && expectedCount !== 0 ? <HorsesSkeleton /> : null;
  }
  const past = [...query.data.filter(isPastHorse), ...former];
  const current = query.data.filter(horse => !isPastHorse(horse));
  if (!isOwn && current.length + past.length === 0) {
    return null;
  }

  const add = isOwn ? () => navigation.push('HorseEditor') : undefined;
  const seeAll = () => navigation.push('ProfileHorses', {userId});
  const action =
    current.length > 1
      ? {
          title: t('common.seeAll'),
          label: t('profile.horses.seeAllLabel'),
          onPress: seeAll,
        }
      : isOwn &&
        query.data.length > 0 && {
          title: t('profile.horses.add'),
          icon: Plus,
          onPress: add,
        };

  return (
    <View>
      <SectionTitle
        title={t('profile.horses.title')}
        count={current.length > 1 ? current.length : 0}
        action={action}
      />
      <View style={styles.parts}>
        {query.data.length === 0 && <FirstHorseCard onPress={add} />}
        {current.length === 1 && (
          <OnlyHorseCard
            horse={current[0]}
            onPress={() => openHorse(current[0])}
          />
        )}
        {current.length > 1 && (
          <HorseStrip
            horses={current}
            onOpen={openHorse}
            onSeeAll={seeAll}
            onAdd={add}
          />
        )}
        {past.length > 0 && (
          <PastHorsesRow
            horses={past}
            onPress={() =>
              navigation.push('ProfileHorses', {userId, past: true})
            }
          />
        )}
      </View>
    </View>
  );
};

const FirstHorseCard = ({onPress}) => {
  const {t} = useTranslation();
  return (
    <Card
      dashed
      label={t('profile.horses.firstTitle')}
      onPress={onPress}
      style={styles.first}>
      <View style={styles.disc}>
        <Icon icon={HorseIcon} size={28} tone="brand" />
      </View>
      <View style={styles.firstTexts}>
        <Text variant="cardTitle" tone="brand">
          {t('profile.horses.firstTitle')}
        </Text>
        <Text variant="small" tone="muted">
          {t('profile.horses.firstMessage')}
        </Text>
      </View>
    </Card>
  );
};

const HorsesSkeleton = () => {
  const width = useHorseTileWidth();
  return (
    <LoadingState style={styles.waiting}>
      <Skeleton width={96} height={20} />
      <View style={styles.waitingTiles}>
        {[1, 2, 3].map(key => (
          <Skeleton
            key={key}
            width={width}
            height={width * 1.32}
            radius={radii.card}
          />
        ))}
      </View>
    </LoadingState>
  );
};

const styles = StyleSheet.create({
  parts: {gap: spacing.sm},
  first: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  firstTexts: {flex: 1, gap: 2},
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 56,
    borderRadius: radii.pill,
    backgroundColor: colors.brandDisc,
  },
  waiting: {
    paddingTop: spacing.md,
    marginRight: -spacing.gutter,
    overflow: 'hidden',
  },
  waitingTiles: {flexDirection: 'row', gap: spacing.sm},
});
