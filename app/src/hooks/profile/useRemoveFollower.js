import {useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {horseKeys} from '../../cache/horses';
import {peopleKeys} from '../../cache/people';
import {changeRecords, refresh} from '../../cache/records';
import {useConfirm, useToast} from '../../components/base';
import {useSession} from '../../contexts/SessionContext';
import {deleteRecord} from '../feed/deleteRecord';

/** Returns the function that asks, then removes a person from your followers. */
export function useRemoveFollower() {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const viewerId = useSession().user.id;
  const confirm = useConfirm();
  const toast = useToast();

  return async ({id, displayName: name}) => {
    const confirmed = await confirm({
      title: t('profile.removeFollower.question', {name}),
      message: t('profile.removeFollower.message'),
      confirmLabel: t('profile.removeFollower.title'),
      destructive: true,
    });
    if (!confirmed) {
      return;
    }
    try {
      await deleteRecord(`/users/me/followers/${id}`);
    } catch (error) {
      toast.error(error);
      return;
    }
    for (const list of [
      peopleKeys.list(viewerId, 'followers'),
      peopleKeys.horseFollowers,
    ]) {
      changeRecords(queryClient, list, person =>
        person.id === id ? null : person,
      );
    }
    refresh(queryClient, peopleKeys.all, horseKeys.all);
    toast.show(t('profile.removeFollower.done', {name}));
  };
}
