import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {api} from '../../api';
import {useConfirm, useToast} from '../../components/base';
import {useSession} from '../../contexts/SessionContext';
import {warningsBeforeDeleting} from '../credits/creditWarnings';

/** Returns the function that asks once, then signs out. */
export function useSignOut() {
  const {t} = useTranslation();
  const {user, signOut} = useSession();
  const confirm = useConfirm();

  return async () => {
    const confirmed = await confirm({
      title: t('profile.signOut.question'),
      message: t('profile.signOut.message', {handle: user.handle}),
      confirmLabel: t('profile.signOut.title'),
    });
    if (confirmed) {
      await signOut();
    }
  };
}

/** `start` offers the account's data and asks twice, then deletes the account and all that the phone holds of it. */
export function useDeleteAccount() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {user, forgetAccount} = useSession();
  const confirm = useConfirm();
  const toast = useToast();
  const deletion = useMutation({
    mutationFn: () => api.delete('/users/me'),
    onSuccess: async () => {
      await forgetAccount();
      toast.show(t('profile.delete.done'));
    },
    onError: error => toast.error(error),
  });

  const ask = async creditWarnings => {
    const choice = await confirm({
      title: t('profile.delete.question'),
      message: [
        ...creditWarnings,
        t('profile.delete.message'),
        user.type !== 'rider' && t(`profile.delete.also.${user.type}`),
      ]
        .filter(Boolean)
        .join('\n\n'),
      confirmLabel: t('profile.delete.continue'),
      alternatives: [{label: t('takeaway.data.first'), value: 'download'}],
      destructive: true,
    });
    if (choice === 'download') {
      navigation.push('DownloadData');
      return;
    }
    const confirmed =
      choice &&
      (await confirm({
        title: t('profile.delete.lastQuestion', {handle: user.handle}),
        message: t('profile.delete.lastMessage'),
        confirmLabel: t('profile.delete.confirm'),
        cancelLabel: t('profile.delete.keep'),
        destructive: true,
      }));
    if (confirmed) {
      deletion.mutate();
    }
  };

  const unspent = useMutation({
    mutationFn: warningsBeforeDeleting,
    onError: error => toast.error(error),
  });

  return {
    start: () => unspent.mutate(undefined, {onSuccess: ask}),
    isPending: unspent.isPending || deletion.isPending,
  };
}
