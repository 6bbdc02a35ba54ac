import {useNavigation} from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {Button, IconButton, Spinner, useActionMenu} from '../base';
import {useLeaveOrClose} from '../../hooks/groups/useGroups';

/** Leave for a member, and for the admin a menu that edits or closes the group. */
export const GroupActions = ({group}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showMenu = useActionMenu();
  const {start, isPending} = useLeaveOrClose(group, navigation.goBack);

  if (group.role === 'member') {
    return (
      <Button
        small
        variant="white"
        title={t('groups.leave.action')}
        loading={isPending}
        onPress={start}
      />
    );
  }
  const actions = [
    {
      label: t('groups.editor.editTitle'),
      icon: Pencil,
      onPress: () => navigation.push('GroupEditor', {groupId: group.id}),
    },
    {
      label: t('groups.close.confirm'),
      icon: Trash,
      destructive: true,
      onPress: start,
    },
  ];
  return isPending ? (
    <Spinner />
  ) : (
    <IconButton
      icon={Ellipsis}
      label={t('groups.menu')}
      onPress={() => showMenu({actions})}
    />
  );
};
