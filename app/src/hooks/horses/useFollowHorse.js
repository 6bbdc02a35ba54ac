import {useQueryClient} from '@tanstack/react-query';
import {horseKeys} from '../../cache/horses';
import {peopleKeys} from '../../cache/people';
import {followBegan, horseUnfollowed} from '../../cache/posts';
import {refresh} from '../../cache/records';
import {useSession} from '../../contexts/SessionContext';
import {useFollowToggle} from '../useFollowToggle';

/** Returns the function that follows or unfollows `horse`, everywhere at once. */
export function useFollowHorse({id, following}) {
  const queryClient = useQueryClient();
  const viewerId = useSession().user.id;

  return useFollowToggle({
    type: 'horses',
    id,
    following,
    path: `/horses/${id}/follow`,
    listsKey: horseKeys.followed(viewerId),
    onSettled(on) {
      (on ? followBegan : horseUnfollowed)(queryClient, id);
      refresh(queryClient, horseKeys.one(id), peopleKeys.one(viewerId));
    },
  });
}
