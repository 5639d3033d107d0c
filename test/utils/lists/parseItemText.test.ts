import * as fc from 'fast-check';

import { listItemSchema } from '@/schemas/lists';
import { parseItemText } from '@/utils/lists/parseItemText';

const OPTIONS = { listKind: 'shopping', decimalSeparator: '.', currencySymbol: '$' } as const;

function parseItems(text, options = {}) {
  const result = parseItemText(text, { ...OPTIONS, ...options });
  return result.status === 'parsed' ? result.items : [];
}

test('reads the name, quantity and price columns of a spreadsheet', () => {
  expect(parseItems('Milk\t2\t3.49\r\nBread\t3\t\r\nTea\t\t4')).toMatchObject([
    { name: 'Milk', quantity: 2, unitPrice: 3.49 },
    { name: 'Bread', quantity: 3, unitPrice: null },
    { name: 'Tea', quantity: 1, unitPrice: 4 },
  ]);
});

test('reads a pasted price that groups thousands with a no-break space', () => {
  expect(parseItems('- Télé 1\u202F299,00\u00A0€')).toMatchObject([
    { name: 'Télé', unitPrice: 1299 },
  ]);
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

  test('reads no price from a line of more than 2,000 characters', () => {
    expect(parseItems(`${'a'.repeat(2000)} 3.49`)).toMatchObject([{ unitPrice: null }]);
  });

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
