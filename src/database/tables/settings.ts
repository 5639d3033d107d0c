import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { APPEARANCES } from '@/constants/settings';

/** At most one row. Without it, the defaults apply. */
export const preferencesTable = sqliteTable('preferences', {
  id: integer('id').primaryKey(),
  currencySymbol: text('currency_symbol'),
  defaultReminderTime: text('default_reminder_time').notNull(),
  appearance: text('appearance', { enum: APPEARANCES }).notNull(),
  backupEnabled: integer('backup_enabled', { mode: 'boolean' }).notNull(),
});

/** JSON values that belong to this installation and never enter a backup's data. */
export const deviceValuesTable = sqliteTable('device_values', {
  key: text('key').primaryKey(),
  json: text('json').notNull(),
});
