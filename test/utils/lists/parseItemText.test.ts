import * as fc from 'fast-check';

import { listItemSchema } from '@/schemas/lists';
import { formatListText } from '@/utils/lists/formatListText';
import { parseItemText } from '@/utils/lists/parseItemText';

const OPTIONS = { listKind: 'shopping', decimalSeparator: '.', currencySymbol: '$' } as const;

function parseItems(text, options = {}) {
  const result = parseItemText(text, { ...OPTIONS, ...options });
  return result.status === 'parsed' ? result.items : [];
}

function parseNames(text) {
  return parseItems(text).map(({ name }) => name);
}

test.each(['\n', '\r\n', '\n \n\n', '\u2028'])('splits items at %j', (lineBreak) => {
  expect(parseNames(`Milk${lineBreak}Bread${lineBreak}`)).toEqual(['Milk', 'Bread']);
});

test.each([
  '- ',
  '* ',
  '•',
  '\t◦ ',
  '•\u2060  \u2060',
  '1. ',
  '1.',
  '12) ',
  '(3) ',
  '[ ] ',
  '- [x] ',
  '1. [ ] ',
  '☐ ',
  '✅',
  '✔️ ',
])('removes the list marker %j', (marker) => {
  expect(parseNames(`${marker}Milk\n${marker}Bread`)).toEqual(['Milk', 'Bread']);
});

test.each(['1.5 l cola', '-5% voucher', '7up'])(
  'keeps the start of the pasted line "%s"',
  (line) => {
    expect(parseNames(`Milk\n${line}`)).toEqual(['Milk', line]);
  },
);

test('keeps a number that starts a single line', () => {
  expect(parseNames('3. Mai Zahnarzt')).toEqual(['3. Mai Zahnarzt']);
});

test('skips a line that is only a marker', () => {
  expect(parseNames('- Milk\n- [ ]\n-')).toEqual(['Milk']);
});

test('skips the heading of a bulleted list', () => {
  expect(parseNames('Dairy:\n- Milk\n- Butter')).toEqual(['Milk', 'Butter']);
});

test('reads no numbers on a to-do list', () => {
  expect(parseItems('Call dentist at 3', { listKind: 'todo' })).toMatchObject([
    { name: 'Call dentist at 3', quantity: 1, unitPrice: null },
  ]);
});

test.each([
  ['Nappies size 4', 'Nappies size 4', 1],
  ['Nappies size 4 x2', 'Nappies size 4', 2],
  ['Zoom lens 10x', 'Zoom lens 10x', 1],
])('with isNumberKept, parses "%s" as %s, quantity %s', (text, name, quantity) => {
  expect(parseItems(text, { isNumberKept: true })).toMatchObject([
    { name, quantity, unitPrice: null },
  ]);
});

describe('limits', () => {
  test('accepts 1,000 lines', () => {
    expect(parseItems('Milk\n'.repeat(1000))).toHaveLength(1000);
  });

  test('refuses 1,001 lines', () => {
    expect(parseItemText('Milk\n'.repeat(1001), OPTIONS)).toEqual({
      status: 'tooManyLines',
      lineCount: 1001,
    });
  });

  test('accepts a price of 999,999,999', () => {
    expect(parseItems('Yacht 999,999,999')).toMatchObject([{ unitPrice: 999_999_999 }]);
  });

  test.each(['999999999.01', '-1000000000', '9'.repeat(400)])(
    'refuses a larger price (%#)',
    (price) => {
      expect(parseItemText(`Milk\nYacht ${price}`, OPTIONS)).toMatchObject({
        status: 'priceOutOfRange',
        itemName: 'Yacht',
      });
    },
  );

  test.each(['a', '1', '1,', '111.', '2 x ', 'x', '$', 'a '])(
    'parses a 1 MB line of "%s"',
    (unit) => {
      expect(parseItems(unit.repeat(1_000_000 / unit.length))).toHaveLength(1);
    },
  );

  test('every parsed item satisfies the row schema', () => {
    const schema = listItemSchema.pick({ name: true, note: true, quantity: true, unitPrice: true });
    const unit = fc.constantFrom(
      ...'xX×019.,-$€:@•↳☐🥛\n\0\u200B    ',
      'Milk',
      '[x]',
      'a'.repeat(59),
    );

    fc.assert(
      fc.property(fc.string({ unit, size: 'medium', maxLength: 20 }), (text) => {
        const items = parseItems(text);
        expect(items).toMatchObject(schema.array().parse(items));
      }),
      { numRuns: 3000 },
    );
  });
});

describe('shared text', () => {
  const list = { title: 'Weekly', kind: 'shopping' } as const;
  const milk = { name: 'Milk', quantity: 2, unitPrice: 3.5, checked: true, note: 'Whole\nNot UHT' };

  test('has a heading, a line per item and its note', () => {
    expect(formatListText(list, [milk], '.')).toBe(
      'Weekly:\n☑ Milk ×2 @ 3.50\n    ↳ Whole\n    ↳ Not UHT',
    );
  });

  test('has no amounts for a to-do list', () => {
    expect(formatListText({ ...list, kind: 'todo' }, [{ ...milk, note: '' }], '.')).toBe(
      'Weekly:\n☑ Milk',
    );
  });

  test('parses back with its notes', () => {
    expect(parseItems(formatListText(list, [milk], '.'))).toMatchObject([
      { note: 'Whole\nNot UHT' },
    ]);
  });

  test('parses back to the same names, quantities and prices with either decimal separator', () => {
    const word = fc.string({
      unit: fc.constantFrom(...'abxX×é乳🥛%&$€:,.@-()'),
      minLength: 1,
      maxLength: 4,
    });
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
            list,
            items.map((item) => ({ ...milk, ...item })),
            senderSeparator,
          );
          expect(parseItems(text, { decimalSeparator })).toMatchObject(items);
        },
      ),
      { numRuns: 1000 },
    );
  });
});
