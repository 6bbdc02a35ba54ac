import {useQueryClient} from '@tanstack/react-query';
import {api} from '../../api';
import {findPerson, peopleKeys} from '../../cache/people';
import {useSession} from '../../contexts/SessionContext';
import {useRecordQuery} from '../useRecordQuery';

// What the rest of the app reads from the session, and another device may change.
const SESSION_FIELDS = [
  'displayName',
  'handle',
  'type',
  'avatarUrl',
  'moderator',
];

/**
 * A profile. Until the server answers, `data` is what a loaded list knew of
 * the person, which may lack the bio, the counts and `following`.
 */
export function useUser(userId) {
  const queryClient = useQueryClient();
  const {user: viewer, updateUser} = useSession();
  const isOwn = userId === viewer.id;

  return useRecordQuery({
    queryKey: peopleKeys.one(userId),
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
    initialData: () => (isOwn ? viewer : findPerson(queryClient, userId)),
    meta: {persist: isOwn},
  });
}
