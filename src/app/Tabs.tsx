import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { AboveTabsContext } from '@/components/Screen';
import { AgendaScreen } from '@/features/agenda/components/AgendaScreen';
import { CommissionsScreen } from '@/features/commissions/components/CommissionsScreen';
import { PollsScreen } from '@/features/polls/components/PollsScreen';
import { SettingsScreen } from '@/features/settings/components/SettingsScreen';

import type { TabRoutes } from './routes';
import { getScreenOptions } from './screenOptions';
import { TabBar } from './TabBar';

// Without this a browser leaves the hidden tabs within reach of the keyboard.
if (Platform.OS === 'web') enableScreens();

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactNode {
  return (
    <AboveTabsContext value>
      <Tab.Navigator
        backBehavior="history"
        screenOptions={getScreenOptions}
        tabBar={(props) => <TabBar {...props} />}>
        <Tab.Screen name="Agenda" component={AgendaScreen} />
        <Tab.Screen name="Commissions" component={CommissionsScreen} />
        <Tab.Screen name="Polls" component={PollsScreen} />
        <Tab.Screen name="Settings" component={SettingsScreen} />
      </Tab.Navigator>
    </AboveTabsContext>
  );
}
