import {useState} from 'react';
import {useUserPosts} from '../feed/usePosts';
import {useUserHorses} from '../horses/useHorses';
import {useUser} from './useUser';

const hasFailed = query => query.isError && !query.isFetching;

/** The three queries behind a profile, which start together, and its posts' filter. */
export function useProfile(userId) {
  const [chosenId, setChosenId] = useState();
  const user = useUser(userId);
  const horses = useUserHorses(userId);
  // A horse that has since been deleted filters nothing.
  const filterHorse = horses.data?.find(({id}) => id === chosenId);
  const posts = useUserPosts(userId, filterHorse?.id);

  const refresh = () =>
    Promise.all([user, horses, posts].map(query => query.refetch()));

  return {
    user,
    horses,
    // The grid's Retry stands for the whole screen, so one failure is said once.
    posts: {...posts, refetch: refresh},
    partlyFailed: !posts.isError && [user, horses].some(hasFailed),
    refresh,
    filterHorse,
    filterBy: setChosenId,
  };
}
