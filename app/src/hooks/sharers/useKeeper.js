import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {horseKeys} from '../../cache/horses';
import {useSession} from '../../contexts/SessionContext';
import {useSaved} from '../useSaved';

/** You as the keeper of a horse whose calendar you have, for the rules' `mayPlan` and `mayCorrect`. */
export function useKeeper(horseId) {
  const [shared = []] = useSaved(horseKeys.shared);
  return {
    id: useSession().user.id,
    isOwner: !shared.some(({id}) => id === horseId),
  };
}

/** A function that names the maker of something in a calendar. It gives nothing for you. */
export function useOtherMaker() {
  const {t} = useTranslation();
  const {user} = useSession();
  return useCallback(
    (calendar, makerId) =>
      makerId === user.id || makerId === undefined
        ? undefined
        : (calendar?.people?.find(({id}) => id === makerId)?.displayName ??
          t('sharers.someoneElse')),
    [t, user.id],
  );
}
