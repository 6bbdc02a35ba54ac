import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {isGone} from '../../api/errors';
import {api} from '../../api';
import {authorBlocked} from '../../cache/posts';
import {refreshWhereShown} from '../../cache/records';
import {useConfirm, useToast} from '../../components/base';
import {warningsBeforeBlocking} from '../credits/creditWarnings';

/** `start` asks, then blocks. */
export function useBlock({id, displayName: name}, onBlocked) {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const toast = useToast();
  const block = useMutation({
    mutationFn: () => api.put(`/users/${id}/block`),
    onSuccess: () => {
      authorBlocked(queryClient, id);
      refreshWhereShown(queryClient, 'people', 'horses');
      toast.show(t('profile.block.done', {name}));
    },
    onError: error => toast.error(error),
  });

  const ask = async creditWarnings => {
    const confirmed = await confirm({
      title: t('profile.block.question', {name}),
      message: [...creditWarnings, t('profile.block.message')].join('\n\n'),
      confirmLabel: t('profile.block.title'),
      destructive: true,
    });
    if (confirmed) {
      block.mutate(undefined, {onSuccess: onBlocked});
    }
  };

  const warnings = useMutation({
    mutationFn: () => warningsBeforeBlocking(id),
    onError: error => toast.error(error),
  });

  return {
    start: () => warnings.mutate(undefined, {onSuccess: ask}),
    isPending: warnings.isPending || block.isPending,
  };
}

export function useUnblock({id, displayName: name}) {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const toast = useToast();

  return useMutation({
    mutationFn: () => api.delete(`/users/${id}/block`),
    onSuccess: () => {
      toast.show(t('profile.blocked.done', {name}));
      queryClient.resetQueries({predicate: ({state}) => isGone(state.error)});
      refreshWhereShown(queryClient, 'people', 'horses');
    },
    onError: error => toast.error(error),
  });
}
