import 'react-native-gesture-handler/jestSetup';

jest.mock('@d11/react-native-fast-image', () => {
  const actual = jest.requireActual('@d11/react-native-fast-image');
  Object.assign(actual.default ?? actual, {
    preload: jest.fn(),
    clearMemoryCache: jest.fn(),
    clearDiskCache: jest.fn(),
  });
  return actual;
});
jest.mock('@react-native-async-storage/async-storage', () =>
  require('./mocks/asyncStorage'),
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@react-native-community/geolocation', () =>
  require('./mocks/geolocation'),
);
jest.mock('@react-native-community/netinfo', () => require('./mocks/netInfo'));
jest.mock('@react-navigation/native', () => require('./mocks/navigation'));
jest.mock('react-native-app-auth', () => ({authorize: jest.fn()}));
jest.mock('react-native-config', () => ({API_URL: process.env.TEST_API_URL}));
jest.mock('react-native-file-access', () => require('./mocks/fileAccess'));
jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(async () => ({didCancel: true})),
  launchImageLibrary: jest.fn(async () => ({didCancel: true})),
}));
jest.mock('react-native-keychain', () => require('./mocks/keychain'));
jest.mock('react-native-localize', () =>
  require('react-native-localize/mock/jest'),
);
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
  PROVIDER_GOOGLE: 'google',
}));
jest.mock('react-native-notify-kit', () => require('./mocks/notifyKit'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-share', () => ({
  open: jest.fn(async () => ({success: true})),
}));
