import { calculateTotals } from '@/utils/lists/calculateTotals';

test.each([
  [2, 3.49, 698],
  [1.5, 0.99, 149],
  [40, 1.459, 5836],
  [1, 1.005, 101],
  [3, 1.15, 345],
  [1, -1.5, -150],
  [999, 999_999_999, 99_899_999_900_100],
])('%s × %s is %s cents', (quantity, unitPrice, expected) => {
  expect(calculateTotals([{ quantity, unitPrice, checked: false }]).listTotalCents).toBe(expected);
});

test('rounds each line before summing', () => {
  const line = { quantity: 1.5, unitPrice: 0.99, checked: false };

  expect(calculateTotals([line, line]).listTotalCents).toBe(298);
});

test('the checked total counts only checked lines that have a price', () => {
  const totals = calculateTotals([
    { quantity: 2, unitPrice: 3.49, checked: true },
    { quantity: 3, unitPrice: null, checked: true },
    { quantity: 1, unitPrice: 12.5, checked: false },
  ]);

  expect(totals).toEqual({ checkedTotalCents: 698, listTotalCents: 1948 });
});
