import { parseItemLine } from '@/utils/lists/parseItemLine';

test.each([
  ['Milk x2 3.49', 'Milk', 2, 3.49],
  ['2x Milk 3,49', 'Milk', 2, 3.49],
  ['Milk 3.49 X2', 'Milk', 2, 3.49],
  ['Milk × 2 €3,49', 'Milk', 2, 3.49],
  ['2 x Milk 3.49', 'Milk', 2, 3.49],
  ['Milk 2 × 3.49', 'Milk', 2, 3.49],
  ['Milk 3.49 x 2', 'Milk', 2, 3.49],
  ['Milk x2 @ 3.49', 'Milk', 2, 3.49],
  ['  Milk \t x2   3.49 ', 'Milk', 2, 3.49],
  ['Milk x 2', 'Milk', 2, null],
  ['Milk - 3.49', 'Milk', 1, 3.49],
  ['Milk: 3.49', 'Milk', 1, 3.49],
  ['Eggs 12', 'Eggs', 1, 12],
  ['Cola 1.5 l 2.00', 'Cola 1.5 l', 1, 2],
  ['Apples x1.5 0.99', 'Apples', 1.5, 0.99],
  ['Cheese x0,25 18', 'Cheese', 0.25, 18],
  ['Petrol x40 1.459', 'Petrol', 40, 1.459],
  ['Nails x999', 'Nails', 999, null],
  ['Nails x1000 4.50', 'Nails x1000', 1, 4.5],
  ['Timber 2 x 4 5.99', 'Timber 2 x 4', 1, 5.99],
  ['iPhone X 499', 'iPhone X', 1, 499],
  ['Zoom lens 10x x2', 'Zoom lens 10x', 2, null],
  ['Cola 6 x 330ml 4.99', 'Cola 6 x 330ml', 1, 4.99],
  ['Bier 6 x 0,33 l 4,99', 'Bier 6 x 0,33 l', 1, 4.99],
  ['2 x 500g mince 3.50', '500g mince', 2, 3.5],
  ['Milk 2 x 3 €', 'Milk', 2, 3],
  ['Cheese x 0.25 18', 'Cheese', 0.25, 18],
  ['Cheese 0.25 x 18.00', 'Cheese', 0.25, 18],
  ['2 X Milk', 'Milk', 2, null],
  ['Milk 2 X 3.49', 'Milk', 2, 3.49],
  ['Milk 3.49 X 2', 'Milk', 2, 3.49],
  ['2x - Milk', 'Milk', 2, null],
  ['Milk - x2', 'Milk', 2, null],
  ['Milk (x2) - $3.49', 'Milk', 2, 3.49],
  ['Milk x2 3.49 = 6.98', 'Milk', 2, 3.49],
  ['Bier 0,33 = 1,20', 'Bier 0,33', 1, 1.2],
  ['Milk = 3.49', 'Milk', 1, 3.49],
  ['Nappies size 4 = 9.99', 'Nappies size 4', 1, 9.99],
  ['iPhone 15 999', 'iPhone 15', 1, 999],
  ['Молоко х2 89,90', 'Молоко', 2, 89.9],
  ['حليب x٢ ٣٫٤٩', 'حليب', 2, 3.49],
  ['牛乳×2 198円', '牛乳', 2, 198],
  ['牛奶15元', '牛奶', 1, 15],
  ['1984 9.99', '1984', 1, 9.99],
  ['1984 x2', '1984', 2, null],
  ['牛乳　ｘ２　３．４９', '牛乳', 2, 3.49],
])('parses "%s" as %s, quantity %s, unit price %s', (line, name, quantity, unitPrice) => {
  expect(parseItemLine(line, '.')).toMatchObject({ name, quantity, unitPrice });
});

test.each([
  'Bread',
  '2% milk',
  '7up',
  'WD-40',
  'Timber 2x4',
  'Timber 2 x 4',
  '1984',
  'Nails x1000',
  'Nails x0',
  'x2',
  'x2 3.49',
  'Sugar ½',
  'Chapter ②',
  'Milk (2)',
  'Milk (3.5)',
  '単3電池4本',
  'Firmware 1.2.3',
  'Tickets 12.03.2027',
  'Wait ...',
  'Change for $',
])('keeps "%s" as the name', (line) => {
  expect(parseItemLine(line, '.')).toMatchObject({ name: line, quantity: 1, unitPrice: null });
});

test.each([
  ['1,299.00', 1299],
  ['1.299,00', 1299],
  ['1’299.00', 1299],
  ['1.299.000', 1299000],
  ['1,29,999', 129999],
  ['1\u202F299,00\u00A0€', 1299],
  ['1\u00A0200\u00A0000 ₽', 1200000],
  ['12 000', 12000],
  ['\u200F3.49\u00A0\u200F₪', 3.49],
  ['3,-', 3],
  ['3.– €', 3],
  ['15:-', 15],
  ['₹120/-', 120],
  ['59¢', 0.59],
  ['3.49,', 3.49],
  ['1,299,', 1299],
  ['3,49 €.', 3.49],
  ['.99', 0.99],
  ['3.', 3],
  ['0', 0],
  ['-0', 0],
  ['-1.50', -1.5],
  ['−1.50', -1.5],
  ['-$1.50', -1.5],
  ['$-1.50', -1.5],
  ['3,49€', 3.49],
  ['3,49 €', 3.49],
  ['£ 3.49', 3.49],
  ['￥２００', 200],
  ['２００円', 200],
])('reads the price "%s" as %s', (price, unitPrice) => {
  expect(parseItemLine(`TV ${price}`, '.')).toMatchObject({ name: 'TV', unitPrice });
});

test.each([
  ['1,299', '.', 1299],
  ['1.299', '.', 1.299],
  ['1,299', ',', 1.299],
  ['1.299', ',', 1299],
  ['0,459', '.', 0.459],
] as const)('reads "%s" with the decimal separator "%s" as %s', (price, separator, expected) => {
  expect(parseItemLine(`TV ${price}`, separator).unitPrice).toBe(expected);
});

test.each([
  ['Mleko 3,49 zł', 'zł'],
  ['Leite R$3,49', 'R$'],
])('reads the price of "%s" when the currency symbol is %s', (line, symbol) => {
  expect(parseItemLine(line, ',', symbol).unitPrice).toBe(3.49);
});

test('flags a quantity over 999', () => {
  expect(parseItemLine('Nails x1000', '.').isQuantityOutOfRange).toBe(true);
});

test('moves text past 120 characters into the note', () => {
  const item = parseItemLine(`${'a'.repeat(125)} 3.49`, '.');

  expect(item).toMatchObject({ name: 'a'.repeat(120), note: 'aaaaa', unitPrice: 3.49 });
});

test('moves a word that crosses the name limit into the note whole', () => {
  expect(parseItemLine(`${'a'.repeat(115)} organic oats`, '.').note).toBe('organic oats');
});

test('does not split a surrogate pair at the name limit', () => {
  expect(parseItemLine(`${'a'.repeat(119)}🥛`, '.').note).toBe('🥛');
});
