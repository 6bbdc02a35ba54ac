import {signedNotes} from '@equestrian/rules';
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

/** A function that gives an occurrence's notes, naming whoever added to another's record. */
export function useSignedNotes() {
  const {t} = useTranslation();
  const otherMaker = useOtherMaker();
  return useCallback(
    (calendar, occurrence) =>
      signedNotes(occurrence, (note, authorId) => {
        const name = otherMaker(calendar, authorId);
        return `${note} ${name ? t('sharers.noteBy', {name}) : t('sharers.noteByYou')}`;
      }),
    [t, otherMaker],
  );
}
