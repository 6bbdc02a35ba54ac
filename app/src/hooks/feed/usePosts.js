import {useQueryClient} from '@tanstack/react-query';
import {api} from '../../api';
import {changePost, postKeys} from '../../cache/posts';
import {withLaterChanges} from '../../cache/records';
import {usePagedQuery} from '../usePagedQuery';
import {useRecordQuery} from '../useRecordQuery';

export const useUserPosts = (userId, horseId) =>
  usePagedQuery({
    queryKey: postKeys.user(userId, horseId ?? undefined),
    path: `/users/${userId}/posts`,
    params: {horseId},
  });

export const useHorsePosts = horseId =>
  usePagedQuery({
    queryKey: postKeys.horse(horseId),
    path: `/horses/${horseId}/posts`,
  });

export const useGroupPosts = groupId =>
  usePagedQuery({
    queryKey: postKeys.group(groupId),
    path: `/groups/${groupId}/posts`,
  });

/** Starts from the copy that a list holds, and passes on to the lists what the server says. */
export function usePost(postId, options) {
  const queryClient = useQueryClient();

  return useRecordQuery({
    queryKey: postKeys.one(postId),
    queryFn: async context => {
      try {
        const post = await withLaterChanges(context, () =>
          api.get(`/posts/${postId}`, {signal: context.signal}),
        );
        changePost(queryClient, postId, () => post);
        return post;
      } catch (error) {
        if (error.status === 404) {
          changePost(queryClient, postId, () => null);
        }
        throw error;
      }
    },
    staleTime: 0,
    ...options,
  });
}
