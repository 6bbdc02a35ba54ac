import {useCallback, useState, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {sessionStore} from '../../api/session';
import {useSession} from '../../contexts/SessionContext';
import {createRecorder} from '../../logic/rides/createRecorder';
import * as location from '../../logic/rides/location';

// Held outside React: Android can destroy every screen in the middle of a ride.
let recorder = null;

sessionStore.subscribe(({user}, previous) => {
  if (user?.id !== previous.user?.id) {
    recorder?.pause();
    recorder = null;
  }
});

function recorderFor({storage, outbox}) {
  if (!recorder) {
    recorder = createRecorder({storage, location});
    recorder.restore(outbox);
  }
  return recorder;
}

function subscribeInForeground(state, onChange) {
  const tell = () => AppState.currentState !== 'background' && onChange();
  const appState = AppState.addEventListener('change', tell);
  const unsubscribe = state.subscribe(tell);
  return () => {
    appState.remove();
    unsubscribe();
  };
}

/**
 * The signed-in account's ride in progress: the recorder's state and actions.
 * A change renders the caller only while it is `live` and the app is in view.
 */
export function useRecorder({live = true} = {}) {
  const session = useSession();
  const [{state, restore, save, ...actions}] = useState(() =>
    recorderFor(session),
  );
  const subscribe = useCallback(
    onChange => (live ? subscribeInForeground(state, onChange) : () => {}),
    [live, state],
  );
  return {
    ...useSyncExternalStore(subscribe, state.getState),
    ...actions,
    save: horse => save(session.outbox, horse),
  };
}
