import {useQueryClient} from '@tanstack/react-query';
import {classKeys} from '../../cache/classes';
import {peopleKeys} from '../../cache/people';
import {
  authorUnfollowed,
  followBegan,
  showAuthorFollowed,
} from '../../cache/posts';
import {refresh} from '../../cache/records';
import {useSession} from '../../contexts/SessionContext';
import {useFollowToggle} from '../useFollowToggle';

/** Returns the function that follows or unfollows `person`, everywhere at once. */
export function useFollow({id, following}) {
  const queryClient = useQueryClient();
  const viewerId = useSession().user.id;

  return useFollowToggle({
    type: 'people',
    id,
    following,
    path: `/users/${id}/follow`,
    listsKey: peopleKeys.lists,
    onShown: on => showAuthorFollowed(queryClient, id, on),
    onSettled(on) {
      (on ? followBegan : authorUnfollowed)(queryClient, id);
      refresh(
        queryClient,
        peopleKeys.one(id),
        peopleKeys.one(viewerId),
        classKeys.all,
      );
    },
  });
}
