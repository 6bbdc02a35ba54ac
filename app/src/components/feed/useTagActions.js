import {useQueryClient} from '@tanstack/react-query';
import Unlink from 'lucide-react-native/icons/unlink';
import {useTranslation} from 'react-i18next';
import {useConfirm, useToast} from '../base';
import {horseKeys} from '../../cache/horses';
import {postEdited} from '../../cache/posts';
import {useSession} from '../../contexts/SessionContext';
import {deleteRecord} from '../../hooks/feed/deleteRecord';

/** What a post's menu says of tagged horses that have changed hands since. Call each as the menu opens. */
export function useTagActions(post) {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const {user} = useSession();
  const confirm = useConfirm();
  const toast = useToast();

  const remove = async ({id, name}) => {
    const confirmed = await confirm({
      title: t('handover.tags.removeTitle', {name}),
      message: t('handover.tags.removeMessage'),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (confirmed) {
      await deleteRecord(`/horses/${id}/posts/${post.id}`);
      const horses = post.horses.filter(tag => tag.id !== id);
      postEdited(queryClient, {
        ...post,
        horses,
        horseIds: horses.map(tag => tag.id),
      });
    }
  };

  const ownHorses = () => queryClient.getQueryData(horseKeys.ofUser(user.id));
  const isOwn = tag => ownHorses()?.some(({id}) => id === tag.id);

  return {
    editHint() {
      const former = ownHorses() && post.horses.find(tag => !isOwn(tag));
      return former && t('handover.tags.editHint', {name: former.name});
    },
    removals: () =>
      post.horses.filter(isOwn).map(tag => ({
        label: t('handover.tags.remove', {name: tag.name}),
        icon: Unlink,
        onPress: () => remove(tag).catch(toast.error),
      })),
  };
}
