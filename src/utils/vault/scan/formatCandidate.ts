import { formatCardNumber, formatIban } from '@/utils/vault/bankNumberFormats';

import type { ScanCandidate } from './ScanCandidate';

/** Returns the value in its printed form. */
export function formatCandidate({ field, value }: ScanCandidate): string {
  if (field === 'cardNumber') return formatCardNumber(value);
  return field === 'iban' ? formatIban(value) : value;
}
