import pLimit from 'p-limit';
import Geolocation from '@react-native-community/geolocation';
import {PermissionsAndroid, Platform} from 'react-native';
import BackgroundService from 'react-native-background-actions';
import {i18n} from '../../i18n';
import {colors} from '../../theme';

const PERMISSION_DENIED = 1;
const REWATCH_MS = 5000;
// The library's default is a fix every 100 m.
const OPTIONS = {enableHighAccuracy: true, distanceFilter: 0, maximumAge: 0};

const isAndroid = () => Platform.OS === 'android';
const serviceTurn = pLimit(1);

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

// Android sends no fixes to a locked phone's app unless it runs this service.
// On iOS the location background mode and ios/geolocation.patch do the same.
const startService = () =>
  BackgroundService.start(() => new Promise(() => {}), {
    taskName: 'ride',
    taskTitle: i18n.t('rides.notification.title'),
    taskDesc: i18n.t('rides.notification.message'),
    taskIcon: {name: 'ic_notification', type: 'mipmap'},
    color: colors.brand,
    foregroundServiceType: ['location'],
  });

const round = (value, decimals) => Number(value.toFixed(decimals));

const fixFrom = ({coords, timestamp}) => ({
  lat: round(coords.latitude, 7),
  lng: round(coords.longitude, 7),
  t: Math.round(timestamp),
  accuracy: round(coords.accuracy, 1),
  // An unknown speed is null in a browser and -1 on iOS.
  speed: (coords.speed ?? -1) < 0 ? undefined : round(coords.speed, 2),
});

/** Delivers fixes, also with the phone locked, until the result is called. */
export function watchLocation({
  onFix,
  onDenied,
  onSwitchedOff,
  onForegroundOnly,
}) {
  let watchId;
  let rewatchTimer;

  const unwatch = () => {
    clearTimeout(rewatchTimer);
    Geolocation.clearWatch(watchId);
  };
  const onError = ({code}) => {
    if (code === PERMISSION_DENIED) {
      onDenied();
    } else if (isAndroid()) {
      // A watch begun with location switched off stays dead once it is on.
      unwatch();
      watchId = undefined;
      rewatchTimer = setTimeout(watch, REWATCH_MS);
      onSwitchedOff();
    }
  };
  function watch() {
    watchId = Geolocation.watchPosition(
      position => onFix(fixFrom(position)),
      onError,
      OPTIONS,
    );
  }

  watch();
  if (isAndroid()) {
    serviceTurn(startService).catch(onForegroundOnly);
  }
  return () => {
    unwatch();
    if (isAndroid()) {
      serviceTurn(() => BackgroundService.stop());
    }
  };
}
