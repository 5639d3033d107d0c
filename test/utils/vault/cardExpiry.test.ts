import * as fc from 'fast-check';

import {
  insertExpirySeparator,
  normalizeCardExpiry,
  parseCardExpiry,
} from '@/utils/vault/cardExpiry';

test.each([
  '08/29',
  '8/29',
  '0829',
  '829',
  '082029',
  ' 08 / 2029 ',
  '08-29',
  '8.2029',
  '2029-08',
  '2029-08-31',
  'Aug 29',
  'August,2029',
  '０８／２９',
])('normalises "%s" to 08/29', (text) => {
  expect(normalizeCardExpiry(text)).toBe('08/29');
});

test('a card is valid until the last day of its month', () => {
  expect(parseCardExpiry('02/28')).toBe('2028-02-29');
});

test.each(['', '13/29', '00/29', '08', '08/2', '2029', '08/1999', 'see card', 'soon 29'])(
  'rejects "%s"',
  (text) => {
    expect(parseCardExpiry(text)).toBeNull();
  },
);

test('rejects a 1 MB line', () => {
  expect(parseCardExpiry('1 '.repeat(500_000))).toBeNull();
});

test('normalising never changes the parsed date', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'00112289/- '), maxLength: 8 });

  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(parseCardExpiry(normalizeCardExpiry(text))).toBe(parseCardExpiry(text));
    }),
    { numRuns: 1000 },
  );
});

test.each([
  ['08', '08'],
  ['082', '08/2'],
  ['08/', '08/'],
  ['829', '829'],
])('typing "%s" shows "%s"', (text, expectedText) => {
  expect(insertExpirySeparator(text)).toBe(expectedText);
});
