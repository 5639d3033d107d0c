import * as fc from 'fast-check';

import { createExcerpt } from '@/utils/search/createExcerpt';
import { createMatchFinder } from '@/utils/search/createMatchFinder';

const VISIBLE_LENGTH = 48;

/** Returns the excerpt with each match in square brackets. */
function formatExcerpt(text: string, query: string) {
  return createExcerpt(text, createMatchFinder(text)(query), VISIBLE_LENGTH)
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

test.each([
  ['Lentil soup', '', 'Lentil soup'],
  ['Lentil soup', 'soup len', '[Len]til [soup]'],
  ['Le Crédit', 'credit', 'Le [Crédit]'],
  ['Cafe\u0301 noir', 'cafe', '[Cafe\u0301] noir'],
  ['Straße 12', '12', 'Straße [12]'],
  ['Straße', 'stras', '[Straß]e'],
  ['🎂🎂 cake', 'cake', '🎂🎂 [cake]'],
  ['外婆的饺子', '饺子', '外婆的[饺子]'],
  ['notebook', 'notebook ebo', '[notebook]'],
  ['one\n\ntwo', 'two', 'one [two]'],
])('marks %j for the query "%s" as "%s"', (text, query, expectedText) => {
  expect(formatExcerpt(text, query)).toBe(expectedText);
});

test('starts at a word shortly before a match that would be truncated', () => {
  const text = `${'Lorem ipsum. '.repeat(1000)}Then the market for lemon tart.`;

  expect(formatExcerpt(text, 'lemon')).toBe('…the market for [lemon] tart.');
});

test('does not start inside a surrogate pair', () => {
  expect(formatExcerpt(`${'🎂'.repeat(40)}-cake`, 'cake')).toBe(`…${'🎂'.repeat(9)}-[cake]`);
});

test('returns 600 characters of a 1 MB line', () => {
  expect(formatExcerpt('a'.repeat(1_000_000), 'a').replace(/[[\]]/g, '')).toHaveLength(600);
});

test('the segments of a short text concatenate to that text', () => {
  const word = fc.string({ unit: 'binary' }).map((text) => text.replace(/\s/g, ''));
  fc.assert(
    fc.property(word, word, word, (prefix, query, suffix) => {
      const text = prefix + query + suffix;

      const segments = createExcerpt(text, createMatchFinder(text)(query), text.length);

      expect(segments.map((segment) => segment.text).join('')).toBe(text);
    }),
  );
});
