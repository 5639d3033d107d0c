import {
  findAccountNumbers,
  findBankCodes,
  findUnlabelledAccount,
} from './scan/findAccountDetails';
import { findCardNumbers } from './scan/findCardNumbers';
import { findExpiry } from './scan/findExpiry';
import { findHolder } from './scan/findHolder';
import { findIbans } from './scan/findIbans';
import type { ScanCandidate, ScanField } from './scan/ScanCandidate';
import { getDocumentKind, normalizeScanText } from './scan/scanText';

function createCandidates(field: ScanField, values: (string | undefined)[]): ScanCandidate[] {
  return [...new Set(values)].flatMap((value) => (value ? [{ field, value }] : []));
}

/**
 * Finds the bank details in the text of a card or a statement. Card numbers and IBANs are returned
 * without separators. Each field's candidates are in reading order.
 */
export function extractScanCandidates(recognizedText: string): ScanCandidate[] {
  // IBANs go first, because their digit groups can pass the Luhn check.
  const { ibans, remainingText: text } = findIbans(normalizeScanText(recognizedText));
  const bankCodes = findBankCodes(text);
  const accountNumbers = findAccountNumbers(text, bankCodes);
  const cardNumbers = findCardNumbers(text, accountNumbers);
  const documentKind = getDocumentKind(text, cardNumbers.length > 0);
  const expiry = findExpiry(text, documentKind);
  // Some cards have the number on one side, and the expiry and the holder on the other.
  const isCard = documentKind === 'card' || (documentKind === 'unknown' && expiry !== undefined);
  const { sortCode, accountNumber } = isCard ? findUnlabelledAccount(text) : {};
  return [
    ...createCandidates('cardNumber', cardNumbers),
    ...createCandidates('expiry', [expiry]),
    ...createCandidates('iban', ibans),
    ...createCandidates('accountNumber', [...accountNumbers, accountNumber]),
    ...createCandidates('sortOrRouting', [...bankCodes, sortCode]),
    ...createCandidates('holder', [findHolder(text, isCard)]),
  ];
}
