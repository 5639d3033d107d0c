import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { MAX_PASTED_LINE_COUNT, MAX_QUANTITY, MAX_UNIT_PRICE } from '@/constants/lists';
import { useFormatters } from '@/hooks/useFormatters';
import type { List } from '@/schemas/lists';
import type { Formatters } from '@/utils/createFormatters';
import { formatCount } from '@/utils/formatCount';
import { calculateLineTotalCents } from '@/utils/lists/calculateTotals';
import { formatExampleLine } from '@/utils/lists/formatExampleLine';
import type { ParsedItem } from '@/utils/lists/parseItemLine';
import type { ItemTextResult } from '@/utils/lists/parseItemText';

const MAX_PREVIEW_NAME_LENGTH = 30;

interface EntryPreviewProps {
  listKind: List['kind'];
  result: ItemTextResult;
}

/** Keeps the end of `name`, which shows where the name stops and the amounts start. */
function truncateName(name: string): string {
  const characters = [...name];
  if (characters.length <= MAX_PREVIEW_NAME_LENGTH) return name;
  return `…${characters.slice(-MAX_PREVIEW_NAME_LENGTH).join('').trimStart()}`;
}

function formatError(
  result: Exclude<ItemTextResult, { status: 'parsed' }>,
  { formatNumber }: Formatters,
): string {
  if (result.status === 'tooManyLines') {
    const limit = formatNumber(MAX_PASTED_LINE_COUNT);
    return `That’s ${formatNumber(result.lineCount)} lines. Paste up to ${limit} at a time.`;
  }
  const message = `Prices go up to ${formatNumber(MAX_UNIT_PRICE)}.`;
  return result.lineCount === 1 ? message : `${message} Check “${truncateName(result.itemName)}”.`;
}

function formatHint(listKind: List['kind'], itemCount: number, formatters: Formatters): string {
  if (itemCount > 0) return `${formatCount(itemCount, 'item')}, one per line`;
  if (listKind === 'todo') return 'Type a task, or paste a whole list';
  return `Try “${formatExampleLine(formatters)}”, or paste a list`;
}

export function EntryPreview({ listKind, result }: EntryPreviewProps): ReactNode {
  const formatters = useFormatters();
  if (result.status !== 'parsed') {
    return (
      <AppText role="alert" aria-live="polite" variant="caption" color="dangerOnHeader">
        {formatError(result, formatters)}
      </AppText>
    );
  }
  const [item] = result.items;
  if (item && result.items.length === 1) return <ItemPreview item={item} />;
  return (
    <AppText variant="caption" color="textSecondaryOnHeader">
      {formatHint(listKind, result.items.length, formatters)}
    </AppText>
  );
}

interface ItemPreviewProps {
  item: ParsedItem;
}

function ItemPreview({ item }: ItemPreviewProps): ReactNode {
  const { formatCents, formatNumber, formatUnitPrice } = useFormatters();
  const { name, note, quantity, unitPrice, isQuantityOutOfRange } = item;
  return (
    <>
      <AppText variant="caption" color="textSecondaryOnHeader">
        {truncateName(name)}
        {unitPrice === null && quantity !== 1 && ` · ×${formatNumber(quantity)}`}
        {unitPrice !== null && (
          <>
            {' · '}
            {quantity !== 1 &&
              `${formatNumber(quantity)}\u00A0×\u00A0${formatUnitPrice(unitPrice)} = `}
            <AppText variant="caption" font="semibold" color="accent">
              {formatCents(calculateLineTotalCents(quantity, unitPrice))}
            </AppText>
          </>
        )}
      </AppText>
      {isQuantityOutOfRange && (
        <AppText aria-live="polite" variant="caption" color="warningOnHeader">
          Quantities go up to {MAX_QUANTITY}.
        </AppText>
      )}
      {note !== '' && (
        <AppText aria-live="polite" variant="caption" color="warningOnHeader">
          The rest goes into the note.
        </AppText>
      )}
    </>
  );
}
