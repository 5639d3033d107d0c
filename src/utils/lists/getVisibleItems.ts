import type { List, ListItem } from '@/schemas/lists';

export function getVisibleItems({ hideChecked }: List, items: ListItem[]): ListItem[] {
  return hideChecked ? items.filter((item) => !item.checked) : items;
}
