import {canTeach} from '@equestrian/rules';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner, OfflineBanner, SectionTitle} from '../base';
import {spacing} from '../../theme';
import {TrainerClasses} from '../classes/TrainerClasses';
import {PostFilter} from './PostFilter';
import {TILE_MARGIN} from './PostTile';
import {ProfileCounts} from './ProfileCounts';
import {ProfileHorses} from './ProfileHorses';
import {ProfileIdentity} from './ProfileIdentity';
import {ProfileShortcuts} from './ProfileShortcuts';

/** Everything above the grid of posts. `profile` is `useProfile`'s result. */
export const ProfileHeader = ({userId, isOwn, profile, onFilter}) => {
  const {t} = useTranslation();
  const user = profile.user.data;
  const horses = profile.horses.data ?? [];
  const hasFilter =
    Boolean(profile.filterHorse) ||
    (horses.length > 1 && user?.postCount !== 0);

  return (
    <View style={styles.header}>
      <View style={styles.person}>
        {profile.horses.data && <OfflineBanner />}
        {profile.partlyFailed && (
          <Banner
            title={t('profile.partlyFailed')}
            action={{title: t('common.retry'), onPress: profile.refresh}}
          />
        )}
        {user?.hidden && (
          <Banner
            tone="danger"
            icon={EyeOff}
            title={t('profile.hidden.title')}
            message={t('profile.hidden.message')}
          />
        )}
        <ProfileIdentity user={user} />
        <ProfileCounts userId={userId} user={user} isOwn={isOwn} />
        {isOwn && <ProfileShortcuts />}
      </View>
      <ProfileHorses
        userId={userId}
        query={profile.horses}
        expectedCount={user?.horseCount}
        isOwn={isOwn}
      />
      {user && canTeach(user) && (
        <TrainerClasses trainerId={userId} classes={profile.classes} />
      )}
      {hasFilter ? (
        <PostFilter
          horses={horses}
          selected={profile.filterHorse}
          onSelect={onFilter}
        />
      ) : (
        <SectionTitle title={t('profile.counts.posts')} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingHorizontal: TILE_MARGIN,
    paddingBottom: TILE_MARGIN,
  },
  person: {gap: 10},
});
