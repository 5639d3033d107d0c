import type { List } from '@/schemas/lists';
import type { NewItem } from '@/services/lists/createListItemService';
import { readListItems } from '@/services/lists/listItemQueries';

import { createTestServices, type TestDevice } from './createTestDevice';

/** Starts the services with one list, "Weekly". A string in `newItems` is an item name. */
export async function createListFixture(
  newItems: (string | NewItem)[] = [],
  fields: Partial<List> = {},
  device?: TestDevice,
) {
  const services = await createTestServices(device);
  const list = services.lists.createList({ title: 'Weekly', ...fields });
  const items = services.listItems.addItems(
    list.id,
    newItems.map((item) => (typeof item === 'string' ? { name: item } : item)),
  );
  const readSavedItems = () => readListItems(services.device.database, list.id);
  return {
    ...services,
    list,
    items,
    readSavedItems,
    readSavedNames: () => readSavedItems().map(({ name }) => name),
    getItem: (name: string) => items.find((item) => item.name === name)!,
    setDiskFull: () => services.device.sqlite.store.setState({ isDiskFull: true }),
  };
}

export function createItemNames(count: number) {
  return Array.from({ length: count }, (_, index) => `Item #${index + 1}`);
}
