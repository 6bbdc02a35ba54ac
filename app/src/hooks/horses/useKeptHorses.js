import {useMemo} from 'react';
import {horseKeys} from '../../cache/horses';
import {useSession} from '../../contexts/SessionContext';
import {useSaved} from '../useSaved';

const NO_HORSES = [];

function useSavedLists() {
  const [own] = useSaved(horseKeys.ofUser(useSession().user.id));
  const [shared] = useSaved(horseKeys.shared);
  return [own, shared];
}

/** False until both lists have loaded: till then, no horses is not an empty yard. */
export const useHasKeptHorses = () => useSavedLists().every(Boolean);

/** The horses whose calendars you keep, as the phone has them: your own, past ones too, then those shared with you. */
export function useKeptHorses() {
  const [own = NO_HORSES, shared = NO_HORSES] = useSavedLists();
  return useMemo(() => {
    // One that you shared and have just been handed is in both for a moment.
    const ownIds = new Set(own.map(({id}) => id));
    return [...own, ...shared.filter(({id}) => !ownIds.has(id))];
  }, [own, shared]);
}
