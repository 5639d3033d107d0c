import { MIN_CALENDAR_YEAR } from '@/constants/birthdays';
import type { Birthday } from '@/schemas/birthdays';
import {
  type CalendarDate,
  convertDateToDayNumber,
  convertDayNumberToDate,
  getCalendarYear,
} from '@/utils/calendarDate';

import lunarTable from '../../../assets/lunarTable.json';

export interface LunarYearRecord {
  year: number;
  firstDate: CalendarDate;
  /** The month that the leap month follows, or 0 in a year without one. */
  leapMonth: number;
  /** Day counts in calendar order, including the leap month. */
  monthLengths: number[];
}

interface LunarMonth {
  year: number;
  month: number;
  isLeap: boolean;
  firstDayNumber: number;
  dayCount: number;
}

const YEAR_RECORDS: LunarYearRecord[] = lunarTable;
const monthsByYear = new Map<number, LunarMonth[]>();

function expandYearRecord(record: LunarYearRecord): LunarMonth[] {
  const months: LunarMonth[] = [];
  let firstDayNumber = convertDateToDayNumber(record.firstDate);
  for (const [index, dayCount] of record.monthLengths.entries()) {
    const isLeapOrLater = record.leapMonth > 0 && index >= record.leapMonth;
    months.push({
      year: record.year,
      month: isLeapOrLater ? index : index + 1,
      isLeap: isLeapOrLater && index === record.leapMonth,
      firstDayNumber,
      dayCount,
    });
    firstDayNumber += dayCount;
  }
  return months;
}

/** Returns no months for a `lunarYear` outside the table. */
function getLunarMonths(lunarYear: number): LunarMonth[] {
  let months = monthsByYear.get(lunarYear);
  if (!months) {
    const record = YEAR_RECORDS[lunarYear - MIN_CALENDAR_YEAR];
    months = record ? expandYearRecord(record) : [];
    monthsByYear.set(lunarYear, months);
  }
  return months;
}

/** Returns undefined for a leap month that `lunarYear` lacks, and outside 1900-2100. */
export function findLunarMonth(
  lunarYear: number,
  month: number,
  isLeap: boolean,
): LunarMonth | undefined {
  return getLunarMonths(lunarYear).find(
    (lunarMonth) => lunarMonth.month === month && lunarMonth.isLeap === isLeap,
  );
}

/**
 * Returns the solar date of a lunar birthday in `lunarYear`, or null outside 1900-2100. A leap
 * month that the year lacks becomes the regular month, and day 30 of a 29-day month becomes 29.
 */
export function convertLunarToSolar(
  { month, day, leapMonth }: Pick<Birthday, 'month' | 'day' | 'leapMonth'>,
  lunarYear: number,
): CalendarDate | null {
  const lunarMonth =
    findLunarMonth(lunarYear, month, leapMonth) ?? findLunarMonth(lunarYear, month, false);
  if (!lunarMonth) return null;
  return convertDayNumberToDate(lunarMonth.firstDayNumber + Math.min(day, lunarMonth.dayCount) - 1);
}

/** Returns the lunar date of `solarDate`, with its lunar year, or null outside 1900-2100. */
export function convertSolarToLunar(solarDate: CalendarDate): Birthday | null {
  const solarYear = getCalendarYear(solarDate);
  const dayNumber = convertDateToDayNumber(solarDate);
  for (const lunarMonth of [...getLunarMonths(solarYear - 1), ...getLunarMonths(solarYear)]) {
    const { year, month, isLeap, firstDayNumber, dayCount } = lunarMonth;
    const day = dayNumber - firstDayNumber + 1;
    if (day >= 1 && day <= dayCount) {
      return { calendar: 'lunar', year, month, day, leapMonth: isLeap };
    }
  }
  return null;
}
