import {useMutation, useQuery} from '@tanstack/react-query';
import {v4 as uuid} from 'uuid';
import {signIn} from '../../api/session';
import {signInWithProvider} from '../../api/signInWithProvider';
import {sendJson} from '../../api/transport';

const fetchOptions = () => sendJson('GET', '/auth/options');

const signInLocally = credential => signIn({provider: 'local', credential});

const WAYS = {
  async provider() {
    const {oidc} = await fetchOptions();
    await (oidc ? signInWithProvider(oidc) : signInLocally());
  },
  demo: signInLocally,
  fresh: () => signInLocally(`fresh-${uuid()}`),
};

/** `start(way, credential)`; `local` is what a local server offers besides. */
export function useSignIn() {
  const options = useQuery({
    queryKey: ['auth', 'options'],
    queryFn: fetchOptions,
    staleTime: 0,
  });
  const attempt = useMutation({
    mutationFn: ({way, credential}) => WAYS[way](credential),
  });
  return {
    local: options.data?.local,
    start: (way, credential) => attempt.mutate({way, credential}),
    pendingWay: attempt.isPending ? attempt.variables.way : null,
    error: attempt.error,
  };
}
