import type { Formatters } from '@/utils/createFormatters';
import { getCardBrand } from '@/utils/vault/cardBrands';

import type { ScanCandidate } from './ScanCandidate';

/** Returns the caption that tells the user why the candidate is offered. */
export function describeCandidate({ field, value }: ScanCandidate, formatters: Formatters): string {
  switch (field) {
    case 'cardNumber':
      return `${getCardBrand(value) ?? 'Card'} · number checks out`;
    case 'expiry':
      return formatters.formatDate(`20${value.slice(3)}-${value.slice(0, 2)}-01`, 'monthYear');
    case 'iban':
      return 'IBAN checks out';
    case 'accountNumber':
      return 'Check the digits';
    case 'sortOrRouting':
      return 'Bank code';
    case 'holder':
    case 'bankName':
      return 'Looks like a name';
  }
}
