import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {BottomEdgeContext} from '../components/base/clearance';
import {hidesTabBar, routes} from './routes';

const Stack = createNativeStackNavigator();

const withBottomEdge = ({route, children}) => (
  <BottomEdgeContext value={hidesTabBar(route.name) ? 'homeBar' : 'tabBar'}>
    {children}
  </BottomEdgeContext>
);

/** Every stack knows every screen, so Back never leaves the tab. */
export const TabStack = ({root}) => (
  <Stack.Navigator
    initialRouteName={root}
    screenOptions={{headerShown: false}}
    screenLayout={withBottomEdge}>
    {routes.map(route => (
      <Stack.Screen key={route.name} {...route} />
    ))}
  </Stack.Navigator>
);
