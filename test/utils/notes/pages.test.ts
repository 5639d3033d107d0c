import * as fc from 'fast-check';

import { formatPage, sortByPage } from '@/utils/notes/pages';

function sortPages(pages: string[]) {
  return sortByPage(pages.map((page) => ({ page }))).map(({ page }) => page);
}

test.each([
  ['9', '10'],
  ['12', '12-13'],
  ['12–13', '13'],
  ['v', 'ix'],
  ['ix', 'XIV'],
  ['xl', 'l'],
  ['xiv-xv', '1'],
  ['p. 9', '10'],
  ['Page 9', '10'],
  ['p9', '10'],
  ['S. 9', '10'],
  ['pg. 9', '10'],
  ['９', '10'],
  ['12a', '13'],
  ['3:9', '3:16'],
  ['999', 'Chapter 2'],
  ['Chapter 2', 'Chapter 10'],
  ['Epilogue', ''],
])('sorts "%s" before "%s"', (firstPage, secondPage) => {
  expect(sortPages([secondPage, firstPage])).toEqual([firstPage, secondPage]);
});

test('sorts to one order from any input order', () => {
  const expectedPages = ['iv', 'ix', 'xiv', '9', '10', '12', '12-13', '100', 'Loc. 7', ''];
  fc.assert(
    fc.property(fc.shuffledSubarray(expectedPages, { minLength: 10 }), (pages) => {
      expect(sortPages(pages)).toEqual(expectedPages);
    }),
  );
});

test('keeps every item for arbitrary page text', () => {
  fc.assert(
    fc.property(fc.array(fc.string({ unit: 'binary' })), (pages) => {
      expect(sortPages(pages).sort()).toEqual([...pages].sort());
    }),
  );
});

test.each([
  ['412', 'p. 412'],
  ['xiv', 'p. xiv'],
  ['12-13', 'pp. 12-13'],
  ['12 – 13', 'pp. 12 – 13'],
  ['p. 12', 'p. 12'],
  ['Chapter 3', 'Chapter 3'],
  ['45%', '45%'],
  ['', ''],
])('formats "%s" as "%s"', (page, expectedText) => {
  expect(formatPage(page)).toBe(expectedText);
});
