import type { DecimalSeparator } from '@/interfaces/DeviceLocale';
import type { List, ListItem } from '@/schemas/lists';

import { formatDecimal } from './formatDecimal';
import { removeBulletAndCheckbox } from './removeListMarkers';
import { LINE_BREAK_PATTERN, NOTE_MARKER } from './splitItemLines';

type SharedItem = Pick<ListItem, 'name' | 'quantity' | 'unitPrice' | 'checked' | 'note'>;

/** A phone with the other decimal separator reads "1.459" as 1459, but "1.4590" as 1.459. */
function padAmbiguousFraction(numberText: string): string {
  return /[.,]\d{3}$/.test(numberText) ? `${numberText}0` : numberText;
}

function formatAmounts({ quantity, unitPrice }: SharedItem, separator: DecimalSeparator): string {
  const quantityText = quantity === 1 ? '' : ` ×${formatDecimal(quantity, separator)}`;
  const priceText = unitPrice === null ? '' : ` @ ${formatDecimal(unitPrice, separator, 2)}`;
  return padAmbiguousFraction(quantityText) + padAmbiguousFraction(priceText);
}

/** Formats a list for sharing. `parseItemText` reads the result back. */
export function formatListText(
  { title, kind }: Pick<List, 'title' | 'kind'>,
  items: SharedItem[],
  decimalSeparator: DecimalSeparator,
): string {
  const itemLines = items.flatMap((item) => {
    const amounts = kind === 'shopping' ? formatAmounts(item, decimalSeparator) : '';
    const noteLines = item.note.split(LINE_BREAK_PATTERN).filter(Boolean);
    return [
      `${item.checked ? '☑' : '☐'} ${item.name}${amounts}`,
      ...noteLines.map((line) => `    ${NOTE_MARKER} ${line}`),
    ];
  });
  // A heading that starts with a bullet or a checkbox would be parsed as an item.
  return [`${removeBulletAndCheckbox(title)}:`, ...itemLines].join('\n');
}
