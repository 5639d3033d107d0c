import { isValidIBAN } from 'ibantools';

import { removeSeparators } from '@/utils/vault/removeSeparators';

const ROUTING_WEIGHTS = [3, 7, 1, 3, 7, 1, 3, 7, 1];

function calculateLuhnSum(digits: string): number {
  return [...digits].reverse().reduce((sum, digit, index) => {
    const product = Number(digit) * (index % 2 === 0 ? 1 : 2);
    return sum + (product > 9 ? product - 9 : product);
  }, 0);
}

/** Checks for 13 to 19 digits with a correct Luhn check digit. Ignores spaces and dashes. */
export function isValidCardNumber(text: string): boolean {
  const digits = removeSeparators(text);
  return /^\d{13,19}$/.test(digits) && calculateLuhnSum(digits) % 10 === 0;
}

/** Checks the country's length and format, and mod 97. Ignores spaces, dashes and case. */
export function isValidIban(text: string): boolean {
  return isValidIBAN(removeSeparators(text).toUpperCase());
}

/** Checks for nine digits, not all zero, with a correct ABA checksum. */
export function isValidRoutingNumber(digits: string): boolean {
  const sum = ROUTING_WEIGHTS.reduce(
    (total, weight, index) => total + weight * Number(digits[index]),
    0,
  );
  return /^\d{9}$/.test(digits) && sum > 0 && sum % 10 === 0;
}
