import { addHours } from 'date-fns/addHours';

import { addCalendarDays } from '@/utils/calendarDate';
import type { Formatters } from '@/utils/createFormatters';

import {
  formatLocalDateTime,
  getLocalDateTime,
  type LocalDateTime,
  parseLocalDateTime,
  splitLocalDateTime,
} from './localDateTime';

const EVENING_TIME = '18:00';

interface ReminderShortcut {
  label: string;
  reminderAt: LocalDateTime;
}

/** Returns one time in the next hours, and `defaultReminderTime` on the next day. */
export function getReminderShortcuts(
  currentDateTime: LocalDateTime,
  defaultReminderTime: string,
  formatters: Formatters,
): ReminderShortcut[] {
  const { date, clockTime } = splitLocalDateTime(currentDateTime);
  const nextHour = getLocalDateTime(addHours(parseLocalDateTime(currentDateTime), 1));
  const nextDay = `${addCalendarDays(date, 1)}T${defaultReminderTime}`;
  return [
    clockTime < EVENING_TIME
      ? { label: 'This evening', reminderAt: `${date}T${EVENING_TIME}` }
      : { label: 'In an hour', reminderAt: nextHour },
    { label: formatLocalDateTime(nextDay, currentDateTime, formatters), reminderAt: nextDay },
  ];
}
