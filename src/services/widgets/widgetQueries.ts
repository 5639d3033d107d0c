import { and, count, eq, type SQL } from 'drizzle-orm';

import { MAX_WIDGET_BIRTHDAY_COUNT, MAX_WIDGET_ITEM_COUNT } from '@/constants/widgets';
import type { Database } from '@/database/Database';
import { peopleTable } from '@/database/tables/birthdays';
import { listItemsTable, listsTable } from '@/database/tables/lists';
import type { ListContent, WidgetBirthday, WidgetItem } from '@/interfaces/WidgetContent';
import type { List, ListItem } from '@/schemas/lists';
import { getUpcomingBirthdays } from '@/utils/birthdays/getUpcomingBirthdays';
import { getCalendarDate } from '@/utils/calendarDate';
import type { Formatters } from '@/utils/createFormatters';
import { getLocalDateTime } from '@/utils/lists/localDateTime';
import { summarizeItem } from '@/utils/lists/summarizeItem';

function countItems(database: Database, condition: SQL | undefined): number {
  const row = database.select({ itemCount: count() }).from(listItemsTable).where(condition).get();
  return row?.itemCount ?? 0;
}

function formatItem(item: ListItem, listKind: List['kind'], formatters: Formatters): WidgetItem {
  const { quantityText, totalText } = summarizeItem(item, getLocalDateTime(new Date()), formatters);
  return {
    id: item.id,
    label: quantityText ? `${item.name} ${quantityText}` : item.name,
    priceText: listKind === 'shopping' ? totalText : null,
  };
}

export function readItem(database: Database, itemId: string): ListItem | undefined {
  return database.select().from(listItemsTable).where(eq(listItemsTable.id, itemId)).get();
}

/** Returns null when no list has `listId`. */
export function readWidgetList(
  database: Database,
  listId: string,
  formatters: Formatters,
): Omit<ListContent, 'type' | 'hasSaveFailed'> | null {
  const list = database.select().from(listsTable).where(eq(listsTable.id, listId)).get();
  if (!list) return null;
  const listCondition = eq(listItemsTable.listId, listId);
  const uncheckedCondition = and(listCondition, eq(listItemsTable.checked, false));
  const items = database
    .select()
    .from(listItemsTable)
    .where(uncheckedCondition)
    .orderBy(listItemsTable.position)
    .limit(MAX_WIDGET_ITEM_COUNT)
    .all();
  return {
    listId,
    title: list.title,
    itemCount: countItems(database, listCondition),
    uncheckedCount: countItems(database, uncheckedCondition),
    items: items.map((item) => formatItem(item, list.kind, formatters)),
  };
}

export function readWidgetBirthdays(database: Database, formatters: Formatters): WidgetBirthday[] {
  const people = database.select().from(peopleTable).all();
  return getUpcomingBirthdays(people, getCalendarDate(new Date()))
    .slice(0, MAX_WIDGET_BIRTHDAY_COUNT)
    .map(({ person, occurrenceDate, daysLeft }) => ({
      personId: person.id,
      name: person.name,
      dateText: formatters.formatDate(occurrenceDate, 'monthDay'),
      daysLeft,
    }));
}
