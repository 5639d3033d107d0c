import { REFERENCE_LEAP_YEAR } from '@/constants/birthdays';
import type { Birthday } from '@/schemas/birthdays';
import { createCalendarDate, parseCalendarDate } from '@/utils/calendarDate';
import type { Formatters } from '@/utils/createFormatters';

import type { Occurrence } from './getNextOccurrence';
import type { UpcomingBirthday } from './getUpcomingBirthdays';

/** "today", "tomorrow" or "in 7 days". */
export function formatDaysLeft(daysLeft: number): string {
  if (daysLeft === 0) return 'today';
  return daysLeft === 1 ? 'tomorrow' : `in ${daysLeft} days`;
}

/** " · turns 34", or empty without a birth year and on the day of birth. */
export function formatAgeSuffix({ ageAtOccurrence }: Occurrence): string {
  return ageAtOccurrence ? ` · turns ${ageAtOccurrence}` : '';
}

/** "Fri, Jan 15 · turns 81". */
export function formatOccurrence(occurrence: Occurrence, { formatDate }: Formatters): string {
  return formatDate(occurrence.occurrenceDate, 'weekdayMonthDay') + formatAgeSuffix(occurrence);
}

/** "8/15" or "leap 5/10". */
export function formatLunarMonthDay({ month, day, leapMonth }: Birthday): string {
  return `${leapMonth ? 'leap ' : ''}${month}/${day}`;
}

/** "Apr 2, 1991", "Jun 18" or "Lunar month 8, day 15". */
export function formatBirthday(birthday: Birthday, { formatDate }: Formatters): string {
  const { calendar, year, month, day, leapMonth } = birthday;
  if (calendar === 'lunar') return `Lunar ${leapMonth ? 'leap ' : ''}month ${month}, day ${day}`;
  const date = createCalendarDate(year ?? REFERENCE_LEAP_YEAR, month, day);
  return formatDate(date, year === null ? 'monthDay' : 'monthDayYear');
}

/** As `formatOccurrence`, and adds " · born Feb 29" in a year that moves the birthday. */
export function formatUpcomingBirthday(birthday: UpcomingBirthday, formatters: Formatters): string {
  const { person, occurrenceDate } = birthday;
  const text = formatOccurrence(birthday, formatters);
  if (person.calendar === 'lunar' || parseCalendarDate(occurrenceDate).day === person.day) {
    return text;
  }
  return `${text} · born ${formatBirthday({ ...person, year: null }, formatters)}`;
}
