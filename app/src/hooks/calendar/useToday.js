import {startOfDay} from 'date-fns/startOfDay';
import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

function subscribe(notify) {
  const subscription = AppState.addEventListener('change', notify);
  return () => subscription.remove();
}

const today = () => startOfDay(Date.now()).getTime();

/** When today began, as a timestamp. An app left open overnight catches up on waking. */
export const useToday = () => useSyncExternalStore(subscribe, today);
