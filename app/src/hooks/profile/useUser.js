import {useQuery, useQueryClient} from '@tanstack/react-query';
import {api} from '../../api';
import {useSession} from '../../contexts/SessionContext';
import {userKeys} from './keys';

// What the rest of the app reads from the session, and another device may change.
const SESSION_FIELDS = [
  'displayName',
  'handle',
  'type',
  'avatarUrl',
  'moderator',
];

const recordsIn = data =>
  data?.pages?.flatMap(page => page.items) ?? data?.items ?? [data];

/** The person as the app already knows them: a row of a list, or an author or owner in one. */
function findLoaded(queryClient, userId) {
  const sightings = queryClient
    .getQueriesData({})
    .flatMap(([, data]) => recordsIn(data))
    .flatMap(record => [record, ...Object.values(record ?? {})])
    .filter(value => value?.id === userId && value.handle);
  return sightings.find(person => 'following' in person) ?? sightings[0];
}

/**
 * A profile. Until the server answers, `data` is what a loaded list knew of
 * the person, which may lack the bio, the counts and `following`.
 */
export function useUser(userId) {
  const queryClient = useQueryClient();
  const {user: viewer, updateUser} = useSession();
  const isOwn = userId === viewer.id;

  return useQuery({
    queryKey: userKeys.one(userId),
    queryFn: async ({signal}) => {
      const user = await api.get(`/users/${userId}`, {signal});
      if (
        isOwn &&
        SESSION_FIELDS.some(field => user[field] !== viewer[field])
      ) {
        await updateUser(user);
      }
      return user;
    },
    enabled: Boolean(userId),
    initialData: () => (isOwn ? viewer : findLoaded(queryClient, userId)),
    initialDataUpdatedAt: 0,
    meta: {persist: isOwn},
  });
}
