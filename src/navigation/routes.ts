import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { VaultEntryType } from '@/schemas/vault';

export type TabParamList = {
  Lists: undefined;
  Vault: undefined;
  Birthdays: undefined;
  Notes: undefined;
  Settings: undefined;
};

/** Parameters carry ids and flags only, never a user's text. */
export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ListDetail: { listId: string; shouldFocusInput?: boolean };
  PersonEdit: { personId?: string };
  ContactsImport: undefined;
  MemoEdit: { memoId?: string };
  /** A new quote starts with the book and author of the quote `bookQuoteId`. */
  QuoteEdit: { quoteId?: string; bookQuoteId?: string };
  Search: undefined;
  WidgetList: { widgetId: string };
  VaultEntry: { entryId: string };
  VaultEntryEdit: { entryType: VaultEntryType; entryId?: string };
  VaultHealth: undefined;
  VaultImport: undefined;
  Passphrase: undefined;
  Backup: undefined;
  UpcomingReminders: undefined;
  Upgrade: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types useNavigation().
    interface RootParamList extends RootStackParamList {}
  }
}
