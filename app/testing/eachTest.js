import {timeoutManager} from '@tanstack/react-query';
import {configure} from '@testing-library/react-native';
import {storedValues} from './mocks/asyncStorage';
import {files} from './mocks/fileAccess';
import {keychainEntries} from './mocks/keychain';
import {notifications} from './mocks/notifyKit';
import {resetNetwork} from './network';
import {phoneGlobals} from './phoneGlobals';
import {closeApp} from './render';

Object.assign(global, phoneGlobals);
configure({asyncUtilTimeout: 20000});

// React Query's clean-up timers would keep Jest alive for minutes.
timeoutManager.setTimeoutProvider({
  setTimeout: (...args) => setTimeout(...args).unref?.(),
  setInterval: (...args) => setInterval(...args).unref?.(),
  clearTimeout: id => clearTimeout(id),
  clearInterval: id => clearInterval(id),
});

// A real server answers when it will, which is seldom inside `act`.
const reportError = console.error;
console.error = (message, ...rest) => {
  if (!/not wrapped in act|not configured to support act/.test(message)) {
    reportError(message, ...rest);
  }
};

// Each test starts with a new phone.
afterEach(async () => {
  await closeApp();
  [storedValues, files, keychainEntries].forEach(store => store.clear());
  notifications.reset();
  resetNetwork();
  jest.clearAllMocks();
});
