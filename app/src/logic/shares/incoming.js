import {shareKeyIn} from '@equestrian/rules';
import {Linking} from 'react-native';
import {createStore} from 'zustand/vanilla';

/** The shared link that opened the app. It waits here while nobody is signed in. */
export const incomingLink = createStore(() => ({shareKey: null}));

function keepLink(url) {
  const shareKey = shareKeyIn(url);
  if (shareKey) {
    incomingLink.setState({shareKey});
  }
}

/** Listens until the result is called. */
export function watchLinks() {
  Linking.getInitialURL().then(keepLink);
  const subscription = Linking.addEventListener('url', ({url}) =>
    keepLink(url),
  );
  return () => subscription.remove();
}
