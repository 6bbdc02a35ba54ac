import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {BottomEdgeContext} from '../components/base/clearance';
import {IncomingLinks} from '../components/shares/IncomingLinks';
import {hidesTabBar, routes} from './routes';

const Stack = createNativeStackNavigator();

const withBottomEdge = ({route, children}) => (
  <BottomEdgeContext value={hidesTabBar(route.name) ? 'homeBar' : 'tabBar'}>
    {children}
  </BottomEdgeContext>
);

const withLinks = ({navigation, children}) => (
  <>
    {children}
    <IncomingLinks navigation={navigation} />
  </>
);

/** Every stack knows every screen, so Back never leaves the tab. */
export const TabStack = ({root}) => (
  <Stack.Navigator
    initialRouteName={root}
    screenOptions={{headerShown: false}}
    layout={withLinks}
    screenLayout={withBottomEdge}>
    {routes.map(route => (
      <Stack.Screen key={route.name} {...route} />
    ))}
  </Stack.Navigator>
);
