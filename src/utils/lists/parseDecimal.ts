import type { DecimalSeparator } from '@/interfaces/DeviceLocale';

import { normalizeNumberText } from './normalizeNumberText';

const DIGITS_PATTERN = /^\d*$/;
// The two-digit groups are those of Indian notation, as in 1,29,999.
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,'’])(?:\d{2,3}\1){0,6}\d{3}$/;

/** Returns the index of the decimal separator in `text`, or `text.length` when it has none. */
function findDecimalIndex(text: string, decimalSeparator: DecimalSeparator): number {
  const index = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  if (index === -1) return text.length;
  if (index === text.indexOf(decimalSeparator)) return index;
  return GROUPED_INTEGER_PATTERN.test(text) ? text.length : index;
}

/**
 * Parses an unsigned number with a dot or a comma before its fraction. Where a separator could
 * also group thousands, as in "1,299", it is decimal only if it equals `decimalSeparator`.
 */
export function parseDecimal(text: string, decimalSeparator: DecimalSeparator): number | null {
  const normalizedText = normalizeNumberText(text);
  const decimalIndex = findDecimalIndex(normalizedText, decimalSeparator);
  const integerPart = normalizedText.slice(0, decimalIndex);
  const fractionPart = normalizedText.slice(decimalIndex + 1);
  if (integerPart === '' && fractionPart === '') return null;
  if (!DIGITS_PATTERN.test(fractionPart)) return null;
  if (!DIGITS_PATTERN.test(integerPart) && !GROUPED_INTEGER_PATTERN.test(integerPart)) return null;
  return Number(`${integerPart.replace(/\D/g, '')}.${fractionPart}`);
}
