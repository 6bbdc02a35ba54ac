import {useQuery, useQueryClient} from '@tanstack/react-query';
import {api} from '../../api';
import {usePagedQuery} from '../usePagedQuery';
import {postKeys} from './keys';
import {changePost, findPost, readPosts} from './postCache';

const usePostList = options =>
  usePagedQuery({
    // This wraps the whole fetch, which writes back the pages that it began with.
    persister: (fetchPages, {client, queryKey}) =>
      readPosts(client, queryKey, fetchPages),
    networkMode: 'online',
    ...options,
  });

export const useUserPosts = (userId, horseId) =>
  usePostList({
    queryKey: postKeys.user(userId, horseId ?? undefined),
    path: `/users/${userId}/posts`,
    params: {horseId},
  });

export const useHorsePosts = horseId =>
  usePostList({
    queryKey: postKeys.horse(horseId),
    path: `/horses/${horseId}/posts`,
  });

export const useGroupPosts = groupId =>
  usePostList({
    queryKey: postKeys.group(groupId),
    path: `/groups/${groupId}/posts`,
  });

/** Starts from the copy that a list holds, and passes on to the lists what the server says. */
export function usePost(postId, options) {
  const queryClient = useQueryClient();

  return useQuery({
    queryKey: postKeys.one(postId),
    queryFn: async ({queryKey, signal}) => {
      try {
        const post = await readPosts(queryClient, queryKey, () =>
          api.get(`/posts/${postId}`, {signal}),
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
    enabled: Boolean(postId),
    initialData: () => (postId ? findPost(queryClient, postId) : undefined),
    initialDataUpdatedAt: 0,
    staleTime: 0,
    ...options,
  });
}
