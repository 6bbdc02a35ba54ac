import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {api} from '../../api';
import {invitationKeys, memberKeys, refreshGroups} from '../../cache/groups';
import {useToast} from '../../components/base';
import {usePagedQuery} from '../usePagedQuery';

const OUTCOMES = ['member', 'asked', 'unavailable'];

/** The centre's followers who are not in the group, or anyone whom `q` finds. */
export const useCandidates = (groupId, q) =>
  usePagedQuery({
    queryKey: memberKeys.candidates(groupId, q),
    path: `/groups/${groupId}/candidates`,
    params: {q},
    staleTime: 0,
  });

/** Invites a list of people, and says what came of it. */
export function useInvite(groupId) {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const toast = useToast();
  return useMutation({
    mutationFn: people =>
      api.post(`/groups/${groupId}/invitations`, {
        userIds: people.map(({id}) => id),
      }),
    onSuccess: ({items}) => {
      refreshGroups(queryClient);
      const sentences = OUTCOMES.flatMap(outcome => {
        const count = items.filter(({status}) => status === outcome).length;
        return count > 0 ? t(`groups.invite.${outcome}`, {count}) : [];
      });
      toast.show(sentences.join(' '));
    },
  });
}

/** The groups that you left, and are asked back to. */
export const useInvitations = () =>
  usePagedQuery({
    queryKey: invitationKeys.all,
    path: '/group-invitations',
    staleTime: 0,
  });

/** `mutate(true)` joins the group again, and `mutate(false)` declines. */
export function useAnswerInvitation(groupId) {
  const queryClient = useQueryClient();
  const toast = useToast();
  const path = `/group-invitations/${groupId}`;
  return useMutation({
    mutationFn: agrees =>
      agrees ? api.post(`${path}/accept`) : api.delete(path),
    onSuccess: () => refreshGroups(queryClient),
    onError: error => {
      toast.error(error);
      refreshGroups(queryClient);
    },
  });
}
