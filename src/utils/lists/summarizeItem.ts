import type { ListItem } from '@/schemas/lists';
import type { Formatters } from '@/utils/createFormatters';

import { calculateLineTotalCents } from './calculateTotals';
import { isReminderOverdue } from './itemReminders';
import { formatLocalDateTime, type LocalDateTime } from './localDateTime';

// More than a row can show. Text layout is slow for a note of unlimited length.
const NOTE_PREVIEW_LENGTH = 200;

export type ReminderStatus = 'upcoming' | 'overdue' | 'inactive';

/** A field is null when the row has nothing to show for it. */
interface ItemSummary {
  quantityText: string | null;
  totalText: string | null;
  noteText: string | null;
  reminder: { status: ReminderStatus; text: string } | null;
}

function summarizeReminder(
  { reminderAt, checked }: ListItem,
  currentDateTime: LocalDateTime,
  formatters: Formatters,
): ItemSummary['reminder'] {
  if (reminderAt === null) return null;
  const text = formatLocalDateTime(reminderAt, currentDateTime, formatters);
  if (checked) return { status: 'inactive', text };
  if (isReminderOverdue(reminderAt, currentDateTime))
    return { status: 'overdue', text: `Overdue · ${text}` };
  return { status: 'upcoming', text };
}

export function summarizeItem(
  item: ListItem,
  currentDateTime: LocalDateTime,
  formatters: Formatters,
): ItemSummary {
  const { quantity, unitPrice, note } = item;
  const { formatCents, formatNumber } = formatters;
  return {
    quantityText: quantity === 1 ? null : `×${formatNumber(quantity)}`,
    totalText:
      unitPrice === null ? null : formatCents(calculateLineTotalCents(quantity, unitPrice)),
    noteText: note === '' ? null : note.slice(0, NOTE_PREVIEW_LENGTH),
    reminder: summarizeReminder(item, currentDateTime, formatters),
  };
}
