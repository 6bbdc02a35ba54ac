import {useNavigation} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import UserMinus from 'lucide-react-native/icons/user-minus';
import {useTranslation} from 'react-i18next';
import {useActionMenu, useConfirm, useToast} from '../base';
import {useSession} from '../../contexts/SessionContext';
import {useReport} from '../moderation/useReport';
import {deleteRecord} from '../../hooks/feed/deleteRecord';
import {useBlock} from '../../hooks/profile/useBlock';
import {useFollow} from '../../hooks/profile/useFollow';
import {postRemoved} from '../../cache/posts';
import {useTagActions} from './useTagActions';

/** Returns the function that offers Edit and Delete on your own post, and Unfollow, Report and Block on another's. */
export function usePostMenu(post, onDeleted) {
  const {id, authorId, author, followsAuthor, hidden} = post;
  const name = author.displayName;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const isOwn = useSession().user.id === authorId;
  const showMenu = useActionMenu();
  const confirm = useConfirm();
  const toast = useToast();
  const report = useReport();
  const block = useBlock();
  const unfollow = useFollow({id: authorId, following: true});
  const tags = useTagActions(post);

  const remove = async () => {
    const confirmed = await confirm({
      title: t('feed.post.deleteTitle'),
      message: t('feed.post.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!confirmed) {
      return;
    }
    try {
      await deleteRecord(`/posts/${id}`);
    } catch (error) {
      toast.error(error);
      return;
    }
    postRemoved(queryClient, id);
    toast.show(t('feed.post.deleted'));
    onDeleted?.();
  };

  return () =>
    showMenu({
      actions: isOwn
        ? [
            !hidden && {
              label: t('feed.post.edit'),
              hint: tags.editHint(),
              icon: Pencil,
              onPress: () => navigation.push('Compose', {postId: id}),
            },
            {
              label: t('feed.post.delete'),
              icon: Trash,
              destructive: true,
              onPress: remove,
            },
          ]
        : [
            ...tags.removals(),
            followsAuthor && {
              label: t('feed.post.unfollow', {name}),
              icon: UserMinus,
              onPress: () => {
                toast.show(t('feed.post.unfollowed', {name}));
                unfollow();
              },
            },
            {
              label: t('feed.post.report'),
              icon: Flag,
              onPress: () => report({postId: id}, author),
            },
            {
              label: t('feed.post.block', {name}),
              icon: Ban,
              destructive: true,
              onPress: () => block.start(author),
            },
          ],
    });
}
