import type { List, ListItem } from '@/schemas/lists';
import type { Formatters } from '@/utils/createFormatters';
import { formatInteger } from '@/utils/formatCount';

import { calculateProgress } from './calculateProgress';
import { calculateTotals } from './calculateTotals';
import { getActiveReminderTimes, isReminderOverdue } from './itemReminders';
import { type LocalDateTime, splitLocalDateTime } from './localDateTime';

interface ListSummary {
  progressText: string;
  totalText: string | null;
  reminderText: string | null;
  isOverdue: boolean;
}

export function formatProgress(items: ListItem[]): string {
  if (items.length === 0) return 'No items yet';
  const uncheckedCount = items.length - calculateProgress(items).checkedCount;
  return uncheckedCount === 0
    ? 'All done'
    : `${formatInteger(uncheckedCount)} of ${formatInteger(items.length)} left`;
}

function formatNextReminder(
  reminderAt: LocalDateTime,
  currentDateTime: LocalDateTime,
  { formatDate, formatTime }: Formatters,
): string {
  const { date, clockTime } = splitLocalDateTime(reminderAt);
  const isToday = date === splitLocalDateTime(currentDateTime).date;
  return `reminder ${isToday ? formatTime(clockTime) : formatDate(date, 'monthDay')}`;
}

/** Returns null for a to-do list and for a list without prices. */
export function formatListTotal(
  list: List,
  items: ListItem[],
  { formatCents }: Formatters,
): string | null {
  const hasTotal = list.kind === 'shopping' && items.some((item) => item.unitPrice !== null);
  return hasTotal ? formatCents(calculateTotals(items).listTotalCents) : null;
}

/** Returns the texts of a list's card, which has room for a total or an upcoming reminder. */
export function summarizeList(
  list: List,
  items: ListItem[],
  currentDateTime: LocalDateTime,
  formatters: Formatters,
): ListSummary {
  const reminderTimes = getActiveReminderTimes(items);
  const overdueCount = reminderTimes.filter((time) =>
    isReminderOverdue(time, currentDateTime),
  ).length;
  const summary = {
    progressText: formatProgress(items),
    totalText: formatListTotal(list, items, formatters),
    isOverdue: overdueCount > 0,
  };
  if (summary.isOverdue) return { ...summary, reminderText: `${overdueCount} overdue` };
  const [nextReminderAt] = reminderTimes;
  if (summary.totalText !== null || !nextReminderAt) return { ...summary, reminderText: null };
  return {
    ...summary,
    reminderText: formatNextReminder(nextReminderAt, currentDateTime, formatters),
  };
}
