import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { BackupScreen } from '@/screens/backup/BackupScreen';
import { ContactsImportScreen } from '@/screens/birthdays/ContactsImportScreen';
import { PersonEditScreen } from '@/screens/birthdays/PersonEditScreen';
import { ListDetailScreen } from '@/screens/lists/ListDetailScreen';
import { MemoEditScreen } from '@/screens/notes/MemoEditScreen';
import { QuoteEditScreen } from '@/screens/notes/QuoteEditScreen';
import { SearchScreen } from '@/screens/search/SearchScreen';
import { AboutScreen } from '@/screens/settings/AboutScreen';
import { UpcomingRemindersScreen } from '@/screens/settings/UpcomingRemindersScreen';
import { UpgradeScreen } from '@/screens/upgrade/UpgradeScreen';
import { PassphraseScreen } from '@/screens/vault/PassphraseScreen';
import { VaultEntryEditScreen } from '@/screens/vault/VaultEntryEditScreen';
import { VaultEntryScreen } from '@/screens/vault/VaultEntryScreen';
import { VaultHealthScreen } from '@/screens/vault/VaultHealthScreen';
import { VaultImportScreen } from '@/screens/vault/VaultImportScreen';
import { WidgetListScreen } from '@/screens/widgets/WidgetListScreen';

import { renderVaultGate } from './renderVaultGate';
import type { RootStackParamList } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen
        name="ListDetail"
        component={ListDetailScreen}
        getId={({ params }) => params.listId}
      />
      <Stack.Screen
        name="PersonEdit"
        component={PersonEditScreen}
        getId={({ params }) => params.personId}
      />
      <Stack.Screen name="WidgetList" component={WidgetListScreen} />
      <Stack.Screen name="UpcomingReminders" component={UpcomingRemindersScreen} />
      <Stack.Screen
        name="Upgrade"
        component={UpgradeScreen}
        options={{ animation: 'slide_from_bottom' }}
      />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen
        name="MemoEdit"
        component={MemoEditScreen}
        getId={({ params }) => params.memoId}
      />
      <Stack.Screen
        name="QuoteEdit"
        component={QuoteEditScreen}
        getId={({ params }) => params.quoteId}
      />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="ContactsImport" component={ContactsImportScreen} />
      <Stack.Group screenLayout={renderVaultGate}>
        <Stack.Screen name="VaultEntry" component={VaultEntryScreen} />
        <Stack.Screen name="VaultHealth" component={VaultHealthScreen} />
        <Stack.Screen name="VaultEntryEdit" component={VaultEntryEditScreen} />
        <Stack.Screen name="VaultImport" component={VaultImportScreen} />
        <Stack.Screen name="Passphrase" component={PassphraseScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
