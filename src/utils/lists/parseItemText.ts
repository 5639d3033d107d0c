import { MAX_PASTED_LINE_COUNT, MAX_UNIT_PRICE } from '@/constants/lists';
import type { List } from '@/schemas/lists';

import {
  createPlainItem,
  type ParsedItem,
  parseItemLine,
  parseItemLineKeepingNumber,
} from './parseItemLine';
import type { PriceFormat } from './parsePrice';
import { splitItemLines } from './splitItemLines';

// A longer line is prose, and searching it for amounts would slow down each keystroke.
const MAX_PRICED_LINE_LENGTH = 2000;
// The middle column of a spreadsheet row: name, tab, quantity, tab, price.
const QUANTITY_COLUMN_PATTERN = /(?<=\S)\t(\d{1,3})(?=\t[^\t\r\n]{0,30}$)/gm;

interface ItemTextOptions extends PriceFormat {
  listKind: List['kind'];
  isNumberKept?: boolean;
}

export type ItemTextResult =
  | { status: 'parsed'; items: ParsedItem[] }
  | { status: 'tooManyLines'; lineCount: number }
  | { status: 'priceOutOfRange'; lineCount: number; itemName: string };

function parseLine(line: string, options: ItemTextOptions): ParsedItem {
  if (options.listKind === 'todo' || line.length > MAX_PRICED_LINE_LENGTH) {
    return createPlainItem(line);
  }
  if (options.isNumberKept) return parseItemLineKeepingNumber(line, options);
  return parseItemLine(line, options.decimalSeparator, options.currencySymbol);
}

/** Parses typed or pasted `text` into one item per line. One invalid line refuses all of it. */
export function parseItemText(text: string, options: ItemTextOptions): ItemTextResult {
  const lines = splitItemLines(
    options.listKind === 'todo' ? text : text.replace(QUANTITY_COLUMN_PATTERN, ' ×$1'),
  );
  const lineCount = lines.length;
  if (lineCount > MAX_PASTED_LINE_COUNT) return { status: 'tooManyLines', lineCount };

  const items = lines.map((line) => {
    const item = parseLine(line.text, options);
    return { ...item, note: [item.note, ...line.noteLines].join('\n').trim() };
  });
  const invalidItem = items.find(({ unitPrice }) => Math.abs(unitPrice ?? 0) > MAX_UNIT_PRICE);
  if (invalidItem) return { status: 'priceOutOfRange', lineCount, itemName: invalidItem.name };
  return { status: 'parsed', items };
}
