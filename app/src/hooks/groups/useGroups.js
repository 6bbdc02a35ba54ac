import {invitationSchema, newGroupSchema} from '@equestrian/rules';
import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {api} from '../../api';
import {
  groupKeys,
  groupLeft,
  memberKeys,
  refreshGroups,
} from '../../cache/groups';
import {useConfirm, useToast} from '../../components/base';
import {useSession} from '../../contexts/SessionContext';
import {useApiForm} from '../useApiForm';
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

function useCreatingForm(path, schema, defaultValues, onCreated) {
  const queryClient = useQueryClient();
  return useApiForm({
    schema,
    defaultValues,
    send: (values, options) => api.post(path, values, options),
    onSuccess: record => {
      refreshGroups(queryClient);
      onCreated(record);
    },
  });
}

export const useGroupForm = onCreated =>
  useCreatingForm(
    '/groups',
    newGroupSchema,
    {name: '', description: ''},
    onCreated,
  );

export const useInvitationForm = (groupId, onAdded) =>
  useCreatingForm(
    `/groups/${groupId}/members`,
    invitationSchema,
    {handle: ''},
    onAdded,
  );

function useEndMembership(groupId, userId, question, onSuccess) {
  const confirm = useConfirm();
  const toast = useToast();
  const {mutate, isPending} = useMutation({
    mutationFn: () => api.delete(`/groups/${groupId}/members/${userId}`),
    onSuccess,
    onError: error => toast.error(error),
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
  return useEndMembership(groupId, userId, question, () =>
    refreshGroups(queryClient),
  );
}

/** `start` asks, then leaves. */
export function useLeaveGroup({id, name}, onLeft) {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const question = {
    title: t('groups.leave.question', {name}),
    message: t('groups.leave.message'),
    confirmLabel: t('groups.leave.confirm'),
  };
  return useEndMembership(id, useSession().user.id, question, () => {
    onLeft();
    groupLeft(queryClient, id);
  });
}
