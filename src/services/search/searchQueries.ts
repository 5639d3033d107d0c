import { desc } from 'drizzle-orm';

import type { Database } from '@/database/Database';
import { giftIdeasTable, peopleTable } from '@/database/tables/birthdays';
import { listItemsTable, listsTable } from '@/database/tables/lists';
import type { SearchRecords } from '@/utils/search/findSearchResults';

/** Lists come before templates, and unchecked items before checked ones. */
export function readListRecords(database: Database): Pick<SearchRecords, 'lists' | 'items'> {
  const lists = database
    .select()
    .from(listsTable)
    .orderBy(listsTable.isTemplate, desc(listsTable.createdAt))
    .all();
  const listsById = new Map(lists.map((list) => [list.id, list]));
  const { id, listId, name, note, checked } = listItemsTable;
  const items = database
    .select({ id, listId, name, note, checked })
    .from(listItemsTable)
    .orderBy(checked, name)
    .all()
    .flatMap((item) => {
      const list = listsById.get(item.listId);
      return list ? { ...item, list } : [];
    });
  return { lists, items };
}

/** Gift ideas that have not been given come first. */
export function readBirthdayRecords(
  database: Database,
): Pick<SearchRecords, 'people' | 'giftIdeas'> {
  const people = database.select().from(peopleTable).orderBy(peopleTable.name).all();
  const peopleById = new Map(people.map((person) => [person.id, person]));
  const giftIdeas = database
    .select()
    .from(giftIdeasTable)
    .orderBy(giftIdeasTable.given, giftIdeasTable.text)
    .all()
    .flatMap((giftIdea) => {
      const person = peopleById.get(giftIdea.personId);
      return person ? { ...giftIdea, person } : [];
    });
  return { people, giftIdeas };
}
