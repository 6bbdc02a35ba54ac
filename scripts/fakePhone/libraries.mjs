import {randomBytes} from 'node:crypto';
import {SCREEN} from './screen.mjs';

/**
 * The libraries' native modules. To add one, list it under the name that its
 * spec gives to TurboModuleRegistry, with the methods whose answers the app
 * needs; any other method does nothing. Native views need no entry.
 */
export function libraryModules({apiUrl, reminders, disk: {stored, keychain}}) {
  return {
    FastImageViewModule: {},
    FileAccess: {
      getConstants: () => ({CacheDir: '/cache', DocumentDir: '/documents'}),
      exists: async () => false,
      ls: async () => [],
    },
    ImagePicker: {},
    NotifeeApiModule: {
      getConstants: () => ({ANDROID_API_LEVEL: 36}),
      createChannel: async () => {},
      displayNotification: async () => {},
      getNotificationSettings: async () => ({
        authorizationStatus: 1,
        android: {alarm: 1},
        ios: {},
      }),
      createTriggerNotification: async ({id, title}) => {
        reminders.set(id, title);
      },
      getTriggerNotificationIds: async () => [...reminders.keys()],
      cancelAllNotifications: async () => reminders.clear(),
      getInitialNotification: async () => null,
      stopForegroundService: async () => {},
    },
    RNAppAuth: {},
    RNAsyncStorage: {
      legacy_getAllKeys: async () => [...stored.keys()],
      legacy_multiGet: async keys =>
        keys.map(key => [key, stored.get(key) ?? null]),
      legacy_multiSet: async pairs =>
        pairs.forEach(([key, value]) => stored.set(key, value)),
      legacy_multiRemove: async keys => keys.forEach(key => stored.delete(key)),
    },
    RNCConfigModule: {getConfig: () => ({config: {API_URL: apiUrl}})},
    RNCGeolocation: {},
    RNCNetInfo: {
      getCurrentState: async () => ({
        type: 'wifi',
        isConnected: true,
        details: {isConnectionExpensive: false},
      }),
    },
    RNCSafeAreaContext: {
      getConstants: () => ({
        initialWindowMetrics: {
          frame: {x: 0, y: 0, width: SCREEN.width, height: SCREEN.height},
          insets: {top: 47, right: 0, bottom: 34, left: 0},
        },
      }),
    },
    RNGestureHandlerModule: {},
    RNGetRandomValues: {
      getRandomBase64: length => randomBytes(length).toString('base64'),
    },
    RNHapticFeedback: {},
    RNKeychainManager: {
      getGenericPasswordForOptions: async ({service}) =>
        keychain.get(service) ?? false,
      setGenericPasswordForOptions: async ({service}, username, password) => {
        keychain.set(service, {service, username, password});
        return {service};
      },
      resetGenericPasswordForOptions: async ({service}) =>
        keychain.delete(service),
    },
    RNLocalize: {
      getCountry: () => 'IE',
      getCurrencies: () => ['EUR'],
      getLocales: () => [
        {
          languageTag: 'en-IE',
          languageCode: 'en',
          countryCode: 'IE',
          isRTL: false,
        },
      ],
      getNumberFormatSettings: () => ({
        decimalSeparator: '.',
        groupingSeparator: ',',
      }),
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
      uses24HourClock: () => true,
      usesMetricSystem: () => true,
    },
    RNMapsAirModule: {},
    RNShare: {},
    RNSModule: {},
  };
}
