import { MAX_QUANTITY } from '@/constants/lists';
import type { DecimalSeparator } from '@/interfaces/DeviceLocale';
import type { ListItem } from '@/schemas/lists';

import { joinMultiplicationSigns } from './joinMultiplicationSigns';
import { parseDecimal } from './parseDecimal';
import {
  GENERIC_CURRENCY_SYMBOL,
  isCurrencySymbol,
  isExplicitPrice,
  parsePrice,
  type PriceFormat,
} from './parsePrice';
import { splitItemName } from './splitItemName';

export interface ParsedItem extends Pick<ListItem, 'name' | 'note' | 'quantity' | 'unitPrice'> {
  /** True when a token such as "x1000" stayed in the name because it exceeds MAX_QUANTITY. */
  isQuantityOutOfRange: boolean;
}

type QuantityResult = Pick<ParsedItem, 'quantity' | 'isQuantityOutOfRange'> & {
  remainingTokens: string[];
};

const QUANTITY_PATTERN = /^(?:[x×] ?([\d.,]+)|([\d.,]+) ?[x×])$/i;
// The punctuation between a name and its price, as in "Milk - 3.49" and "Milk: 3.49".
const PRICE_DELIMITER_PATTERN = /( [-–—=@]| ?[:,])$/;

function parseQuantity(token: string, decimalSeparator: DecimalSeparator): number | null {
  const match = QUANTITY_PATTERN.exec(token.normalize('NFKC'));
  return match && parseDecimal(match[1] ?? match[2] ?? '', decimalSeparator);
}

function isValidQuantity(quantity: number | null): boolean {
  return quantity !== null && quantity > 0 && quantity <= MAX_QUANTITY;
}

/** Removes the last quantity token of `line`, unless that would leave no name. */
function extractQuantity(line: string, format: PriceFormat): QuantityResult {
  const tokens = joinMultiplicationSigns(line.trim().split(/\s+/), format);
  const quantities = tokens.map((token) => parseQuantity(token, format.decimalSeparator));
  const quantityIndex = quantities.findLastIndex(isValidQuantity);
  const remainingTokens = tokens.filter((_, index) => index !== quantityIndex);
  const isQuantityOutOfRange =
    quantityIndex === -1 && quantities.some((value) => (value ?? 0) > MAX_QUANTITY);
  if (remainingTokens.every((token) => isExplicitPrice(token, format))) {
    return { quantity: 1, isQuantityOutOfRange, remainingTokens: tokens };
  }
  return { quantity: quantities[quantityIndex] ?? 1, isQuantityOutOfRange, remainingTokens };
}

/** Splits `tokens` into a name and a trailing price, unless that would leave no name. */
function extractPrice(
  tokens: string[],
  format: PriceFormat,
): Pick<ParsedItem, 'name' | 'unitPrice'> {
  const hasSeparateSymbol = tokens.slice(-2).some((token) => isCurrencySymbol(token, format));
  const priceTokenCount = hasSeparateSymbol ? 2 : 1;
  const unitPrice = parsePrice(tokens.slice(-priceTokenCount).join(''), format);
  const name = tokens.slice(0, -priceTokenCount).join(' ').replace(PRICE_DELIMITER_PATTERN, '');
  const hasName = name !== '' && parseQuantity(name, format.decimalSeparator) === null;
  if (unitPrice === null || !hasName) return { name: tokens.join(' '), unitPrice: null };
  return { name, unitPrice };
}

/** Returns an item named `text`, without reading a quantity or a price. */
export function createPlainItem(text: string): ParsedItem {
  return { ...splitItemName(text), quantity: 1, unitPrice: null, isQuantityOutOfRange: false };
}

/** `currencySymbol` is needed only for symbols that contain letters, such as "kr" and "R$". */
export function parseItemLine(
  line: string,
  decimalSeparator: DecimalSeparator,
  currencySymbol = GENERIC_CURRENCY_SYMBOL,
): ParsedItem {
  const format = { decimalSeparator, currencySymbol };
  const { remainingTokens, ...quantityFields } = extractQuantity(line, format);
  const { name, unitPrice } = extractPrice(remainingTokens, format);
  return { ...splitItemName(name), ...quantityFields, unitPrice };
}

/** As `parseItemLine`, but the price stays in the name. Without a price, the quantity does. */
export function parseItemLineKeepingNumber(line: string, format: PriceFormat): ParsedItem {
  const { remainingTokens, quantity } = extractQuantity(line, format);
  if (extractPrice(remainingTokens, format).unitPrice === null) return createPlainItem(line);
  return { ...createPlainItem(remainingTokens.join(' ')), quantity };
}
