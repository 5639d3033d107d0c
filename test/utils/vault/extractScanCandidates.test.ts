import * as fc from 'fast-check';

import { extractScanCandidates } from '@/utils/vault/extractScanCandidates';
import { extractValues } from '@test/support/scanFixtures';

const CANDIDATE_PATTERN =
  /^(cardNumber \d{13,19}|expiry (0[1-9]|1[0-2])\/\d\d|iban [A-Z]{2}\d\d[A-Z\d]+|accountNumber [\d-]{6,}|sortOrRouting [\w -]{6,11}|holder \D+)$/;

const recognizedTextArbitrary = fc
  .array(
    fc.oneof(
      fc.constantFrom(' ', '\n', '\t', '-', '/'),
      fc.constantFrom('4242', '4242 4242 4242 4242', 'DE89', 'NO93 8601 1117 947', '08/29', 'O'),
      fc.constantFrom('Account number ', 'Sort code ', 'Routing ', 'EXP ', 'Name ', 'SAM RIVERA'),
      fc.nat().map(String),
      fc.string({ unit: 'binary', maxLength: 3 }),
    ),
    { size: 'medium' },
  )
  .map((parts) => parts.join(''));

test('finds every detail of a British debit card', () => {
  const text = `HARBOUR BANK\tVisa Debit
    4012 8888 8888 1881
    4012
    VALID FROM\tEXPIRES END
    03/24\t02/28
    MR J A SMITH
    20-45-77 43218765`;

  expect(extractScanCandidates(text)).toEqual([
    { field: 'cardNumber', value: '4012888888881881' },
    { field: 'expiry', value: '02/28' },
    { field: 'accountNumber', value: '43218765' },
    { field: 'sortOrRouting', value: '20-45-77' },
    { field: 'holder', value: 'MR J A SMITH' },
  ]);
});

test('offers no date, amount or phone number from a British statement', () => {
  const text = `Harbour Bank\tStatement
    Account Name\tAccount No\tSort Code\tPage No
    MRS PRIYA PATEL\t31926819\t60-16-13\t1 of 3
    Period 01/11/26 to 30/11/26
    Previous Balance\t£1,020.33
    IBAN GB29 NWBK 6016 1331 9268 19
    03/11 Card Transaction 4821 GROCER\t23.10
    Call 020 7946 0018 or +44 20 7946 0018`;

  expect(extractScanCandidates(text)).toEqual([
    { field: 'iban', value: 'GB29NWBK60161331926819' },
    { field: 'accountNumber', value: '31926819' },
    { field: 'sortOrRouting', value: '60-16-13' },
    { field: 'holder', value: 'MRS PRIYA PATEL' },
  ]);
});

test('offers no date, amount or phone number from an American statement', () => {
  const text = `Everyday Checking\tDecember 31, 2026
    JANE Q DOE\tQuestions?
    123 MAIN ST\t1-800-555-0100
    SPRINGFIELD IL 62704-1234
    Beginning balance on 12/01\t$2,301.11\tAccount number: 1234567890
    Routing Number (RTN): 121000248
    12/22 Purchase authorized on 12/21 S386335012345678 Card 1234\t34.99`;

  expect(extractScanCandidates(text)).toEqual([
    { field: 'accountNumber', value: '1234567890' },
    { field: 'sortOrRouting', value: '121000248' },
    { field: 'holder', value: 'JANE Q DOE' },
  ]);
});

test('returns only well-formed candidates for arbitrary text', () => {
  fc.assert(
    fc.property(recognizedTextArbitrary, (text) => {
      const malformedCandidates = extractScanCandidates(text).filter(
        ({ field, value }) => !CANDIDATE_PATTERN.test(`${field} ${value}`),
      );

      expect(malformedCandidates).toEqual([]);
    }),
    { numRuns: 1000 },
  );
});

test('finds a labelled IBAN among arbitrary lines', () => {
  fc.assert(
    fc.property(recognizedTextArbitrary, recognizedTextArbitrary, (textAbove, textBelow) => {
      const text = `${textAbove}\nIBAN GB82 WEST 1234 5698 7654 32\n${textBelow}`;

      expect(extractValues('iban', text)).toContain('GB82WEST12345698765432');
    }),
  );
});

test.each(['4', '4242 ', 'DE89 ', 'Account number ', '1,', ' ', 'A ', 'a\n'])(
  'finds a card number after 1 MB of %j',
  (unit) => {
    const text = `${unit.repeat(1_000_000 / unit.length)}\n5555 5555 5555 4444`;

    expect(extractValues('cardNumber', text)).toEqual(['5555555555554444']);
  },
);
