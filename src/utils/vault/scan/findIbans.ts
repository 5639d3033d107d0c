import { countrySpecs } from 'ibantools';

import { isValidIban } from '@/utils/vault/checksums';

import { repairDigits } from './scanText';

// A country code and two check digits, of which one may be misread.
const START_PATTERN = /(?:\b|(?<=IBAN))(?=([A-Z][A-Z01]|[01][A-Z]) ?(?:\d[\dOIL]|[OIL]\d))/gi;
const MAX_PRINTED_LENGTH = 70;
const INVALID_IBAN_PATTERN = /^[A-Z]{2}\d\d(?:[ \t-][A-Z\d]{4}){3,8}(?:[ -]\d{1,3}\b)?/;
const MASK = '…';

interface IbanMatch {
  /** Undefined for text that has the form of an IBAN and fails its checksum. */
  iban: string | undefined;
  printedLength: number;
}

function repairLetters(text: string): string {
  return text.replace(/0/g, 'O').replace(/[1l]/g, 'I');
}

/** The "l" of "nl" is an L, and that of "lT" is a misread I. */
function readCountryCode(text: string): string {
  return (/^[a-z]{2}$/.test(text) ? text : repairLetters(text)).toUpperCase();
}

/** Returns the characters as read, then with the account part and the bank code repaired. */
function getReadings(countryCode: string, characters: string): string[] {
  const prefix = countryCode + repairDigits(characters.slice(2, 4));
  const bankCode = characters.slice(4, 8);
  const account = characters.slice(8);
  const readings = [account, repairDigits(account)].flatMap((accountReading) =>
    [bankCode, repairDigits(bankCode), repairLetters(bankCode)].map((bankCodeReading) =>
      (prefix + bankCodeReading + accountReading).toUpperCase(),
    ),
  );
  return [...new Set(readings)];
}

/** Reads the IBAN at the start of `excerpt`. The country determines its length. */
function matchIban(excerpt: string, countryCode: string): IbanMatch | null {
  const characterCount = countrySpecs[countryCode]?.chars;
  if (!characterCount) return null;
  const printedPattern = new RegExp(`^(?:[\\s.-]?[A-Z\\d]){${characterCount}}\\b`, 'i');
  const printedText = printedPattern.exec(excerpt)?.[0] ?? '';
  const iban = getReadings(countryCode, printedText.replace(/\W/g, '')).find(isValidIban);
  if (iban) return { iban, printedLength: printedText.length };
  const invalidText = INVALID_IBAN_PATTERN.exec(excerpt)?.[0];
  return invalidText ? { iban: undefined, printedLength: invalidText.length } : null;
}

/** Returns the valid IBANs, and `text` with everything that has the form of an IBAN masked. */
export function findIbans(text: string): { ibans: string[]; remainingText: string } {
  const ibans: string[] = [];
  const remainingParts: string[] = [];
  let endIndex = 0;
  for (const { index, 1: countryText = '' } of text.matchAll(START_PATTERN)) {
    if (index < endIndex) continue;
    const excerpt = text.slice(index, index + MAX_PRINTED_LENGTH);
    const match = matchIban(excerpt, readCountryCode(countryText));
    if (!match) continue;
    if (match.iban) ibans.push(match.iban);
    remainingParts.push(text.slice(endIndex, index));
    endIndex = index + match.printedLength;
  }
  return { ibans, remainingText: [...remainingParts, text.slice(endIndex)].join(MASK) };
}
