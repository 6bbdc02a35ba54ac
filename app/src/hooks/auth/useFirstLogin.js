import {newAccountSchema} from '@equestrian/rules';
import {useQuery} from '@tanstack/react-query';
import {api} from '../../api';
import {useSession} from '../../contexts/SessionContext';
import {useApiForm} from '../useApiForm';

async function createProfile(profile) {
  try {
    return await api.post('/users', profile);
  } catch (error) {
    if (error.status !== 409) {
      throw error;
    }
    // An earlier try may have made it, and the app been closed since.
    return api.get('/users/me').catch(() => Promise.reject(error));
  }
}

export function useFirstLoginForm() {
  const {updateUser} = useSession();
  return useApiForm({
    schema: newAccountSchema,
    defaultValues: {displayName: '', handle: '', type: 'rider'},
    send: createProfile,
    onSuccess: updateUser,
  });
}

export const useTerms = () =>
  useQuery({
    queryKey: ['auth', 'terms'],
    queryFn: () => api.get('/auth/terms'),
  });
