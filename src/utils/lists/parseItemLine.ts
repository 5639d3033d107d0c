import { MAX_QUANTITY } from '@/constants/lists';
import type { DecimalSeparator } from '@/interfaces/DeviceLocale';
import type { ListItem } from '@/schemas/lists';

import { normalizeNumberText } from './normalizeNumberText';
import { parseDecimal } from './parseDecimal';
import {
  countPriceWords,
  GENERIC_CURRENCY_SYMBOL,
  isExplicitPrice,
  parsePrice,
  type PriceFormat,
} from './parsePrice';
import { splitItemName } from './splitItemName';
import { tokenizeItemLine } from './tokenizeItemLine';

export interface ParsedItem extends Pick<ListItem, 'name' | 'note' | 'quantity' | 'unitPrice'> {
  /** True when a token such as "x1000" stayed in the name because it exceeds MAX_QUANTITY. */
  isQuantityOutOfRange: boolean;
}

type QuantityResult = Pick<ParsedItem, 'quantity' | 'isQuantityOutOfRange'> & {
  remainingTokens: string[];
};

const QUANTITY_PATTERN = /^(?:[x×\u0445] ?([\d.,]+)|([\d.,]+) ?[x×\u0445])$/i;
const PARENTHESES_PATTERN = /^\((.*)\)$/;
// The punctuation between a name and its price, as in "Milk - 3.49" and "Milk: 3.49".
const PRICE_DELIMITER_PATTERN = /( [-–—=@]| ?[:,])$/;
const FINAL_PUNCTUATION_PATTERN = /[.,;]$/;
const LINE_TOTAL_PATTERN = / = \D{0,4}[\d.,]{1,15}\D{0,4}$/;

function parseQuantity(token: string, decimalSeparator: DecimalSeparator): number | null {
  const match = QUANTITY_PATTERN.exec(
    normalizeNumberText(token).replace(PARENTHESES_PATTERN, '$1'),
  );
  return match && parseDecimal(match[1] ?? match[2] ?? '', decimalSeparator);
}

function isValidQuantity(quantity: number | null): boolean {
  return quantity !== null && quantity > 0 && quantity <= MAX_QUANTITY;
}

/** Also removes a dash between the quantity and the name, as in "Milk - x2" and "2x - Milk". */
function removeQuantityToken(tokens: string[], quantityIndex: number): string[] {
  const dashIndex = quantityIndex === 0 ? 1 : quantityIndex - 1;
  if (tokens[dashIndex] !== '-') return tokens.toSpliced(quantityIndex, 1);
  return tokens.toSpliced(Math.min(quantityIndex, dashIndex), 2);
}

/** Removes the last quantity token of `line`, unless that would leave no name. */
function extractQuantity(line: string, format: PriceFormat): QuantityResult {
  const tokens = tokenizeItemLine(line, format);
  const quantities = tokens.map((token) => parseQuantity(token, format.decimalSeparator));
  const quantityIndex = quantities.findLastIndex(isValidQuantity);
  const remainingTokens =
    quantityIndex === -1 ? tokens : removeQuantityToken(tokens, quantityIndex);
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
  const priceTokenCount = countPriceWords(tokens, format);
  const unitPrice = parsePrice(tokens.slice(-priceTokenCount).join(''), format);
  const name = tokens.slice(0, -priceTokenCount).join(' ').replace(PRICE_DELIMITER_PATTERN, '');
  const hasName = name !== '' && parseQuantity(name, format.decimalSeparator) === null;
  if (unitPrice === null || !hasName) return { name: tokens.join(' '), unitPrice: null };
  return { name, unitPrice };
}

function extractAmounts(line: string, format: PriceFormat): ParsedItem {
  const { remainingTokens, ...quantityFields } = extractQuantity(line, format);
  const { name, unitPrice } = extractPrice(remainingTokens, format);
  return { ...splitItemName(name), ...quantityFields, unitPrice };
}

/** Parses `line` without its suffix. Returns null unless a price precedes that suffix. */
function parseWithoutSuffix(
  line: string,
  suffixPattern: RegExp,
  format: PriceFormat,
): ParsedItem | null {
  if (!suffixPattern.test(line)) return null;
  const item = extractAmounts(line.replace(suffixPattern, ''), format);
  return item.unitPrice === null ? null : item;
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
  // The last number of "Milk x2 3.49 = 6.98" is the line total, not the unit price.
  const itemWithTotal = parseWithoutSuffix(line, LINE_TOTAL_PATTERN, format);
  if (itemWithTotal && itemWithTotal.quantity !== 1) return itemWithTotal;
  return (
    parseWithoutSuffix(line, FINAL_PUNCTUATION_PATTERN, format) ?? extractAmounts(line, format)
  );
}

/** As `parseItemLine`, but the price stays in the name. Without a price, the quantity does. */
export function parseItemLineKeepingNumber(line: string, format: PriceFormat): ParsedItem {
  const { remainingTokens, quantity } = extractQuantity(line, format);
  if (extractPrice(remainingTokens, format).unitPrice === null) return createPlainItem(line);
  return { ...createPlainItem(remainingTokens.join(' ')), quantity };
}
