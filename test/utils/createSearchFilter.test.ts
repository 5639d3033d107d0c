import * as fc from 'fast-check';

import { createSearchFilter } from '@/utils/createSearchFilter';

function isMatch(fields: string[], query: string) {
  const filterRecords = createSearchFilter<string[]>((record) => record);
  return filterRecords([fields], query).length === 1;
}

test.each([
  ['redi', 'Credit card'],
  ['card credit', 'Credit card'],
  ['  credit \t card ', 'Credit card'],
  ['credit', 'Crédit'],
  ['CAFÉ', 'cafe'],
  ['straße', 'Hauptstrasse'],
  ["mum's", 'Mum’s'],
  ['mum’s', "Mum's"],
  ['ｗｉｆｉ', 'WiFi'],
  ['饺子', '外婆的饺子馅'],
  ['饺子　外婆', '外婆的饺子馅'],
])('"%s" matches "%s"', (query, text) => {
  expect(isMatch([text], query)).toBe(true);
});

test('requires every word', () => {
  expect(isMatch(['Credit card'], 'credit union')).toBe(false);
});

test('matches words in different fields', () => {
  expect(isMatch(['Walden', 'Thoreau'], 'thoreau walden')).toBe(true);
});

test('does not match one word across two fields', () => {
  expect(isMatch(['sun', 'flower'], 'sunflower')).toBe(false);
});

describe.each(['%', '_', "'", '"', '.', '.*', '[a-z]', '(', '\\', '^', '$', 'a|b', 'a?'])(
  'the query %s',
  (query) => {
    test('matches itself', () => {
      expect(isMatch([`x${query}y`], query)).toBe(true);
    });

    test('is not a pattern', () => {
      expect(isMatch(['abc'], query)).toBe(false);
    });
  },
);

test('keeps every item for a blank query', () => {
  expect(isMatch(['Milk'], '  ')).toBe(true);
});

test('reads the fields of an item once for any number of queries', () => {
  const getFields = jest.fn((item: { name: string }) => [item.name]);
  const filterItems = createSearchFilter(getFields);
  const items = [{ name: 'Milk' }, { name: 'Bread' }];

  filterItems(items, 'm');
  filterItems([...items], 'mi');

  expect(getFields).toHaveBeenCalledTimes(2);
});

test('any part of a text matches that text', () => {
  const text = fc.string({ unit: 'grapheme' });
  fc.assert(
    fc.property(text, text, text, (prefix, part, suffix) =>
      isMatch([prefix + part + suffix], part),
    ),
  );
});
