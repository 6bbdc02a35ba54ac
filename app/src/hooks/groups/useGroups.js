import {invitationSchema, newGroupSchema} from '@equestrian/rules';
import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {api} from '../../api';
import {useConfirm, useToast} from '../../components/base';
import {useSession} from '../../contexts/SessionContext';
import {postKeys} from '../feed/keys';
import {useApiForm} from '../useApiForm';
import {findListed, usePagedQuery} from '../usePagedQuery';

const groupKeys = {
  all: ['groups'],
  list: ['groups', 'list'],
  one: groupId => ['groups', 'one', groupId],
  members: groupId => ['groups', 'members', groupId],
};

const refreshGroups = queryClient =>
  queryClient.invalidateQueries({queryKey: groupKeys.all});

// The centre adds and removes members at any time, so a membership is never fresh.
export const useGroups = () =>
  usePagedQuery({queryKey: groupKeys.list, path: '/groups', staleTime: 0});

export function useGroup(groupId) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: groupKeys.one(groupId),
    queryFn: ({signal}) => api.get(`/groups/${groupId}`, {signal}),
    initialData: () =>
      findListed(queryClient, groupKeys.list, ({id}) => id === groupId),
    staleTime: 0,
  });
}

export const useMembers = groupId =>
  usePagedQuery({
    queryKey: groupKeys.members(groupId),
    path: `/groups/${groupId}/members`,
  });

function useCreatingForm(path, schema, defaultValues, onCreated) {
  const queryClient = useQueryClient();
  return useApiForm({
    schema,
    defaultValues,
    send: (values, options) => api.post(path, values, options),
    onEarlierTry: () => refreshGroups(queryClient),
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
    queryClient.removeQueries({queryKey: postKeys.group(id)});
    queryClient.invalidateQueries({queryKey: groupKeys.list});
  });
}
