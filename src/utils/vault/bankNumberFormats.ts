import { removeSeparators } from './removeSeparators';

const MAX_VISIBLE_LENGTH = 4;

/** Returns up to four final characters, and never more than half of `text`. */
function getVisibleSuffix(text: string): string {
  const characters = removeSeparators(text);
  const visibleLength = Math.min(MAX_VISIBLE_LENGTH, Math.floor(characters.length / 2));
  return characters.slice(characters.length - visibleLength);
}

function groupInFours(characters: string): string {
  return characters.replace(/.{4}(?=.)/gu, '$& ');
}

export function formatCardNumber(cardNumber: string): string {
  const digits = removeSeparators(cardNumber);
  if (!/^\d+$/.test(digits)) return cardNumber;
  // Diners Club and American Express print their 14 and 15 digits in three groups.
  return /^(\d{4})(\d{6})(\d{4,5})$/.exec(digits)?.slice(1).join(' ') ?? groupInFours(digits);
}

export function formatIban(iban: string): string {
  return groupInFours(removeSeparators(iban).toUpperCase());
}

/** The no-break space keeps the visible digits on the line of their bullets. */
export function maskNumber(text: string): string {
  return `••••\u00A0${getVisibleSuffix(text)}`;
}

export function maskCardNumber(cardNumber: string): string {
  return `•••• •••• ${maskNumber(cardNumber)}`;
}

export function maskIban(iban: string): string {
  const countryCode = /^[a-z]{2}(?=\s?\d)/i.exec(iban)?.[0].toUpperCase() ?? '••';
  return `${countryCode}•• ${maskNumber(iban)}`;
}

export function maskSortCode(sortCode: string): string {
  return sortCode.slice(0, -2).replace(/[^\s-]/g, '•') + sortCode.slice(-2);
}
