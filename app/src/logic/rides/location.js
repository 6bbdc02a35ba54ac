import Geolocation from '@react-native-community/geolocation';
import {PermissionsAndroid, Platform} from 'react-native';
import {runForegroundService} from './foregroundService';

const PERMISSION_DENIED = 1;
const POSITION_UNAVAILABLE = 2;
const SILENCE_MS = 5000;
// The library's default is a fix every 100 m.
const OPTIONS = {enableHighAccuracy: true, distanceFilter: 0, maximumAge: 0};
const ANY_POSITION = {
  ...OPTIONS,
  maximumAge: Number.MAX_SAFE_INTEGER,
  timeout: 1000,
};

const isAndroid = () => Platform.OS === 'android';

/**
 * False when precise location is refused. iOS asks only once a watch begins,
 * and refuses through its `onDenied`.
 */
export async function requestLocation() {
  if (!isAndroid()) {
    return true;
  }
  const {PERMISSIONS, RESULTS} = PermissionsAndroid;
  const results = await PermissionsAndroid.requestMultiple([
    PERMISSIONS.ACCESS_FINE_LOCATION,
    PERMISSIONS.ACCESS_COARSE_LOCATION,
    // Only shows the service's notification; recording works without it.
    ...(Platform.Version >= 33 ? [PERMISSIONS.POST_NOTIFICATIONS] : []),
  ]);
  return results[PERMISSIONS.ACCESS_FINE_LOCATION] === RESULTS.GRANTED;
}

const round = (value, decimals) => Number(value.toFixed(decimals));

const fixFrom = ({coords, timestamp}) => ({
  lat: round(coords.latitude, 7),
  lng: round(coords.longitude, 7),
  t: Math.round(timestamp),
  accuracy: round(coords.accuracy, 1),
  // An unknown speed is null in a browser and -1 on iOS.
  speed: (coords.speed ?? -1) < 0 ? undefined : round(coords.speed, 2),
});

/** Unlike a new watch, asking for a position leaves the search for satellites alone. */
const isSwitchedOn = () =>
  new Promise(resolve =>
    Geolocation.getCurrentPosition(
      () => resolve(true),
      ({code}) => resolve(code !== POSITION_UNAVAILABLE),
      ANY_POSITION,
    ),
  );

/**
 * Delivers fixes, also with the phone locked, until the result is called. On
 * iOS that takes the location background mode and ios/patches/geolocation.patch.
 */
export function watchLocation({onFix, onDenied, onSwitched, onForegroundOnly}) {
  let watchId;
  let isOn = true;
  let isSilent = true;
  let isOver = false;

  function watch() {
    watchId = Geolocation.watchPosition(
      position => {
        isSilent = false;
        setSwitch(true);
        return onFix(fixFrom(position));
      },
      ({code}) => {
        if (code === PERMISSION_DENIED) {
          onDenied();
        } else if (code === POSITION_UNAVAILABLE && isAndroid()) {
          setSwitch(false);
        }
      },
      OPTIONS,
    );
  }

  function setSwitch(on) {
    if (isOver || on === isOn) {
      return;
    }
    isOn = on;
    onSwitched(on);
    if (on) {
      // A watch begun with location switched off stays dead once it is on.
      Geolocation.clearWatch(watchId);
      watch();
    }
  }

  // Android tells a running watch nothing when location is switched off.
  function explainSilence() {
    if (isSilent) {
      isSwitchedOn().then(setSwitch);
    }
    isSilent = true;
  }

  watch();
  if (!isAndroid()) {
    return () => Geolocation.clearWatch(watchId);
  }
  const silenceTimer = setInterval(explainSilence, SILENCE_MS);
  const stopService = runForegroundService({onFailed: onForegroundOnly});
  return () => {
    isOver = true;
    clearInterval(silenceTimer);
    Geolocation.clearWatch(watchId);
    stopService();
  };
}
