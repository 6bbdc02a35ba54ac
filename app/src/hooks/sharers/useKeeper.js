import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {horseKeys} from '../../cache/horses';
import {useSession} from '../../contexts/SessionContext';
import {useSaved} from '../useSaved';

/**
 * You as the keeper of a horse, for the rules' `mayPlan` and `mayCorrect`.
 * You are neither its owner nor a sharer until the phone has that list.
 */
export function useKeeper(horseId) {
  const {id} = useSession().user;
  const [own = []] = useSaved(horseKeys.ofUser(id));
  const [shared = []] = useSaved(horseKeys.shared);
  const isIn = horses => horses.some(horse => horse.id === horseId);
  return {id, isOwner: isIn(own), isSharer: isIn(shared) && !isIn(own)};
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
