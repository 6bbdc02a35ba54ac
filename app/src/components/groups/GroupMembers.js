import {useNavigation} from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {useTranslation} from 'react-i18next';
import {Badge, Button, FloatingButton} from '../base';
import {useMembers, useRemoveMember} from '../../hooks/groups/useGroups';
import {PeopleList} from '../profile/PeopleList';
import {PersonRow} from '../profile/PersonRow';

export const GroupMembers = ({group, header, onRefresh}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const members = useMembers(group.id);
  const isAdmin = group.role === 'admin';

  const renderMember = ({item}) => (
    <PersonRow
      person={item}
      action={
        item.role === 'admin' ? (
          <Badge tone="brand" title={t('groups.admin')} />
        ) : (
          isAdmin && <RemoveButton key={item.id} member={item} />
        )
      }
    />
  );

  return (
    <>
      <PeopleList
        query={members}
        renderItem={renderMember}
        header={header}
        floatingButton={isAdmin}
        onRefresh={() => Promise.all([onRefresh(), members.refetch()])}
      />
      {isAdmin && (
        <FloatingButton
          icon={UserPlus}
          title={t('groups.invite.title')}
          onPress={() => navigation.push('GroupInvite', {groupId: group.id})}
        />
      )}
    </>
  );
};

const RemoveButton = ({member}) => {
  const {t} = useTranslation();
  const {start, isPending} = useRemoveMember(member);
  return (
    <Button
      small
      variant="plain"
      tone="danger"
      title={t('common.remove')}
      label={t('groups.remove.label', {name: member.displayName})}
      loading={isPending}
      onPress={start}
    />
  );
};
