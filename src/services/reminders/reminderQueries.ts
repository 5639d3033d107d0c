import { and, eq, gt, sql } from 'drizzle-orm';

import type { Database } from '@/database/Database';
import { peopleTable } from '@/database/tables/birthdays';
import { listItemsTable, listsTable } from '@/database/tables/lists';
import type { ItemReminder, ReminderData } from '@/utils/reminders/planNotifications';

export function readItemReminders(database: Database): ItemReminder[] {
  // Unlike IS NOT NULL, a range condition makes SQLite use the reminder_at index.
  const hasReminder = gt(listItemsTable.reminderAt, '');
  return database
    .select({
      itemId: listItemsTable.id,
      itemName: listItemsTable.name,
      listId: listsTable.id,
      listTitle: listsTable.title,
      reminderAt: sql<string>`${listItemsTable.reminderAt}`,
    })
    .from(listItemsTable)
    .innerJoin(listsTable, eq(listsTable.id, listItemsTable.listId))
    .where(and(hasReminder, eq(listItemsTable.checked, false), eq(listsTable.isTemplate, false)))
    .all();
}

export function readReminderData(database: Database): ReminderData {
  return {
    itemReminders: readItemReminders(database),
    people: database.select().from(peopleTable).all(),
  };
}
