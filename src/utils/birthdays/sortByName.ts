import { normalizeSearchText } from '@/utils/normalizeSearchText';

/** Ignores case and accents. It avoids `localeCompare`, which is a native call on Hermes. */
export function sortByName<Item extends { name: string }>(items: Item[]): Item[] {
  return items
    .map((item) => ({ item, sortKey: normalizeSearchText(item.name) }))
    .sort((first, second) => {
      if (first.sortKey === second.sortKey) return 0;
      return first.sortKey < second.sortKey ? -1 : 1;
    })
    .map(({ item }) => item);
}
