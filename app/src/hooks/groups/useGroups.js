import {newGroupSchema} from '@equestrian/rules';
import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {api} from '../../api';
import {isGone} from '../../api/errors';
import {
  groupKeys,
  groupLeft,
  memberKeys,
  refreshGroups,
} from '../../cache/groups';
import {changeRecord} from '../../cache/records';
import {useConfirm, useToast} from '../../components/base';
import {useSession} from '../../contexts/SessionContext';
import {useApiForm} from '../useApiForm';
import {useChanges} from '../useChanges';
import {usePagedQuery} from '../usePagedQuery';
import {useRecordQuery} from '../useRecordQuery';

// The centre adds and removes members at any time, so a membership is never fresh.
export const useGroups = () =>
  usePagedQuery({queryKey: groupKeys.list, path: '/groups', staleTime: 0});

export const useGroup = groupId =>
  useRecordQuery({
    queryKey: groupKeys.one(groupId),
    path: `/groups/${groupId}`,
    staleTime: 0,
  });

export const useMembers = groupId =>
  usePagedQuery({
    queryKey: memberKeys.ofGroup(groupId),
    path: `/groups/${groupId}/members`,
  });

/** Edits `group`, or without one creates a group. */
export function useGroupForm(group, onSaved) {
  const queryClient = useQueryClient();
  const [fields] = useState({
    name: group?.name ?? '',
    description: group?.description ?? '',
  });
  const changesOf = useChanges(fields);
  const form = useApiForm({
    schema: newGroupSchema,
    defaultValues: fields,
    send: (values, options) =>
      group
        ? api.patch(`/groups/${group.id}`, changesOf(values, form.getValues()))
        : api.post('/groups', values, options),
    onSuccess: saved => {
      refreshGroups(queryClient);
      changeRecord(queryClient, 'groups', saved.id, () => saved);
      onSaved(saved);
    },
  });
  return form;
}

function useConfirmedDelete(path, question, onSuccess) {
  const confirm = useConfirm();
  const toast = useToast();
  const {mutate, isPending} = useMutation({
    mutationFn: () => api.delete(path),
    onSuccess,
    // An earlier try, whose answer was lost, may have done it.
    onError: error => (isGone(error) ? onSuccess() : toast.error(error)),
  });
  const start = async () => {
    if (await confirm({...question, destructive: true})) {
      mutate();
    }
  };
  return {start, isPending};
}

/** `start` asks, then removes. */
export function useRemoveMember({groupId, userId, displayName: name}) {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const question = {
    title: t('groups.remove.question', {name}),
    message: t('groups.remove.message'),
    confirmLabel: t('common.remove'),
  };
  return useConfirmedDelete(
    `/groups/${groupId}/members/${userId}`,
    question,
    () => refreshGroups(queryClient),
  );
}

/** `start` asks, then leaves the group, or as its admin closes it. */
export function useLeaveOrClose({id, name, role}, onLeft) {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const {user} = useSession();
  const [way, path] =
    role === 'admin'
      ? ['close', `/groups/${id}`]
      : ['leave', `/groups/${id}/members/${user.id}`];
  const question = {
    title: t(`groups.${way}.question`, {name}),
    message: t(`groups.${way}.message`),
    confirmLabel: t(`groups.${way}.confirm`),
  };
  return useConfirmedDelete(path, question, () => {
    onLeft();
    groupLeft(queryClient, id);
  });
}
