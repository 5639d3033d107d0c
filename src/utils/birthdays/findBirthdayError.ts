import { MAX_MONTH_LENGTHS, REFERENCE_LEAP_YEAR } from '@/constants/birthdays';
import type { Birthday } from '@/schemas/birthdays';
import { getSolarMonthLength } from '@/utils/calendarDate';

import { findLunarMonth } from './lunarCalendar';

interface BirthdayError {
  field: keyof Birthday;
  message: string;
}

function findSolarError({ month, day, year }: Birthday): BirthdayError | null {
  const dayCount = getSolarMonthLength(year ?? REFERENCE_LEAP_YEAR, month);
  if (day <= dayCount) return null;
  const subject = month === 2 && year !== null ? `February ${year}` : 'That month';
  return { field: 'day', message: `${subject} has only ${dayCount} days` };
}

function findLunarError({ month, day, year, leapMonth }: Birthday): BirthdayError | null {
  if (day > MAX_MONTH_LENGTHS.lunar) {
    return { field: 'day', message: `A lunar month has at most ${MAX_MONTH_LENGTHS.lunar} days` };
  }
  if (year === null) return null;
  const lunarMonth = findLunarMonth(year, month, leapMonth);
  if (!lunarMonth) return { field: 'leapMonth', message: `${year} has no leap month ${month}` };
  if (day <= lunarMonth.dayCount) return null;
  return { field: 'day', message: `In ${year} that month has only ${lunarMonth.dayCount} days` };
}

/** Returns why `birthday` is not a date of its calendar, or null when it is one. */
export function findBirthdayError(birthday: Birthday): BirthdayError | null {
  return birthday.calendar === 'lunar' ? findLunarError(birthday) : findSolarError(birthday);
}
