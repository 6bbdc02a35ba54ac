import {canCreateGroups} from '@equestrian/rules';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {UnreadMark} from '../../components/activity/UnreadMark';
import {
  Avatar,
  Card,
  EmptyState,
  FloatingButton,
  ListRow,
  PagedList,
  Screen,
  ScreenHeader,
} from '../../components/base';
import {Invitations} from '../../components/groups/Invitations';
import {groupLine} from '../../components/groups/groupLine';
import {useSession} from '../../contexts/SessionContext';
import {useGroups} from '../../hooks/groups/useGroups';
import {useInvitations} from '../../hooks/groups/useInvitations';
import {spacing} from '../../theme';

export const GroupsScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {user} = useSession();
  const groups = useGroups();
  const invitations = useInvitations();
  const canCreate = canCreateGroups(user);

  const renderGroup = ({item}) => (
    <Card flush style={styles.card}>
      <ListRow
        leading={<Avatar person={item.centre} size={44} />}
        title={item.name}
        subtitle={groupLine(item)}
        onPress={() => navigation.push('Group', {groupId: item.id})}
      />
      <UnreadMark type="group" id={item.id} style={styles.mark} />
    </Card>
  );

  return (
    <Screen>
      <ScreenHeader back title={t('groups.title')} />
      <PagedList
        query={groups}
        gap={spacing.sm}
        renderItem={renderGroup}
        header={<Invitations groups={invitations.items} />}
        onRefresh={() => Promise.all([groups.refetch(), invitations.refetch()])}
        floatingButton={canCreate}
        empty={
          <EmptyState
            icon={Users}
            title={t('groups.empty.title')}
            message={t(
              canCreate ? 'groups.empty.centre' : 'groups.empty.member',
              {handle: user.handle},
            )}
          />
        }
      />
      {canCreate && (
        <FloatingButton
          title={t('groups.editor.title')}
          onPress={() => navigation.push('GroupEditor')}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  mark: {top: spacing.sm, right: spacing.sm},
  card: {paddingVertical: spacing.xs},
});
