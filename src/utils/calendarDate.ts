import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

/** A day without a time zone, `YYYY-MM-DD`. String order is date order. */
export type CalendarDate = string;

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** `month` is 1-12. */
export function createCalendarDate(year: number, month: number, day: number): CalendarDate {
  return `${year}-${padToTwoDigits(month)}-${padToTwoDigits(day)}`;
}

/** Returns the day of `instant` in the phone's time zone. */
export function getCalendarDate(instant: Date): CalendarDate {
  return createCalendarDate(instant.getFullYear(), instant.getMonth() + 1, instant.getDate());
}

/** Returns the `HH:mm` time of `instant` in the phone's time zone. */
export function getClockTime(instant: Date): string {
  return `${padToTwoDigits(instant.getHours())}:${padToTwoDigits(instant.getMinutes())}`;
}

export function getCalendarYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

/** Returns `clockTime` on `date` in the phone's time zone. Daylight saving never skips noon. */
export function createLocalDate(date: CalendarDate, clockTime = '12:00'): Date {
  return new Date(
    getCalendarYear(date),
    Number(date.slice(5, 7)) - 1,
    Number(date.slice(8, 10)),
    Number(clockTime.slice(0, 2)),
    Number(clockTime.slice(3, 5)),
  );
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return getCalendarDate(addDays(createLocalDate(date), dayCount));
}

export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(createLocalDate(endDate), createLocalDate(startDate));
}

/** `month` is 1-12. */
export function getSolarMonthLength(year: number, month: number): number {
  return getDaysInMonth(new Date(year, month - 1));
}
