import {useQueryClient} from '@tanstack/react-query';
import {api} from '../../api';
import {classKeys} from '../../cache/classes';
import {peopleKeys} from '../../cache/people';
import {authorFollowed, authorUnfollowed} from '../../cache/posts';
import {changeRecord, refresh} from '../../cache/records';
import {haptics, useToast} from '../../components/base';
import {useSession} from '../../contexts/SessionContext';
import {useOptimisticToggle} from '../useOptimisticToggle';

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

/** Returns the function that follows or unfollows `person`, everywhere at once. */
export function useFollow({id, following}) {
  const queryClient = useQueryClient();
  const viewerId = useSession().user.id;
  const toast = useToast();

  const toggle = useOptimisticToggle({
    key: `follow:${id}`,
    value: following,
    show: on =>
      changeRecord(queryClient, 'people', id, person =>
        withFollowing(person, on),
      ),
    send: on => api[on ? 'put' : 'delete'](`/users/${id}/follow`),
    onSettled: on => {
      (on ? authorFollowed : authorUnfollowed)(queryClient, id);
      refresh(
        queryClient,
        peopleKeys.one(id),
        peopleKeys.one(viewerId),
        classKeys.all,
      );
      // An open list keeps its rows, so that a slip of the thumb can be undone.
      queryClient.invalidateQueries({
        queryKey: peopleKeys.lists,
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
