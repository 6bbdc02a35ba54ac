import {CommonActions, useNavigation} from '@react-navigation/native';
import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {isGone} from '../../api/errors';
import {api} from '../../api';
import {authorBlocked} from '../../cache/posts';
import {findRecord, refreshWhereShown} from '../../cache/records';
import {useConfirm, useToast} from '../../components/base';
import {warningsBeforeBlocking} from '../credits/creditWarnings';

/** Whose profile, post, horse or class a screen with these params shows. */
const ownerOfScreen = (queryClient, {userId, postId, horseId, classId} = {}) =>
  userId ??
  findRecord(queryClient, 'posts', postId)?.authorId ??
  findRecord(queryClient, 'horses', horseId)?.ownerId ??
  findRecord(queryClient, 'classes', classId)?.trainerId;

const withoutScreensOf = (queryClient, userId) => state => {
  const routes = state.routes.filter(
    ({params}) => ownerOfScreen(queryClient, params) !== userId,
  );
  return CommonActions.reset({...state, routes, index: routes.length - 1});
};

/** `start(person)` asks, then blocks, and closes the screens of this stack that the block makes unavailable. */
export function useBlock() {
  const navigation = useNavigation();
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const toast = useToast();
  const [isPending, setIsPending] = useState(false);

  const waitFor = request => {
    setIsPending(true);
    return request.finally(() => setIsPending(false));
  };

  const block = async ({id, displayName: name}) => {
    const creditWarnings = await waitFor(warningsBeforeBlocking(id));
    const confirmed = await confirm({
      title: t('profile.block.question', {name}),
      message: [...creditWarnings, t('profile.block.message')].join('\n\n'),
      confirmLabel: t('profile.block.title'),
      destructive: true,
    });
    if (!confirmed) {
      return;
    }
    await waitFor(api.put(`/users/${id}/block`));
    // First, while the cache still knows whose they are.
    navigation.dispatch(withoutScreensOf(queryClient, id));
    authorBlocked(queryClient, id);
    refreshWhereShown(queryClient, 'people', 'horses');
    toast.show(t('profile.block.done', {name}));
  };

  return {start: person => block(person).catch(toast.error), isPending};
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
