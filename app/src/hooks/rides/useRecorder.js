import {useState} from 'react';
import {useStore} from 'zustand';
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

/** The signed-in account's ride in progress: the recorder's state and actions. */
export function useRecorder() {
  const session = useSession();
  const [{state, start, pause, save, discard, trace}] = useState(() =>
    recorderFor(session),
  );
  return {
    ...useStore(state),
    start,
    pause,
    discard,
    trace,
    save: horse => save(session.outbox, horse),
  };
}
