import {newOfferSchema} from '@equestrian/rules';
import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {api} from '../../api';
import {NetworkError} from '../../api/errors';
import {activityKeys} from '../../cache/activity';
import {postKeys} from '../../cache/posts';
import {refresh, removeRecord} from '../../cache/records';
import {deleteRecord} from '../feed/deleteRecord';
import {horseSaved} from '../horses/useHorseChanges';
import {useApiForm} from '../useApiForm';

const handoverKey = horseId => ['handover', horseId];
const pathOf = horseId => `/horses/${horseId}/handover`;

/** `{offer, available}`. The seller chooses by this list, so no earlier copy of it is ever shown. */
export const useHandover = horseId =>
  useQuery({
    queryKey: handoverKey(horseId),
    queryFn: ({signal}) => api.get(pathOf(horseId), {signal}),
    staleTime: 0,
    gcTime: 0,
  });

export const useOfferForm = (horseId, onSuccess) =>
  useApiForm({
    schema: newOfferSchema,
    defaultValues: {
      handle: '',
      includeRecords: null,
      includeContacts: false,
      includeAttachments: false,
    },
    send: (values, options) => api.post(pathOf(horseId), values, options),
    onSuccess,
  });

/** A 404 is left to show: the buyer may just have accepted. */
export function useWithdrawOffer(horseId, options) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.delete(pathOf(horseId)),
    onSettled: () => {
      refresh(queryClient, handoverKey(horseId));
    },
    ...options,
  });
}

/** The buyer's `accept` and `decline` of the offer in a notice. */
export function useOfferReplies({id, horseId}) {
  const queryClient = useQueryClient();
  const answered = () => removeRecord(queryClient, 'notices', id);
  const onSettled = () => {
    refresh(queryClient, activityKeys.list, activityKeys.unread);
  };

  return {
    accept: useMutation({
      mutationFn: () => api.post(`${pathOf(horseId)}/accept`),
      // After a lost answer the notice is gone, and only a repeat tells that it worked.
      retry: (count, error) => count === 0 && error instanceof NetworkError,
      onSuccess(horse) {
        answered();
        horseSaved(queryClient, horse);
        refresh(queryClient, postKeys.feed);
      },
      onSettled,
    }),
    decline: useMutation({
      mutationFn: () => deleteRecord(pathOf(horseId)),
      onSuccess: answered,
      onSettled,
    }),
  };
}
