import type { DeviceLocale } from '@/interfaces/DeviceLocale';

import { parseDecimal } from './parseDecimal';

export type PriceFormat = Pick<DeviceLocale, 'decimalSeparator' | 'currencySymbol'>;

export const GENERIC_CURRENCY_SYMBOL = '¤';

const CURRENCY_SYMBOL_PATTERN = /[\p{Sc}円元원]/u;
const PRICE_PATTERN = /^([-−–])?¤?([-−–])?([\d.,'’]+)¤?$/;

/** Replaces `currencySymbol`, which may consist of letters, or any other symbol with "¤". */
function normalizeCurrencySymbol(text: string, currencySymbol: string): string {
  return text
    .replace(currencySymbol, GENERIC_CURRENCY_SYMBOL)
    .replace(CURRENCY_SYMBOL_PATTERN, GENERIC_CURRENCY_SYMBOL);
}

export function isCurrencySymbol(text: string, { currencySymbol }: PriceFormat): boolean {
  return normalizeCurrencySymbol(text, currencySymbol) === GENERIC_CURRENCY_SYMBOL;
}

/** Parses a number with an optional minus sign and a leading or trailing currency symbol. */
export function parsePrice(text: string, format: PriceFormat): number | null {
  const compactText = normalizeCurrencySymbol(text, format.currencySymbol)
    .normalize('NFKC')
    .replace(/\s/g, '');
  const [, signBeforeSymbol, signAfterSymbol, digits = ''] = PRICE_PATTERN.exec(compactText) ?? [];
  const magnitude = parseDecimal(digits, format.decimalSeparator);
  if (magnitude === null || magnitude === 0) return magnitude;
  return signBeforeSymbol || signAfterSymbol ? -magnitude : magnitude;
}

/** True for "3.49" and "$3". False for "3" and "1.5", which could equally be quantities. */
export function isExplicitPrice(text: string, format: PriceFormat): boolean {
  const normalizedText = normalizeCurrencySymbol(text, format.currencySymbol).normalize('NFKC');
  return /¤|[.,]\d\d/.test(normalizedText) && parsePrice(text, format) !== null;
}
