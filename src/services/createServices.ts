import { prepareDatabase } from '@/database/prepareDatabase';
import type { Adapters } from '@/interfaces/Adapters';

import { type BackupService, createBackupService } from './backup/createBackupService';
import { type BirthdayService, createBirthdayService } from './birthdays/createBirthdayService';
import {
  type ContactImportService,
  createContactImportService,
} from './birthdays/createContactImportService';
import { createListItemService, type ListItemService } from './lists/createListItemService';
import { createListService, type ListService } from './lists/createListService';
import { createMemoService, type MemoService } from './notes/createMemoService';
import { createQuoteService, type QuoteService } from './notes/createQuoteService';
import { createReminderService, type ReminderService } from './reminders/createReminderService';
import { createSearchService, type SearchService } from './search/createSearchService';
import {
  createPreferenceService,
  type PreferenceService,
} from './settings/createPreferenceService';
import { createUpgradeService, type UpgradeService } from './upgrade/createUpgradeService';
import { type ClipboardService, createClipboardService } from './vault/createClipboardService';
import {
  createPasswordImportService,
  type PasswordImportService,
} from './vault/createPasswordImportService';
import { createVaultService, type VaultService } from './vault/createVaultService';
import { createWidgetService, type WidgetService } from './widgets/createWidgetService';

export interface Services {
  adapters: Adapters;
  backup: BackupService;
  birthdays: BirthdayService;
  clipboard: ClipboardService;
  contactImport: ContactImportService;
  listItems: ListItemService;
  lists: ListService;
  memos: MemoService;
  passwordImport: PasswordImportService;
  preferences: PreferenceService;
  quotes: QuoteService;
  reminders: ReminderService;
  search: SearchService;
  upgrade: UpgradeService;
  vault: VaultService;
  widgets: WidgetService;
}

/** The composition root. Rejects when the database cannot be opened or migrated. */
export async function createServices(adapters: Adapters): Promise<Services> {
  void adapters.deleteTemporaryFiles();
  const database = adapters.openDatabase();
  await prepareDatabase(database);
  const context = { ...adapters, database };

  const preferences = createPreferenceService(context);
  const listItems = createListItemService(context);
  const lists = createListService(context, listItems);
  const birthdays = createBirthdayService(context);
  const contactImport = createContactImportService(context, birthdays, preferences);
  const memos = createMemoService(context);
  const quotes = createQuoteService(context);
  const search = createSearchService(context, {
    tableStores: [lists.store, listItems.store, birthdays.store],
    memos,
    quotes,
  });
  const vault = createVaultService(context);
  const upgrade = createUpgradeService(context);
  const clipboard = createClipboardService(context);
  const passwordImport = createPasswordImportService(context, vault);
  const widgets = createWidgetService(context, { birthdays, listItems, lists, preferences });
  const backup = createBackupService(context, {
    vault,
    preferences,
    restorableServices: [preferences, listItems, lists, birthdays, memos, quotes],
  });
  const reminders = createReminderService(context, {
    listStores: [lists.store, listItems.store],
    birthdayStore: birthdays.store,
  });

  return {
    adapters,
    backup,
    birthdays,
    clipboard,
    contactImport,
    listItems,
    lists,
    memos,
    passwordImport,
    preferences,
    quotes,
    reminders,
    search,
    upgrade,
    vault,
    widgets,
  };
}
