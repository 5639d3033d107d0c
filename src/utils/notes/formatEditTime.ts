import {
  type CalendarDate,
  countDaysBetween,
  getCalendarDate,
  getClockTime,
} from '@/utils/calendarDate';
import type { Formatters } from '@/utils/createFormatters';

const DAYS_PER_WEEK = 7;

/** Returns "Today, 8:12 AM", "Yesterday", a weekday within the last week, or the date. */
export function formatEditTime(
  timestamp: string,
  currentDate: CalendarDate,
  formatters: Formatters,
): string {
  const instant = new Date(timestamp);
  const date = getCalendarDate(instant);
  const ageInDays = countDaysBetween(date, currentDate);
  if (ageInDays === 0) return `Today, ${formatters.formatTime(getClockTime(instant))}`;
  if (ageInDays > 1 && ageInDays < DAYS_PER_WEEK) return formatters.formatDate(date, 'weekday');
  return formatters.formatRelativeDate(date, currentDate);
}
