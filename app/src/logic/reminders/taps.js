import notifee, {EventType} from 'react-native-notify-kit';
import {createStore} from 'zustand/vanilla';

const REMEMBERED = 20;
const OPENED = 'reminders/opened';

const lastTap = createStore(() => ({notification: null}));

function keepTap(notification) {
  if (notification?.data?.opens) {
    lastTap.setState({notification});
  }
}

async function hear({type, detail}) {
  if (type === EventType.PRESS) {
    keepTap(detail.notification);
  }
}

/** Call this as the app loads: a tap usually arrives before the app is in front. */
export const hearTapsInBackground = () => notifee.onBackgroundEvent(hear);

/**
 * Calls `open(screen, params)` once for each tapped reminder of this account,
 * until the result is called. One tap can arrive as an event and as the initial
 * notification, which Android repeats whenever it restores the app.
 */
export function watchTaps({userId, storage}, open) {
  let isWatching = true;
  const remembered = storage.cache.get(OPENED).then(
    ids => ids ?? [],
    () => [],
  );

  async function take() {
    const opened = await remembered;
    const {notification} = lastTap.getState();
    if (!isWatching || !notification) {
      return;
    }
    lastTap.setState({notification: null});
    const {id, data} = notification;
    if (data.userId === userId && !opened.includes(id)) {
      opened.push(id);
      storage.cache.set(OPENED, opened.slice(-REMEMBERED)).catch(() => {});
      open(...JSON.parse(data.opens));
    }
  }

  const stops = [lastTap.subscribe(take), notifee.onForegroundEvent(hear)];
  take();
  notifee.getInitialNotification().then(first => keepTap(first?.notification));
  return () => {
    isWatching = false;
    stops.forEach(stop => stop());
  };
}
