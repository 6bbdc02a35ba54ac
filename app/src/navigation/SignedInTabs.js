import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useDeferredValue} from 'react';
import {ActivitySync} from '../components/activity/ActivitySync';
import {CalendarSync} from '../components/calendar/CalendarSync';
import {Reminders} from '../components/reminders/Reminders';
import {TabBar} from './TabBar';
import {TABS} from './tabs';
import {TabStack} from './TabStack';

const Tabs = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

/** It starts once the first screen has been drawn. */
const BackgroundWork = () =>
  useDeferredValue(true, false) && (
    <>
      <ActivitySync />
      <CalendarSync />
      <Reminders />
    </>
  );

export const SignedInTabs = () => (
  <>
    <BackgroundWork />
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      {TABS.map(({name, root}) => (
        <Tabs.Screen key={name} name={name}>
          {() => <TabStack root={root} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  </>
);
