import { DEFAULT_REMINDER_TIME } from '@/constants/settings';
import type { Database } from '@/database/Database';
import { preferencesTable } from '@/database/tables/settings';
import { type Preferences, preferencesSchema } from '@/schemas/settings';

const PREFERENCES_ROW_ID = 1;

const DEFAULT_PREFERENCES: Preferences = {
  currencySymbol: null,
  defaultReminderTime: DEFAULT_REMINDER_TIME,
  appearance: 'system',
  backupEnabled: false,
};

export function readPreferences(database: Database): Preferences {
  const row = database.select().from(preferencesTable).get();
  return row ? preferencesSchema.parse(row) : DEFAULT_PREFERENCES;
}

export function writePreferences(database: Database, preferences: Preferences): void {
  database
    .insert(preferencesTable)
    .values({ id: PREFERENCES_ROW_ID, ...preferences })
    .onConflictDoUpdate({ target: preferencesTable.id, set: preferences })
    .run();
}
