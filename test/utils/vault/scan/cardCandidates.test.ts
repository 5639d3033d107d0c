import { extractValues } from '@test/support/scanFixtures';

describe('card number', () => {
  test.each([
    ['without separators', '4242424242424242', '4242424242424242'],
    ['with spaces', '4242 4242 4242 4242', '4242424242424242'],
    ['with dashes', '4242-4242 – 4242-4242', '4242424242424242'],
    ['with each group on a line', '5105\n1051\n0510\n5100', '5105105105105100'],
    ['with two groups on a line', '5105 1051\r\n0510 5100', '5105105105105100'],
    ['in groups of 4, 6 and 5', '3782 822463 10005', '378282246310005'],
    ['of 13 digits', '4222 2222 2222 2', '4222222222222'],
    ['of 19 digits', '6205 5000 0000 0000 004', '6205500000000000004'],
    ['in full-width digits', '４２４２　４２４２　４２４２　４２４２', '4242424242424242'],
    ['before a security code', '4242 4242 4242 4242 123', '4242424242424242'],
    ['before a security code that passes with it', '5555 5555 5555 4444 125', '5555555555554444'],
    ['after a year', 'Member since 2019 4012 8888 8888 1881', '4012888888881881'],
    ['after a security code', '7997 3782 822463 10005', '378282246310005'],
    ['below a group that passes with its start', '7997\n3670 010200 0000', '36700102000000'],
    ['stacked below a year', '2019\n4012\n8888\n8888\n1881', '4012888888881881'],
    ['above a repeat of its first group', '5105 4111 1111 1110\n5105', '5105411111111110'],
    ['before an expiry', '4242 4242 4242 4242 08/29', '4242424242424242'],
    ['with O for 0', '51O5 1O51 O51O 51OO', '5105105105105100'],
    ['with I and l for 1', '4I11 11l1 1111 111I', '4111111111111111'],
    ['labelled as an account', 'Account number: 5555 5555 5555 4444', '5555555555554444'],
  ])('finds a number %s', (_, text, expectedValue) => {
    expect(extractValues('cardNumber', text)).toEqual([expectedValue]);
  });

  test.each([
    ['a wrong check digit', '4242 4242 4242 4241'],
    ['a repair that fails the checksum', '51O5 1O51 O51O 51O1'],
    ['the end of a misread number with the next line', '4242 4242 4242 4241\n7006'],
    ['a masked number', '**** **** **** 4242'],
    ['part of a longer number', '4242 4242 4242 4242 1234'],
    ['a number of 20 digits', '4242 4242 4242 4242 4242'],
    ['the end of a longer number', '1111 2222 4242 4242 4242 4242'],
    ['the end of an account number', 'Account number 2100 4242 4242 4242 4242'],
    ['the end of a reference', 'Reference 2100 4242 4242 4242 4242'],
    ['an international phone number', '+4222222222222'],
    ['a reference', 'Reference: 4242424242424242'],
    ['a number in a transaction row', '12/15 Payroll 4242424242424242 1,500.00'],
  ])('does not offer %s', (_, text) => {
    expect(extractValues('cardNumber', text)).toEqual([]);
  });

  test('offers both readings when the last three digits can be a security code', () => {
    expect(extractValues('cardNumber', '4917 6100 0000 0000 003')).toEqual([
      '4917610000000000003',
      '4917610000000000',
    ]);
  });

  test('offers a repeated number once', () => {
    const text = '4242 4242 4242 4242\n4242424242424242';

    expect(extractValues('cardNumber', text)).toEqual(['4242424242424242']);
  });
});

describe('expiry', () => {
  test.each([
    '08/29',
    'VALID THRU 08 / 29',
    'EXP 08/2029',
    'Expires 08-29',
    'GOOD THRU O8/29',
    'VALID FROM 11/24 THRU 08/29',
    '08/29\n11/24',
    '11/24 - 08/29',
    'Valid Thru\tMember Since\n08/29\t09',
    'Balance 12.00\nCard expires 08/29',
  ])('reads 08/29 from %j', (text) => {
    expect(extractValues('expiry', text)).toEqual(['08/29']);
  });

  test.each([
    '13/29',
    '31/12/26',
    '12/31/2026',
    '2026/12/31',
    'VALID FROM 11/24',
    'Statement 12/2026',
    '12/15\nCoffee 3.50',
    '12/15 Coffee',
    'Balance 12.00\nOffer expires 06/27',
  ])('offers nothing for %j', (text) => {
    expect(extractValues('expiry', text)).toEqual([]);
  });
});

describe('holder', () => {
  test.each([
    ['below the number', 'NORTH STAR\n4242 4242 4242 4242\nSAM RIVERA', 'SAM RIVERA'],
    ['above the number', 'Sam Rivera\n4242 4242 4242 4242\nVALID THRU 08/29', 'Sam Rivera'],
    ['beside the expiry', '4242 4242 4242 4242\nSAM RIVERA 08/29', 'SAM RIVERA'],
    ['below an unknown label', '4242 4242 4242 4242\nWAŻNA DO 08/29\nJAN NOWAK', 'JAN NOWAK'],
    ['with initials', "4242 4242 4242 4242\nMR J A O'NEILL", "MR J A O'NEILL"],
    ['with accents', 'EXP 08/29\nHÉLÈNE MÜLLER-DUPONT', 'HÉLÈNE MÜLLER-DUPONT'],
    ['after a label', 'Account holder: Anna van der Berg', 'Anna van der Berg'],
    ['with a title', 'Statement\nMRS PRIYA PATEL', 'MRS PRIYA PATEL'],
    ['above a street address', 'Statement\nJANE Q DOE\n123 MAIN ST', 'JANE Q DOE'],
  ])('finds a name %s', (_, text, expectedValue) => {
    expect(extractValues('holder', text)).toEqual([expectedValue]);
  });

  test.each([
    ['an issuer or a product', 'HARBOUR BANK\n4242 4242 4242 4242\nWORLD ELITE'],
    ['misread digits', '5555 5555 5555 4444\n51OO OOOO OOOO'],
    ['a heading', 'Chapter One\nIt was the best of times'],
  ])('does not offer %s', (_, text) => {
    expect(extractValues('holder', text)).toEqual([]);
  });
});
