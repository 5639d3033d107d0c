import { findAccountNumbers, findBankCodes } from './scan/findAccountDetails';
import { findCardNumbers } from './scan/findCardNumbers';
import { findExpiry } from './scan/findExpiry';
import { findHolder } from './scan/findHolder';
import { findIbans } from './scan/findIbans';
import type { ScanCandidate, ScanField } from './scan/ScanCandidate';
import { isStatementText, normalizeScanText } from './scan/scanText';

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
  const isStatement = isStatementText(text);
  const bankCodes = findBankCodes(text);
  const accountNumbers = findAccountNumbers(text, bankCodes);
  const cardNumbers = findCardNumbers(text, accountNumbers);
  const expiry = findExpiry(text, isStatement);
  const isCard = !isStatement && (cardNumbers.length > 0 || expiry !== undefined);
  return [
    ...createCandidates('cardNumber', cardNumbers),
    ...createCandidates('expiry', [expiry]),
    ...createCandidates('iban', ibans),
    ...createCandidates('accountNumber', accountNumbers),
    ...createCandidates('sortOrRouting', bankCodes),
    ...createCandidates('holder', [findHolder(text, isCard)]),
  ];
}
