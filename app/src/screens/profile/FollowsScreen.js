import Users from 'lucide-react-native/icons/users';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Chip,
  ChipRow,
  EmptyState,
  Screen,
  ScreenHeader,
  Segments,
} from '../../components/base';
import {FollowedHorses} from '../../components/horses/FollowedHorses';
import {followCounts} from '../../components/profile/followCounts';
import {renderFollower} from '../../components/profile/FollowerRow';
import {OwnHorseFollowers} from '../../components/profile/OwnHorseFollowers';
import {PeopleList} from '../../components/profile/PeopleList';
import {useSession} from '../../contexts/SessionContext';
import {useFollowList} from '../../hooks/profile/usePeople';
import {useUser} from '../../hooks/profile/useUser';
import {formatCount} from '../../i18n';
import {spacing} from '../../theme';

export const FollowsScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {userId, list} = route.params;
  const isOwn = useSession().user.id === userId;
  const profile = useUser(userId);
  const people = useFollowList(userId, list);
  const [kind, setKind] = useState('people');
  const counts = followCounts(profile.data);

  const counted = (title, name) =>
    counts[name] > 0 ? `${title} ${formatCount(counts[name])}` : title;
  const kindTitle = name =>
    list === 'following'
      ? counted(t(`horses.follow.kinds.${name}`), name)
      : t(`profile.follows.followers.kinds.${name}`);

  return (
    <Screen surface="white">
      <ScreenHeader back title={profile.data?.displayName} />
      <Segments
        label={t('profile.follows.lists')}
        value={list}
        onChange={chosen => {
          setKind('people');
          navigation.setParams({list: chosen});
        }}
        options={['followers', 'following'].map(value => ({
          value,
          label: counted(t(`profile.counts.${value}`), value),
        }))}
        style={styles.lists}
      />
      {(isOwn || list === 'following') && (
        <ChipRow wrap style={styles.lists}>
          {['people', 'horses'].map(value => (
            <Chip
              key={value}
              title={kindTitle(value)}
              selected={kind === value}
              onPress={() => setKind(value)}
            />
          ))}
        </ChipRow>
      )}
      {list === 'followers' && kind === 'horses' && <OwnHorseFollowers />}
      {list === 'following' && kind === 'horses' && (
        <FollowedHorses
          userId={userId}
          isOwn={isOwn}
          onRefresh={profile.refetch}
        />
      )}
      {kind === 'people' && (
        <PeopleList
          key={list}
          query={people}
          {...(isOwn && list === 'followers' && {renderItem: renderFollower})}
          onRefresh={() => Promise.all([people.refetch(), profile.refetch()])}
          empty={
            <EmptyState
              icon={Users}
              title={t(`profile.follows.${list}.title`)}
              message={isOwn && t(`profile.follows.${list}.own`)}
              action={
                isOwn && {
                  title: t('profile.findPeople'),
                  onPress: () => navigation.push('Search'),
                }
              }
            />
          }
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  lists: {marginBottom: spacing.sm, marginHorizontal: spacing.gutter},
});
