import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { TabBar } from './TabBar';
import type { TabRoutes } from './routes';

import { DiaryScreen } from '@/app/diary/DiaryScreen';
import { HomeScreen } from '@/app/home/HomeScreen';
import { SettingsScreen } from '@/app/settings/SettingsScreen';
import { StatsScreen } from '@/app/stats/StatsScreen';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Diary" component={DiaryScreen} />
      <Tabs.Screen name="Stats" component={StatsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
