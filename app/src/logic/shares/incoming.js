import {shareKeyIn} from '@equestrian/rules';
import {Linking} from 'react-native';
import {createStore} from 'zustand/vanilla';
import {phoneStorage} from '../../storage/accountStorage';

// The system may close the app while its user signs in through the browser.
const STORED = 'waitingLink';
const WAITS_MS = 60 * 60 * 1000;

/** The shared link that opened the app. It waits here while nobody is signed in. */
export const incomingLink = createStore(() => ({shareKey: null}));

function keepLink(url) {
  const shareKey = shareKeyIn(url);
  if (shareKey) {
    phoneStorage.set(STORED, {shareKey, until: Date.now() + WAITS_MS});
    incomingLink.setState({shareKey});
  }
}

export function forgetLink() {
  incomingLink.setState({shareKey: null});
  phoneStorage.remove(STORED);
}

async function restoreLink() {
  const waiting = await phoneStorage.get(STORED);
  if (waiting?.until > Date.now() && !incomingLink.getState().shareKey) {
    incomingLink.setState({shareKey: waiting.shareKey});
  }
}

/** Listens until the result is called. */
export function watchLinks() {
  Linking.getInitialURL().then(url =>
    shareKeyIn(url) ? keepLink(url) : restoreLink(),
  );
  const subscription = Linking.addEventListener('url', ({url}) =>
    keepLink(url),
  );
  return () => subscription.remove();
}
