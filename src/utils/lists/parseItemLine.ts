import { MAX_QUANTITY } from '@/constants/lists';
import type { DecimalSeparator } from '@/interfaces/DeviceLocale';
import type { ListItem } from '@/schemas/lists';

export type ParsedItem = Pick<ListItem, 'name' | 'quantity' | 'unitPrice'>;

const PRICE_PATTERN = /^(\d+)(?:([.,])(\d+))?$/;
const QUANTITY_PATTERN = /^(?:x(\d+)|(\d+)x)$/i;

function parsePrice(token: string, decimalSeparator: DecimalSeparator): number | null {
  const match = PRICE_PATTERN.exec(token);
  if (!match) return null;
  const [, integerDigits, separator, trailingDigits = ''] = match;
  const isGrouping = trailingDigits.length === 3 && separator !== decimalSeparator;
  return Number(`${integerDigits}${isGrouping ? '' : '.'}${trailingDigits}`);
}

function parseQuantity(token: string): number | null {
  const match = QUANTITY_PATTERN.exec(token);
  const quantity = Number(match?.[1] ?? match?.[2]);
  return quantity >= 1 && quantity <= MAX_QUANTITY ? quantity : null;
}

export function parseItemLine(line: string, decimalSeparator: DecimalSeparator): ParsedItem {
  const tokens = line.trim().split(/\s+/);
  const quantityIndex = tokens.findIndex((token) => parseQuantity(token) !== null);
  const quantity = parseQuantity(tokens[quantityIndex] ?? '') ?? 1;
  const otherTokens = tokens.filter((_, index) => index !== quantityIndex);
  const unitPrice = parsePrice(otherTokens.at(-1) ?? '', decimalSeparator);
  const name = (unitPrice === null ? otherTokens : otherTokens.slice(0, -1)).join(' ');
  return name ? { name, quantity, unitPrice } : { name: line.trim(), quantity: 1, unitPrice: null };
}
