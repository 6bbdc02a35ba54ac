import {canTeach} from '@equestrian/rules';
import {useFocusEffect} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useCallback, useState} from 'react';
import {classKeys} from '../classes/keys';
import {useClasses} from '../classes/useClasses';
import {postKeys} from '../feed/keys';
import {useUserPosts} from '../feed/usePosts';
import {horseKeys} from '../horses/horseCache';
import {useUserHorses} from '../horses/useHorses';
import {userKeys} from './keys';
import {useUser} from './useUser';

const hasFailed = query => query.isError && !query.isFetching;

// Reloading a grid costs a request for each page that has been scrolled through.
const isOneRequest = ({state}) => !(state.data?.pages?.length > 1);

/** A profile stays mounted behind other screens, and your own for as long as the app runs. */
function useRefreshOnReturn(userId) {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      [
        userKeys.one(userId),
        horseKeys.ofUser(userId),
        postKeys.user(userId),
      ].forEach(queryKey =>
        queryClient.refetchQueries(
          {queryKey, exact: true, stale: true, predicate: isOneRequest},
          {cancelRefetch: false},
        ),
      );
    }, [queryClient, userId]),
  );
}

/** The queries behind a profile, which start together, and its posts' filter. */
export function useProfile(userId) {
  const queryClient = useQueryClient();
  const [chosenId, setChosenId] = useState();
  const user = useUser(userId);
  const horses = useUserHorses(userId);
  // A horse that has since been deleted filters nothing.
  const filterHorse = horses.data?.find(({id}) => id === chosenId);
  const posts = useUserPosts(userId, filterHorse?.id);
  // Waiting to learn whether a stranger teaches would cost a second round.
  const mayTeach = !user.data || canTeach(user.data);
  const classes = useClasses({trainerId: userId, enabled: mayTeach});
  useRefreshOnReturn(userId);

  const refresh = () =>
    Promise.all([
      ...[user, horses, posts].map(query => query.refetch()),
      queryClient.invalidateQueries({queryKey: classKeys.byTrainer(userId)}),
    ]);

  return {
    user,
    horses,
    classes: classes.items,
    // The grid's Retry stands for the whole screen, so one failure is said once.
    posts: {...posts, refetch: refresh},
    partlyFailed: !posts.isError && [user, horses].some(hasFailed),
    refresh,
    filterHorse,
    filterBy: setChosenId,
  };
}
