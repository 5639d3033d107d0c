import {
  formatCardNumber,
  formatIban,
  maskIban,
  maskNumber,
  maskSortCode,
} from '@/utils/vault/bankNumberFormats';

test.each([
  ['4242-4242-4242-4242', '4242 4242 4242 4242'],
  ['378282246310005', '3782 822463 10005'],
  ['in the drawer', 'in the drawer'],
])('formats the card number "%s" as "%s"', (cardNumber, expectedText) => {
  expect(formatCardNumber(cardNumber)).toBe(expectedText);
});

test('formats an IBAN in upper-case groups of four', () => {
  expect(formatIban('gb82west12345698765432')).toBe('GB82 WEST 1234 5698 7654 32');
});

test.each([
  ['98765432', '••••\u00A05432'],
  ['5432', '••••\u00A032'],
  ['2', '••••\u00A0'],
])('masks at least half of %s', (text, expectedText) => {
  expect(maskNumber(text)).toBe(expectedText);
});

test('a masked IBAN keeps its country and last four characters', () => {
  expect(maskIban('GB82 WEST 1234 5698 7654 32')).toBe('GB•• ••••\u00A05432');
});

test('a masked sort code keeps its dashes', () => {
  expect(maskSortCode('12-34-56')).toBe('••-••-56');
});
