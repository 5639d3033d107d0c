import { isValidCardNumber, isValidIban, isValidRoutingNumber } from '@/utils/vault/checksums';

test.each(['4242424242424242', '4242 4242 4242 4242', '3782-822463-10005', '4222222222222'])(
  'accepts the card number %s',
  (text) => {
    expect(isValidCardNumber(text)).toBe(true);
  },
);

test.each([
  ['a wrong check digit', '4242 4242 4242 4241'],
  ['12 digits', '4242 4242 4242'],
  ['20 digits', '4242 4242 4242 4242 4242'],
  ['a letter', '4242 4242 4242 424x'],
  ['no digits', ''],
])('rejects a card number with %s', (_, text) => {
  expect(isValidCardNumber(text)).toBe(false);
});

test.each(['GB82WEST12345698765432', 'gb82 west 1234 5698 7654 32', 'NO93-8601-1117-947'])(
  'accepts the IBAN %s',
  (text) => {
    expect(isValidIban(text)).toBe(true);
  },
);

test.each([
  ['a wrong check digit', 'GB83WEST12345698765432'],
  ['a missing digit', 'GB82WEST1234569876543'],
  ['an unknown country', 'ZZ82WEST12345698765432'],
])('rejects an IBAN with %s', (_, text) => {
  expect(isValidIban(text)).toBe(false);
});

test('accepts a routing number with a correct checksum', () => {
  expect(isValidRoutingNumber('021000021')).toBe(true);
});

test.each(['021000022', '000000000', '0210000210'])('rejects the routing number %s', (digits) => {
  expect(isValidRoutingNumber(digits)).toBe(false);
});
