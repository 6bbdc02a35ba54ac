import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {ActivitySync} from '../components/activity/ActivitySync';
import {CalendarSync} from '../components/calendar/CalendarSync';
import {Reminders} from '../components/reminders/Reminders';
import {TabBar} from './TabBar';
import {TABS} from './tabs';
import {TabStack} from './TabStack';

const Tabs = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

export const SignedInTabs = () => (
  <>
    <ActivitySync />
    <CalendarSync />
    <Reminders />
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      {TABS.map(({name, root}) => (
        <Tabs.Screen key={name} name={name}>
          {() => <TabStack root={root} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  </>
);
