import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  EmptyState,
  Screen,
  ScreenHeader,
  Segments,
} from '../../components/base';
import {PeopleList} from '../../components/profile/PeopleList';
import {useSession} from '../../contexts/SessionContext';
import {useFollowList} from '../../hooks/profile/usePeople';
import {useUser} from '../../hooks/profile/useUser';
import {formatCount} from '../../i18n';
import {spacing} from '../../theme';

const COUNTS = {followers: 'followerCount', following: 'followingCount'};

export const FollowsScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {userId, list} = route.params;
  const isOwn = useSession().user.id === userId;
  const profile = useUser(userId);
  const people = useFollowList(userId, list);
  const user = profile.data;

  return (
    <Screen surface="white">
      <ScreenHeader back title={user?.displayName} />
      <Segments
        label={t('profile.follows.lists')}
        value={list}
        onChange={chosen => navigation.setParams({list: chosen})}
        options={Object.entries(COUNTS).map(([value, count]) => ({
          value,
          label: [
            t(`profile.counts.${value}`),
            user?.[count] > 0 && formatCount(user[count]),
          ]
            .filter(Boolean)
            .join(' '),
        }))}
        style={styles.lists}
      />
      <PeopleList
        key={list}
        query={people}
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
    </Screen>
  );
};

const styles = StyleSheet.create({
  lists: {marginBottom: spacing.sm, marginHorizontal: spacing.gutter},
});
