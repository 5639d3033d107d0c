import type { DeviceLocale } from '@/interfaces/DeviceLocale';

import { normalizeNumberText } from './normalizeNumberText';
import { parseDecimal } from './parseDecimal';

export type PriceFormat = Pick<DeviceLocale, 'decimalSeparator' | 'currencySymbol'>;

export const GENERIC_CURRENCY_SYMBOL = '¤';

const CURRENCY_SYMBOL_PATTERN = /[\p{Sc}円元원]/u;
const PRICE_PATTERN = /^([-−–])?¤?([-−–])?([\d.,'’]+)¤?$/;
const CENTS_PATTERN = /^(\d+)¢$/;
// A dash stands for zero cents in "3,-", "15:-" and "120/-".
const ZERO_CENTS_PATTERN = /[.,:/][-–]/;

/** Replaces `currencySymbol`, which may consist of letters, or any other symbol with "¤". */
function normalizeCurrencySymbol(text: string, currencySymbol: string): string {
  return text
    .replace(currencySymbol, GENERIC_CURRENCY_SYMBOL)
    .replace(CURRENCY_SYMBOL_PATTERN, GENERIC_CURRENCY_SYMBOL);
}

/** Returns how many of the last `words` form a price: 2 with a separate symbol, otherwise 1. */
export function countPriceWords(words: string[], { currencySymbol }: PriceFormat): number {
  const lastWords = words.slice(-2).map((word) => normalizeCurrencySymbol(word, currencySymbol));
  return lastWords.includes(GENERIC_CURRENCY_SYMBOL) ? 2 : 1;
}

/** Parses a number with an optional minus sign and a leading or trailing currency symbol. */
export function parsePrice(text: string, format: PriceFormat): number | null {
  const [, cents] = CENTS_PATTERN.exec(text) ?? [];
  if (cents && format.currencySymbol !== '¢') return Number(cents) / 100;

  const compactText = normalizeNumberText(normalizeCurrencySymbol(text, format.currencySymbol))
    .replace(ZERO_CENTS_PATTERN, '')
    .replace(/\s/g, '');
  const [, signBeforeSymbol, signAfterSymbol, digits = ''] = PRICE_PATTERN.exec(compactText) ?? [];
  const magnitude = parseDecimal(digits, format.decimalSeparator);
  if (magnitude === null || magnitude === 0) return magnitude;
  return signBeforeSymbol || signAfterSymbol ? -magnitude : magnitude;
}

/** True for "3.49" and "$3". False for "3" and "1.5", which could equally be quantities. */
export function isExplicitPrice(text: string, format: PriceFormat): boolean {
  const normalizedText = normalizeNumberText(normalizeCurrencySymbol(text, format.currencySymbol));
  return /¤|[.,]\d\d/.test(normalizedText) && parsePrice(text, format) !== null;
}
