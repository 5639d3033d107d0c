import { formatCount } from '@/utils/formatCount';

test.each([
  [0, '0 items'],
  [1, '1 item'],
  [2, '2 items'],
])('formats the count %d as "%s"', (count, expectedText) => {
  expect(formatCount(count, 'item')).toBe(expectedText);
});

test('uses an irregular plural', () => {
  expect(formatCount(3, 'entry', 'entries')).toBe('3 entries');
});

test('separates thousands in the default locale', () => {
  expect(formatCount(50_000, 'item')).toMatch(/^50\D000 items$/);
});
