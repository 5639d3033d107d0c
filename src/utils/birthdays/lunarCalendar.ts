import { MIN_CALENDAR_YEAR } from '@/constants/birthdays';
import type { Birthday } from '@/schemas/birthdays';
import { addCalendarDays, type CalendarDate } from '@/utils/calendarDate';

import lunarTable from '../../../assets/lunarTable.json';

export interface LunarYearRecord {
  year: number;
  firstDate: CalendarDate;
  /** The month that the leap month follows, or 0 in a year without one. */
  leapMonth: number;
  /** Day counts in calendar order, including the leap month. */
  monthLengths: number[];
}

const LUNAR_YEARS: LunarYearRecord[] = lunarTable;

/**
 * Returns the solar date of a lunar birthday in `lunarYear`, or null outside 1900-2100. A leap
 * month that the year lacks becomes the regular month, and day 30 of a 29-day month becomes 29.
 */
export function convertLunarToSolar(
  { month, day, leapMonth }: Pick<Birthday, 'month' | 'day' | 'leapMonth'>,
  lunarYear: number,
): CalendarDate | null {
  const record = LUNAR_YEARS[lunarYear - MIN_CALENDAR_YEAR];
  if (!record) return null;
  const isLeapMonth = leapMonth && month === record.leapMonth;
  const isAfterLeapMonth = record.leapMonth > 0 && month > record.leapMonth;
  const monthIndex = isLeapMonth || isAfterLeapMonth ? month : month - 1;
  const monthLength = record.monthLengths[monthIndex];
  if (!monthLength) throw new RangeError(`month must be 1-12, received ${month}`);
  const daysBeforeMonth = record.monthLengths
    .slice(0, monthIndex)
    .reduce((sum, length) => sum + length, 0);
  return addCalendarDays(record.firstDate, daysBeforeMonth + Math.min(day, monthLength) - 1);
}
