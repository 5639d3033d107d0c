import * as fc from 'fast-check';

import { joinLines } from '@/utils/scan/joinLines';

test('joins lines with single spaces', () => {
  expect(joinLines([' I went  to ', '', 'the woods'])).toBe('I went to the woods');
});

test.each([
  [['the es-', 'sential facts'], 'the essential facts'],
  [['un\u00AD', 'believ‐', 'able'], 'unbelievable'],
  [['dé-', 'çu'], 'déçu'],
  [['IMPOR-', 'TANT'], 'IMPORTANT'],
])('removes the line-end hyphen in %j', (lines, expectedParagraph) => {
  expect(joinLines(lines)).toBe(expectedParagraph);
});

test.each([
  [['Anglo-', 'Saxon'], 'Anglo-Saxon'],
  [['1914-', '18'], '1914-18'],
  [['an X-', 'ray'], 'an X-ray'],
  [['mother-in-', 'law'], 'mother-in-law'],
  [['mother-', 'in-law'], 'mother-in-law'],
  [['wait -', 'no'], 'wait - no'],
  [['wait—', 'no'], 'wait—no'],
  [['to prac-'], 'to prac-'],
])('keeps the hyphen or dash in %j', (lines, expectedParagraph) => {
  expect(joinLines(lines)).toBe(expectedParagraph);
});

test('changes nothing but white space and hyphens', () => {
  const removeSpacesAndHyphens = (text: string) => text.replace(/[\s-]/g, '');
  const lineArbitrary = fc.string({ unit: fc.constantFrom('a', 'B', '1', '-', '—', ' ') });

  fc.assert(
    fc.property(fc.array(lineArbitrary), (lines) => {
      expect(removeSpacesAndHyphens(joinLines(lines))).toBe(removeSpacesAndHyphens(lines.join('')));
    }),
  );
});
