import {NavigationContainer, navigationRef} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {
  act,
  cleanup,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {writeSignIn} from '../src/api/keychain';
import {sessionStore, signIn, signOut} from '../src/api/session';
import {useOverlays} from '../src/components/base/overlays/store';
import {createSession} from './accounts';

// Longer than the delay with which the query cache is written.
const LAST_WRITES_MS = 80;
const Stack = createNativeStackNavigator();

let running = null;

const navigationReady = () =>
  waitFor(() => expect(navigationRef.isReady()).toBe(true));

async function launch(element) {
  running = element;
  render(element);
  await navigationReady();
}

const rememberSignIn = async account =>
  account && writeSignIn(await createSession(account.credential));

/** Opens the whole app, signed in as `account` if one is given. */
export async function renderApp(account) {
  const {App} = require('../App');
  await rememberSignIn(account);
  await launch(<App />);
}

/** Goes to a screen within the current tab, or to a tab such as 'HorsesTab'. */
export const navigate = (name, params) =>
  act(async () => navigationRef.navigate(name, params));

export const currentRoute = () => navigationRef.getCurrentRoute();

/** Opens the whole app as `account`, then the named screen. */
export async function renderScreen(account, name, params) {
  await renderApp(account);
  await navigate(name, params);
}

/** Renders one element as `account`, among the app's providers. */
export async function renderSignedIn(account, element) {
  const {OverlayHost} = require('../src/components/base');
  const {
    SessionProvider,
    useSession,
  } = require('../src/contexts/SessionContext');
  const Page = () => element;
  const Gate = () =>
    useSession().status === 'signedIn' && (
      <NavigationContainer>
        <Stack.Navigator screenOptions={{headerShown: false}}>
          <Stack.Screen name="Test" component={Page} />
        </Stack.Navigator>
      </NavigationContainer>
    );

  await rememberSignIn(account);
  await launch(
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <SessionProvider>
          <Gate />
          <OverlayHost />
        </SessionProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>,
  );
}

/** Runs a hook as `account`; `current` is its latest result, across restarts. */
export async function renderHookSignedIn(account, useHook) {
  const result = {current: undefined};
  const Probe = () => {
    result.current = useHook();
    return null;
  };
  await renderSignedIn(account, <Probe />);
  return result;
}

/** Strings outside a Text, which a browser draws and a phone refuses. */
const looseText = (nodes, parent) =>
  [nodes ?? []].flat().flatMap(node => {
    if (typeof node !== 'string') {
      return looseText(node.children, node.type);
    }
    return parent === 'Text' ? [] : [`"${node}" in ${parent}`];
  });

export async function closeApp() {
  const loose = running ? looseText(screen.toJSON()) : [];
  await act(async () => cleanup());
  running = null;
  sessionStore.setState(sessionStore.getInitialState());
  useOverlays.setState(useOverlays.getInitialState());
  expect(loose).toEqual([]);
}

/** Closes the app and opens it again, with only what the phone has stored. */
export async function restartApp() {
  const element = running;
  await act(() => new Promise(done => setTimeout(done, LAST_WRITES_MS)));
  await closeApp();
  await launch(element);
}

/** As when Android destroys the activity, and keeps the process for the next. */
export async function recreateScreens() {
  await act(async () => cleanup());
  await launch(running);
}

/** Signs out, and in as `account`, while the app stays open. */
export async function switchAccount({credential}) {
  await act(signOut);
  await act(() => signIn({provider: 'local', credential}));
  await navigationReady();
}
