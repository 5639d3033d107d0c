import Decimal from 'big.js';

import type { DecimalSeparator } from '@/interfaces/DeviceLocale';

/** Formats `value` as editable text: every digit, without grouping or an exponent. */
export function formatDecimal(
  value: number,
  decimalSeparator: DecimalSeparator,
  minFractionDigits = 0,
): string {
  const [integerPart = '', fractionPart = ''] = new Decimal(value).toFixed().split('.');
  const paddedFraction = fractionPart.padEnd(minFractionDigits, '0');
  return paddedFraction === '' ? integerPart : `${integerPart}${decimalSeparator}${paddedFraction}`;
}
