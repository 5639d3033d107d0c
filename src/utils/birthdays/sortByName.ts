import { compareStrings } from '@/utils/compareStrings';
import { normalizeSearchText } from '@/utils/normalizeSearchText';

/** Ignores case and accents. */
export function sortByName<Item extends { name: string }>(items: Item[]): Item[] {
  return items
    .map((item) => ({ item, sortKey: normalizeSearchText(item.name) }))
    .sort((first, second) => compareStrings(first.sortKey, second.sortKey))
    .map(({ item }) => item);
}
