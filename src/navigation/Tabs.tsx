import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { BirthdaysScreen } from '@/screens/birthdays/BirthdaysScreen';
import { ListsScreen } from '@/screens/lists/ListsScreen';
import { NotesScreen } from '@/screens/notes/NotesScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { VaultScreen } from '@/screens/vault/VaultScreen';

import { renderVaultGate } from './renderVaultGate';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function Tabs(): ReactNode {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Lists" component={ListsScreen} />
      <Tab.Screen name="Vault" component={VaultScreen} layout={renderVaultGate} />
      <Tab.Screen name="Birthdays" component={BirthdaysScreen} />
      <Tab.Screen name="Notes" component={NotesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
