import creditCardType from 'credit-card-type';

import { removeSeparators } from '@/utils/vault/removeSeparators';

/** Returns the brand's display name, or null unless the leading digits identify exactly one. */
export function getCardBrand(cardNumber: string): string | null {
  const [brand, ...otherBrands] = creditCardType(removeSeparators(cardNumber));
  return brand && otherBrands.length === 0 ? brand.niceType : null;
}
