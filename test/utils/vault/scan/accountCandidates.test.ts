import { extractValues } from '@test/support/scanFixtures';

describe('IBAN', () => {
  test.each([
    'GB82WEST12345698765432',
    'IBAN: GB82 WEST 1234 5698 7654 32 BIC WESTGB2L',
    'IBANGB82WEST12345698765432',
    'gb82 west 1234 5698 7654 32',
    'GB82 WEST 1234\n5698 7654 32',
  ])('is found in %j', (text) => {
    expect(extractValues('iban', text)).toEqual(['GB82WEST12345698765432']);
  });

  test.each([
    ['DE89 37O4 OO44 0532 0I30 00', 'DE89370400440532013000'],
    ['1E29 A1BK 9311 5212 3456 78', 'IE29AIBK93115212345678'],
    ['nl91 abna O417 1643 00', 'NL91ABNA0417164300'],
  ])('is repaired in %s', (text, expectedValue) => {
    expect(extractValues('iban', text)).toEqual([expectedValue]);
  });

  test('is not offered with a wrong check digit', () => {
    expect(extractValues('iban', 'GB83 WEST 1234 5698 7654 32')).toEqual([]);
  });

  test.each([
    ['valid', 'AT60 4242 4242 4242 4242'],
    ['misread', 'AT00 4242 4242 4242 4242'],
  ])('hides the digits of a %s IBAN from the card search', (_, text) => {
    expect(extractValues('cardNumber', text)).toEqual([]);
  });
});

describe('account number', () => {
  test.each([
    'Account number: 31926819',
    'Account No. 3192 6819',
    'A/C # 31926819 01/02/2026',
    'Konto-Nr. 31926819',
    'Account number\t31926819',
    'Account number\n31926819',
    'Customer number\tAccount number\n55501234\t31926819',
    'Sort code\nAccount number\n60-16-13\n31926819',
    'Sort code Account number\n601613 31926819',
  ])('is found in %j', (text) => {
    expect(extractValues('accountNumber', text)).toEqual(['31926819']);
  });

  test.each([
    '31926819',
    'Account number: ****6819\n55501234',
    'Account: 123456.78',
    'Please quote your account number\n0345 600 1234',
  ])('is not offered for %j', (text) => {
    expect(extractValues('accountNumber', text)).toEqual([]);
  });

  test('is not also offered as a card when it passes the Luhn check', () => {
    expect(extractValues('cardNumber', 'Account No: 36227206271667')).toEqual([]);
  });
});

describe('sort code or routing number', () => {
  test.each([
    ['Sort code 60-16-13', '60-16-13'],
    ['SORT CODE: 60 16 13', '60-16-13'],
    ['Sortcode\n601613', '60-16-13'],
    ['Routing number (RTN): 021000021', '021000021'],
    ['ABA O21OOOO21', '021000021'],
    ['BSB 062-000', '062-000'],
    ['BLZ 370 400 44', '370 400 44'],
    ['IFSC Code: ABCD0000123', 'ABCD0000123'],
  ])('is found in %j', (text, expectedValue) => {
    expect(extractValues('sortOrRouting', text)).toEqual([expectedValue]);
  });

  test.each(['Routing number 021000022', 'Date 12-01-26'])('is not offered for %j', (text) => {
    expect(extractValues('sortOrRouting', text)).toEqual([]);
  });
});
