/** A day without a time zone, `YYYY-MM-DD`. String order is date order. */
export type CalendarDate = string;

const MILLISECONDS_PER_DAY = 86_400_000;

// A reminder plan converts the same few hundred days thousands of times.
const datesByDayNumber = new Map<number, CalendarDate>();

function padToTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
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

/** `month` is 1-12. */
export function parseCalendarDate(date: CalendarDate): Record<'year' | 'month' | 'day', number> {
  return {
    year: getCalendarYear(date),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

/** Returns `clockTime` on `date` in the phone's time zone. Daylight saving never skips noon. */
export function createLocalDate(date: CalendarDate, clockTime = '12:00'): Date {
  const { year, month, day } = parseCalendarDate(date);
  const hours = Number(clockTime.slice(0, 2));
  const minutes = Number(clockTime.slice(3, 5));
  return new Date(year, month - 1, day, hours, minutes);
}

/**
 * Returns the count of days from 1970-01-01 to `date`. Date.UTC serves only as a counter whose
 * days all have one length: no instant is converted, so the phone's time zone has no effect.
 */
export function convertDateToDayNumber(date: CalendarDate): number {
  const { year, month, day } = parseCalendarDate(date);
  return Date.UTC(year, month - 1, day) / MILLISECONDS_PER_DAY;
}

export function convertDayNumberToDate(dayNumber: number): CalendarDate {
  let date = datesByDayNumber.get(dayNumber);
  if (date === undefined) {
    const fields = new Date(dayNumber * MILLISECONDS_PER_DAY);
    date = createCalendarDate(
      fields.getUTCFullYear(),
      fields.getUTCMonth() + 1,
      fields.getUTCDate(),
    );
    datesByDayNumber.set(dayNumber, date);
  }
  return date;
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return convertDayNumberToDate(convertDateToDayNumber(date) + dayCount);
}

export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return convertDateToDayNumber(endDate) - convertDateToDayNumber(startDate);
}

/** `month` is 1-12. */
export function getSolarMonthLength(year: number, month: number): number {
  return (Date.UTC(year, month) - Date.UTC(year, month - 1)) / MILLISECONDS_PER_DAY;
}
