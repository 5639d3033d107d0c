import type { List } from '@/schemas/lists';
import type { Services } from '@/services/createServices';
import type { NewItem } from '@/services/lists/createListItemService';
import { addCalendarDays, getCalendarDate } from '@/utils/calendarDate';
import { createPlainItem, parseItemLine } from '@/utils/lists/parseItemLine';

import type { SampleDataSet } from './SampleDataSet';
import { SAMPLE_LISTS, type SampleItem } from './sampleLists';

function createNewItem({ line, reminder, ...fields }: SampleItem, listKind: List['kind']): NewItem {
  const parsedItem = listKind === 'shopping' ? parseItemLine(line, '.') : createPlainItem(line);
  if (!reminder) return { ...parsedItem, ...fields };
  const date = addCalendarDays(getCalendarDate(new Date()), reminder.dayOffset);
  return { ...parsedItem, ...fields, reminderAt: `${date}T${reminder.clockTime}` };
}

export function addSampleLists({ lists, listItems }: Services, dataSet: SampleDataSet): void {
  // The newest list is shown first.
  for (const { items, ...fields } of [...SAMPLE_LISTS[dataSet]].reverse()) {
    const list = lists.createList(fields);
    listItems.addItems(
      list.id,
      items.map((item) => createNewItem(item, list.kind)),
    );
  }
}
