import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {Screen} from '../components/base';
import {useSession} from '../contexts/SessionContext';
import {colors} from '../theme';
import {SignedInTabs} from './SignedInTabs';

const Stack = createNativeStackNavigator();

const THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.brand,
    background: colors.page,
  },
};

const SCREEN_BY_STATUS = {
  signedOut: {
    name: 'SignIn',
    getComponent: () => require('../screens/auth/SignInScreen').SignInScreen,
  },
  needsProfile: {
    name: 'FirstLogin',
    getComponent: () =>
      require('../screens/auth/FirstLoginScreen').FirstLoginScreen,
  },
  signedIn: {name: 'Tabs', component: SignedInTabs},
};

export const RootNavigator = () => {
  const {status} = useSession();

  if (status === 'loading') {
    return <Screen surface="dark" />;
  }
  return (
    <NavigationContainer theme={THEME}>
      <Stack.Navigator screenOptions={{headerShown: false, animation: 'fade'}}>
        <Stack.Screen key={status} {...SCREEN_BY_STATUS[status]} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};
