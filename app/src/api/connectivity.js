import NetInfo from '@react-native-community/netinfo';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {AppState} from 'react-native';
import {absoluteUrl} from './address';

// Between these, any request that goes unanswered starts a probe.
const PROBE_EVERY_MS = 10 * 60_000;

/**
 * Online means that our own server answers. NetInfo would otherwise ask
 * Google on iOS, and on Android repeat the system's verdict on the internet.
 * It passes that verdict on even when told not to use it, so only the probe
 * may declare the app online.
 */
export function watchConnectivity() {
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: absoluteUrl('/health'),
    reachabilityMethod: 'GET',
    reachabilityLongTimeout: PROBE_EVERY_MS,
    reachabilityShortTimeout: 3000,
    reachabilityRequestTimeout: 10000,
    reachabilityTest: async response => {
      onlineManager.setOnline(response.ok);
      return response.ok;
    },
  });
  const stopNetInfo = NetInfo.addEventListener(state => {
    if (state.isConnected === false || state.isInternetReachable === false) {
      onlineManager.setOnline(false);
    }
  });
  const appState = AppState.addEventListener('change', state => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') {
      // iOS reports no changes of network to an app in the background.
      NetInfo.refresh();
    }
  });
  return () => {
    stopNetInfo();
    appState.remove();
  };
}

/** A request went unanswered: probe now, not at the next interval. */
export function doubtConnection() {
  if (onlineManager.isOnline()) {
    NetInfo.refresh();
  }
}
