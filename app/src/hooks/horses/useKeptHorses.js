import {horseKeys} from '../../cache/horses';
import {useSession} from '../../contexts/SessionContext';
import {useSaved} from '../useSaved';

const NO_HORSES = [];

/** The horses whose calendars you keep, past ones too, as the phone has them. */
export function useKeptHorses() {
  const [own = NO_HORSES] = useSaved(horseKeys.ofUser(useSession().user.id));
  return own;
}
