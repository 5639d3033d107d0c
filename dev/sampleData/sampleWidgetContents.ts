import type { ListContent, WidgetContent, WidgetItem } from '@/interfaces/WidgetContent';

const ITEMS: WidgetItem[] = [
  { id: 'milk', label: 'Milk ×2', priceText: '$6.98' },
  { id: 'bread', label: 'Bread', priceText: null },
  { id: 'coffee', label: 'Coffee beans', priceText: '$12.50' },
  { id: 'candles', label: 'Birthday candles', priceText: '$2.20' },
  { id: 'yoghurt', label: 'Yoghurt ×4', priceText: '$4.20' },
  { id: 'avocados', label: 'Avocados ×3', priceText: '$3.87' },
  { id: 'basil', label: 'Basil', priceText: null },
  { id: 'oil', label: 'Olive oil', priceText: '$8.99' },
];

const LIST: ListContent = {
  type: 'list',
  listId: 'weekly',
  title: 'Weekly',
  itemCount: 14,
  uncheckedCount: 11,
  items: ITEMS,
  hasSaveFailed: false,
};

/** One content for each state of the widgets. The picker previews show `list` and `birthdays`. */
export const SAMPLE_WIDGET_CONTENTS = {
  list: LIST,
  listEmpty: { ...LIST, itemCount: 0, uncheckedCount: 0, items: [] },
  listCompleted: { ...LIST, uncheckedCount: 0, items: [] },
  saveFailed: { ...LIST, hasSaveFailed: true },
  listNotSelected: { type: 'listNotSelected' },
  listDeleted: { type: 'listDeleted' },
  birthdays: {
    type: 'birthdays',
    birthdays: [
      { personId: 'maya', name: 'Maya', dateText: 'Jan 8', daysLeft: 0 },
      { personId: 'grandma', name: 'Grandma', dateText: 'Jan 15', daysLeft: 7 },
      { personId: 'tomas', name: 'Tomás', dateText: 'Jan 27', daysLeft: 19 },
      { personId: 'priya', name: 'Priya', dateText: 'Feb 11', daysLeft: 34 },
      { personId: 'wei', name: 'Uncle Wei', dateText: 'Sep 15', daysLeft: 250 },
    ],
  },
  birthdaysEmpty: { type: 'birthdays', birthdays: [] },
  startupFailed: { type: 'startupFailed' },
} satisfies Record<string, WidgetContent>;
