import type { ListItem } from '@/schemas/lists';

import type { LocalDateTime } from './localDateTime';

export function isReminderOverdue(
  reminderAt: LocalDateTime,
  currentDateTime: LocalDateTime,
): boolean {
  return reminderAt <= currentDateTime;
}

/** Returns the reminder times of the unchecked `items`, earliest first. */
export function getActiveReminderTimes(items: ListItem[]): LocalDateTime[] {
  return items
    .flatMap(({ checked, reminderAt }) => (checked || !reminderAt ? [] : [reminderAt]))
    .sort();
}
