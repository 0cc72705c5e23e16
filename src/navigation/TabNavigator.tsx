import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';

import {useReminderLifecycle} from '../hooks/reminders/useReminderLifecycle';
import {DiaryScreen} from '../screens/diary/DiaryScreen';
import {ExercisesScreen} from '../screens/exercises/ExercisesScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {TodayScreen} from '../screens/today/TodayScreen';
import type {TabParamList} from '../types/navigation';
import {FloatingTabBar} from './FloatingTabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <FloatingTabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  useReminderLifecycle();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Diary" component={DiaryScreen} />
      <Tab.Screen name="Exercises" component={ExercisesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
