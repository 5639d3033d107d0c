import * as fc from 'fast-check';

import { formatListText } from '@/utils/lists/formatListText';
import { parseItemText } from '@/utils/lists/parseItemText';

const OPTIONS = { listKind: 'shopping', decimalSeparator: '.', currencySymbol: '$' } as const;
const LIST = { title: 'Weekly', kind: 'shopping' } as const;
const MILK = { name: 'Milk', quantity: 2, unitPrice: 3.5, checked: true, note: 'Whole\nNot UHT' };

test('has a heading, a line per item and its note', () => {
  expect(formatListText(LIST, [MILK], '.')).toBe(
    'Weekly:\n☑ Milk ×2 @ 3.50\n    ↳ Whole\n    ↳ Not UHT',
  );
});

test('has no amounts for a to-do list', () => {
  expect(formatListText({ ...LIST, kind: 'todo' }, [{ ...MILK, note: '' }], '.')).toBe(
    'Weekly:\n☑ Milk',
  );
});

test('parses back with its notes', () => {
  expect(parseItemText(formatListText(LIST, [MILK], '.'), OPTIONS)).toMatchObject({
    items: [{ note: 'Whole\nNot UHT' }],
  });
});

test('keeps a number that starts the title', () => {
  expect(formatListText({ ...LIST, title: '1. Mai' }, [], '.')).toBe('1. Mai:');
});

test.each(['1. Mai', '- Weekly', '✅ Weekly'])(
  'the title "%s" does not parse as an item',
  (title) => {
    const text = formatListText({ ...LIST, title }, [MILK], '.');

    expect(parseItemText(text, OPTIONS)).toMatchObject({ items: [{ name: 'Milk' }] });
  },
);

test('parses back to the same names, quantities and prices with either decimal separator', () => {
  const word = fc
    .string({
      unit: fc.constantFrom(...'abxX×é乳🥛%&$€:,.@-()'),
      minLength: 1,
      maxLength: 4,
    })
    .filter((text) => text !== '-');
  const itemArbitrary = fc.record({
    name: fc.array(word, { minLength: 1, maxLength: 4 }).map((words) => words.join(' ')),
    quantity: fc.oneof(
      fc.integer({ min: 1, max: 3 }),
      fc.integer({ min: 1, max: 999_000 }).map((value) => value / 1000),
    ),
    unitPrice: fc.option(
      fc.integer().map((value) => value / 1000),
      { freq: 3 },
    ),
  });
  const separator = fc.constantFrom('.' as const, ',' as const);

  fc.assert(
    fc.property(
      fc.array(itemArbitrary, { minLength: 1 }),
      separator,
      separator,
      (items, senderSeparator, decimalSeparator) => {
        const text = formatListText(
          LIST,
          items.map((item) => ({ ...MILK, ...item })),
          senderSeparator,
        );
        expect(parseItemText(text, { ...OPTIONS, decimalSeparator })).toMatchObject({ items });
      },
    ),
    { numRuns: 1000 },
  );
});
