import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {BookScreen} from '../screens/main/book/BookScreen';
import {RecordsScreen} from '../screens/main/records/RecordsScreen';
import {RegionsScreen} from '../screens/main/regions/RegionsScreen';
import {SettingsScreen} from '../screens/main/settings/SettingsScreen';
import {StatsScreen} from '../screens/main/stats/StatsScreen';
import {TabBar} from './TabBar';
import type {TabRoutes} from './types';

const Tab = createBottomTabNavigator<TabRoutes>();

// With inline requires, getComponent evaluates a screen's modules when it first opens.
export function MainTabs(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{headerShown: false}}
      tabBar={props => <TabBar {...props} />}>
      <Tab.Screen name="Book" getComponent={() => BookScreen} />
      <Tab.Screen name="Regions" getComponent={() => RegionsScreen} />
      <Tab.Screen name="Records" getComponent={() => RecordsScreen} />
      <Tab.Screen name="Stats" getComponent={() => StatsScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}
