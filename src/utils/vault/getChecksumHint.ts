import { countrySpecs } from 'ibantools';

import type { VaultFieldName } from '@/constants/vaultFieldLabels';

import { isValidCardNumber, isValidIban } from './checksums';
import { removeSeparators } from './removeSeparators';

const USUAL_CARD_NUMBER_LENGTH = 16;
const SHORTEST_IBAN_LENGTH = 15;

export function hasFullLength(name: 'cardNumber' | 'iban', value: string): boolean {
  const characters = removeSeparators(value).toUpperCase();
  if (name === 'cardNumber') return characters.length >= USUAL_CARD_NUMBER_LENGTH;
  return characters.length >= (countrySpecs[characters.slice(0, 2)]?.chars ?? SHORTEST_IBAN_LENGTH);
}

/** Returns a hint for a card number or IBAN that fails its checksum, and otherwise null. */
export function getChecksumHint(name: VaultFieldName, value: string): string | null {
  if (value.trim() === '') return null;
  if (name === 'cardNumber' && !isValidCardNumber(value)) {
    return 'This number may have a typo.';
  }
  return name === 'iban' && !isValidIban(value) ? 'This IBAN may have a typo.' : null;
}
