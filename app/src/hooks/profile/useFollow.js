import {useQueryClient} from '@tanstack/react-query';
import {api} from '../../api';
import {haptics, useToast} from '../../components/base';
import {useSession} from '../../contexts/SessionContext';
import {classKeys} from '../classes/keys';
import {authorFollowed, authorUnfollowed} from '../feed/postCache';
import {useOptimisticToggle} from '../useOptimisticToggle';
import {peopleKeys, userKeys} from './keys';

function withFollowing(person, following) {
  if (person.following === following) {
    return person;
  }
  const {followerCount} = person;
  return {
    ...person,
    following,
    ...(followerCount !== undefined && {
      followerCount: followerCount + (following ? 1 : -1),
    }),
  };
}

function showFollowing(queryClient, userId, following) {
  const update = person =>
    person?.id === userId ? withFollowing(person, following) : person;
  queryClient.setQueryData(userKeys.one(userId), update);
  queryClient.setQueriesData(
    {queryKey: peopleKeys.all},
    list =>
      list && {
        ...list,
        pages: list.pages.map(page => ({
          ...page,
          items: page.items.map(update),
        })),
      },
  );
}

/** Returns the function that follows or unfollows `person`, everywhere at once. */
export function useFollow({id, following}) {
  const queryClient = useQueryClient();
  const viewerId = useSession().user.id;
  const toast = useToast();

  const toggle = useOptimisticToggle({
    key: `follow:${id}`,
    value: following,
    show: on => showFollowing(queryClient, id, on),
    send: on => api[on ? 'put' : 'delete'](`/users/${id}/follow`),
    onSettled: on => {
      (on ? authorFollowed : authorUnfollowed)(queryClient, id);
      queryClient.invalidateQueries({queryKey: userKeys.one(id)});
      queryClient.invalidateQueries({queryKey: userKeys.one(viewerId)});
      queryClient.invalidateQueries({queryKey: classKeys.all});
      // An open list keeps its rows, so that a slip of the thumb can be undone.
      queryClient.invalidateQueries({
        queryKey: peopleKeys.all,
        refetchType: 'none',
      });
    },
    onError: toast.error,
  });

  return () => {
    haptics.tap();
    toggle();
  };
}
