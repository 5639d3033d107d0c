import { createLocalDate, getCalendarDate, getClockTime } from '@/utils/calendarDate';
import type { Formatters } from '@/utils/createFormatters';

/** A wall-clock time without a zone, `YYYY-MM-DDTHH:mm`. String order is time order. */
export type LocalDateTime = string;

export function getLocalDateTime(instant: Date): LocalDateTime {
  return `${getCalendarDate(instant)}T${getClockTime(instant)}`;
}

export function splitLocalDateTime(dateTime: LocalDateTime): { date: string; clockTime: string } {
  return { date: dateTime.slice(0, 10), clockTime: dateTime.slice(11) };
}

export function parseLocalDateTime(dateTime: LocalDateTime): Date {
  const { date, clockTime } = splitLocalDateTime(dateTime);
  return createLocalDate(date, clockTime);
}

/** Returns text such as "Today, 5:30 PM" and "Jan 12, 9:00 AM". */
export function formatLocalDateTime(
  dateTime: LocalDateTime,
  currentDateTime: LocalDateTime,
  { formatRelativeDate, formatTime }: Formatters,
): string {
  const { date, clockTime } = splitLocalDateTime(dateTime);
  const currentDate = splitLocalDateTime(currentDateTime).date;
  return `${formatRelativeDate(date, currentDate)}, ${formatTime(clockTime)}`;
}
