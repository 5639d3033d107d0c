import * as fc from 'fast-check';

import { normalizeSearchText } from '@/utils/normalizeSearchText';

test.each([
  ['case', 'MiLK', 'milk'],
  ['precomposed accents', 'Crédit Việt', 'credit viet'],
  ['combining accents', 'Cre\u0301dit', 'credit'],
  ['ß', 'Straße STRAẞE', 'strasse strasse'],
  ['ł', 'Łódź', 'lodz'],
  ['ø', 'Øresund', 'oresund'],
  ['đ', 'Đorđe', 'dorde'],
  ['ligatures', 'Œuf Ærø ﬁn', 'oeuf aero fin'],
  ['the Turkish i', 'İzmir Işık', 'izmir isik'],
  ['the final sigma', 'ΟΔΟΣ οδός', 'οδοσ οδοσ'],
  ['full-width forms', 'ＡＢＣ　１２３', 'abc 123'],
  ['curly single quotes', '‘it’s’', "'it's'"],
  ['curly double quotes', '“a” „b“', '"a" "b"'],
  ['soft hyphens and zero-width spaces', 'des\u00adper\u200bation', 'desperation'],
  ['dashes', '12–13—14', '12-13-14'],
])('folds %s', (_, text, expectedText) => {
  expect(normalizeSearchText(text)).toBe(expectedText);
});

test('leaves Chinese characters unchanged', () => {
  expect(normalizeSearchText('外婆的饺子')).toBe('外婆的饺子');
});

test('is idempotent', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      const normalizedText = normalizeSearchText(text);

      expect(normalizeSearchText(normalizedText)).toBe(normalizedText);
    }),
  );
});
