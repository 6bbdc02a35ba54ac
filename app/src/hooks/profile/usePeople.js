import {usePagedQuery} from '../usePagedQuery';
import {peopleKeys} from '../../cache/people';

/** `list` is 'followers' or 'following'. */
export const useFollowList = (userId, list) =>
  usePagedQuery({
    queryKey: peopleKeys.list(userId, list),
    path: `/users/${userId}/${list}`,
    // It is opened from a count, and must agree with it.
    staleTime: 0,
  });

export const useHorseFollowers = () =>
  usePagedQuery({
    queryKey: peopleKeys.horseFollowers,
    path: '/users/me/horse-followers',
    staleTime: 0,
  });

export const useLikers = postId =>
  usePagedQuery({
    queryKey: peopleKeys.likers(postId),
    path: `/posts/${postId}/likes`,
    staleTime: 0,
  });

export const useBlockedPeople = () =>
  usePagedQuery({
    queryKey: peopleKeys.list('me', 'blocks'),
    path: '/users/me/blocks',
  });
