import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { LIST_ICONS, LIST_KINDS, LIST_TINTS } from '@/constants/lists';

export const listsTable = sqliteTable('lists', {
  id: text('id').primaryKey(),
  title: text('title').notNull(),
  kind: text('kind', { enum: LIST_KINDS }).notNull(),
  icon: text('icon', { enum: LIST_ICONS }).notNull(),
  tint: text('tint', { enum: LIST_TINTS }).notNull(),
  budgetCents: integer('budget_cents'),
  hideChecked: integer('hide_checked', { mode: 'boolean' }).notNull(),
  isTemplate: integer('is_template', { mode: 'boolean' }).notNull(),
  createdAt: text('created_at').notNull(),
  updatedAt: text('updated_at').notNull(),
});

export const listItemsTable = sqliteTable(
  'list_items',
  {
    id: text('id').primaryKey(),
    listId: text('list_id')
      .notNull()
      .references(() => listsTable.id, { onDelete: 'cascade' }),
    name: text('name').notNull(),
    quantity: real('quantity').notNull(),
    unitPrice: real('unit_price'),
    checked: integer('checked', { mode: 'boolean' }).notNull(),
    position: integer('position').notNull(),
    note: text('note').notNull(),
    reminderAt: text('reminder_at'),
  },
  (table) => [
    index('list_items_list_id_checked').on(table.listId, table.checked),
    index('list_items_reminder_at').on(table.reminderAt),
  ],
);

/** Source of suggestions. A row outlives the items that it was recorded from. */
export const itemHistoryTable = sqliteTable('item_history', {
  normalizedName: text('normalized_name').primaryKey(),
  name: text('name').notNull(),
  listKind: text('list_kind', { enum: LIST_KINDS }).notNull(),
  unitPrice: real('unit_price'),
  lastUsedAt: text('last_used_at').notNull(),
});
