import {canTeach} from '@equestrian/rules';
import {useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {classKeys} from '../../cache/classes';
import {refresh} from '../../cache/records';
import {useClasses} from '../classes/useClasses';
import {useUserPosts} from '../feed/usePosts';
import {useFormerHorses} from '../handover/useFormerHorses';
import {useUserHorses} from '../horses/useHorses';
import {useUser} from './useUser';

const hasFailed = query => query.isError && !query.isFetching;

/** The queries behind a profile, which start together, and its posts' filter. */
export function useProfile(userId) {
  const queryClient = useQueryClient();
  const [chosenId, setChosenId] = useState();
  const user = useUser(userId);
  const horses = useUserHorses(userId);
  const formerHorses = useFormerHorses(userId);
  // A horse that has since been deleted filters nothing.
  const filterHorse = horses.data?.find(({id}) => id === chosenId);
  const posts = useUserPosts(userId, filterHorse?.id);
  // Waiting to learn whether a stranger teaches would cost a second round.
  const mayTeach = !user.data || canTeach(user.data);
  const classes = useClasses({trainerId: userId, enabled: mayTeach});

  const reload = () =>
    Promise.all([
      ...[user, horses, formerHorses, posts].map(query => query.refetch()),
      refresh(queryClient, classKeys.byTrainer(userId)),
    ]);

  return {
    user,
    horses,
    classes: classes.items,
    // The grid's Retry stands for the whole screen, so one failure is said once.
    posts: {...posts, refetch: reload},
    partlyFailed: !posts.isError && [user, horses].some(hasFailed),
    refresh: reload,
    filterHorse,
    filterBy: setChosenId,
  };
}
