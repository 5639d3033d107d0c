import type { Birthday } from '@/schemas/birthdays';
import {
  type CalendarDate,
  createCalendarDate,
  getCalendarYear,
  getSolarMonthLength,
} from '@/utils/calendarDate';

import { convertLunarToSolar } from './lunarCalendar';

export interface Occurrence {
  occurrenceDate: CalendarDate;
  /** Counted in the years of the birthday's own calendar. Null without a birth year. */
  ageAtOccurrence: number | null;
}

function getDateInYear(birthday: Birthday, year: number): CalendarDate | null {
  if (birthday.calendar === 'lunar') return convertLunarToSolar(birthday, year);
  const day = Math.min(birthday.day, getSolarMonthLength(year, birthday.month));
  return createCalendarDate(year, birthday.month, day);
}

/** Returns the solar date of birth, or null without a birth year. */
export function getSolarBirthDate(birthday: Birthday): CalendarDate | null {
  return birthday.year === null ? null : getDateInYear(birthday, birthday.year);
}

/** Returns the first birthday on or after `currentDate`, or null beyond the lunar table. */
export function getNextOccurrence(
  birthday: Birthday,
  currentDate: CalendarDate,
): Occurrence | null {
  const currentYear = getCalendarYear(currentDate);
  // The last months of a lunar year fall in January and February of the next solar year.
  const earliestYear = birthday.calendar === 'lunar' ? currentYear - 1 : currentYear;
  const firstYear = Math.max(earliestYear, birthday.year ?? earliestYear);
  for (let year = firstYear; year <= firstYear + 2; year += 1) {
    const occurrenceDate = getDateInYear(birthday, year);
    if (occurrenceDate !== null && occurrenceDate >= currentDate) {
      return {
        occurrenceDate,
        ageAtOccurrence: birthday.year === null ? null : year - birthday.year,
      };
    }
  }
  return null;
}
