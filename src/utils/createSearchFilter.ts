import { getQueryWords } from './getQueryWords';
import { normalizeSearchText } from './normalizeSearchText';

type SearchFilter<Item> = <Match extends Item>(items: Match[], query: string) => Match[];

/**
 * Returns a filter that keeps the items whose fields contain every word of the query, in any
 * order. Normalised text is cached by object identity, so items must be immutable.
 */
export function createSearchFilter<Item extends object>(
  getFields: (item: Item) => string[],
): SearchFilter<Item> {
  const searchTextCache = new WeakMap<Item, string>();

  function getSearchText(item: Item): string {
    let searchText = searchTextCache.get(item);
    if (searchText === undefined) {
      searchText = normalizeSearchText(getFields(item).join('\n'));
      searchTextCache.set(item, searchText);
    }
    return searchText;
  }

  return (items, query) => {
    const words = getQueryWords(query);
    if (words.length === 0) return items;
    return items.filter((item) => {
      const searchText = getSearchText(item);
      return words.every((word) => searchText.includes(word));
    });
  };
}
