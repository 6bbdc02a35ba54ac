export {jpeg} from '../../server/testing/pictures';
export {createAccount, uniqueName} from './accounts';
export {storedValues} from './mocks/asyncStorage';
export {files} from './mocks/fileAccess';
export {keychainEntries} from './mocks/keychain';
export {notifications} from './mocks/notifyKit';
export {network} from './network';
export {photoOnPhone, willPick} from './photos';
export {
  currentRoute,
  navigate,
  recreateScreens,
  renderApp,
  renderHookSignedIn,
  renderScreen,
  renderSignedIn,
  restartApp,
  switchAccount,
} from './render';
