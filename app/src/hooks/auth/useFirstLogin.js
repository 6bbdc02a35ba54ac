import {handleFrom, newAccountSchema} from '@equestrian/rules';
import {useQuery} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';
import {useWatch} from 'react-hook-form';
import {api} from '../../api';
import {useSession} from '../../contexts/SessionContext';
import {useApiForm} from '../useApiForm';
import {useDebounced} from '../useDebounced';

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

/** The name's own handle at once, and a free one when the server has answered. */
function useHandleFor(name) {
  const settled = useDebounced(name);
  const {data} = useQuery({
    queryKey: ['auth', 'freeHandle', settled],
    queryFn: ({signal}) =>
      api.get('/users/free-handle', {params: {name: settled}, signal}),
    enabled: Boolean(settled),
  });
  return name && (settled === name && data ? data.handle : handleFrom(name));
}

/** Keeps the form's handle in step with its name, until the user types their own. */
function useSuggestedHandle({control, getValues, setValue, clearErrors}) {
  const suggestion = useHandleFor(
    useWatch({control, name: 'displayName'}).trim(),
  );
  const lastSuggestion = useRef('');
  useEffect(() => {
    if (['', lastSuggestion.current].includes(getValues('handle'))) {
      lastSuggestion.current = suggestion;
      setValue('handle', suggestion);
      clearErrors('handle');
    }
  }, [suggestion, getValues, setValue, clearErrors]);
}

export function useFirstLoginForm() {
  const {updateUser} = useSession();
  const form = useApiForm({
    schema: newAccountSchema,
    defaultValues: {displayName: '', handle: '', type: 'rider'},
    send: createProfile,
    onSuccess: updateUser,
  });
  useSuggestedHandle(form);
  return form;
}

export const useTerms = () =>
  useQuery({
    queryKey: ['auth', 'terms'],
    queryFn: () => api.get('/auth/terms'),
  });
