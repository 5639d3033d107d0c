import creditCardType from 'credit-card-type';

import { removeSeparators } from './removeSeparators';

/** Returns the brand's display name, or null unless the leading digits identify exactly one. */
export function getCardBrand(cardNumber: string): string | null {
  const [brand, ...otherBrands] = creditCardType(removeSeparators(cardNumber));
  return brand && otherBrands.length === 0 ? brand.niceType : null;
}

/** Checks that a known brand issues numbers with the prefix and the length of `digits`. */
export function hasBrandFormat(digits: string): boolean {
  return creditCardType(digits).some(({ lengths }) => lengths.includes(digits.length));
}
