import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {api} from '../../api';

/** Asks the server afresh. Its result is the warnings to show before deleting the account. */
export function useUnspentCredits(options) {
  const {t} = useTranslation();
  return useMutation({
    mutationFn: async () =>
      Object.entries(await api.get('/users/me/unspent-credits'))
        .filter(([, count]) => count > 0)
        .map(([side, count]) => t(`credits.unspent.${side}`, {count})),
    ...options,
  });
}
