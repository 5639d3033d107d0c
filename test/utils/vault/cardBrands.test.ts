import { getCardBrand } from '@/utils/vault/cardBrands';

test.each([
  ['4242 4242 4242 4242', 'Visa'],
  ['5555-5555-5555-4444', 'Mastercard'],
  ['378282246310005', 'American Express'],
])('identifies %s as %s', (cardNumber, expectedBrand) => {
  expect(getCardBrand(cardNumber)).toBe(expectedBrand);
});

test.each(['', '3', '122000000000003'])('returns null for "%s"', (cardNumber) => {
  expect(getCardBrand(cardNumber)).toBeNull();
});
