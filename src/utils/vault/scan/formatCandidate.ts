import type { ScanCandidate } from './ScanCandidate';

/** Returns the value in its printed form. */
export function formatCandidate({ field, value }: ScanCandidate): string {
  return field === 'cardNumber' || field === 'iban' ? value.replace(/.{4}(?!$)/g, '$& ') : value;
}
