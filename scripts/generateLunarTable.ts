import { writeFileSync } from 'node:fs';
import { LunarYear } from 'tyme4ts';

import { MAX_CALENDAR_YEAR, MIN_CALENDAR_YEAR } from '@/constants/birthdays';
import type { LunarYearRecord } from '@/utils/birthdays/lunarCalendar';
import { createCalendarDate } from '@/utils/calendarDate';

// The Hong Kong Observatory starts month 9 of 2057 on 2057-09-28, one day before tyme4ts.
const MONTH_LENGTH_OVERRIDES: Record<string, number> = { '2057/8': 29, '2057/9': 30 };

function createYearRecord(year: number): LunarYearRecord {
  const lunarYear = LunarYear.fromYear(year);
  const firstDay = lunarYear.getFirstMonth().getFirstJulianDay().getSolarDay();
  return {
    year,
    firstDate: createCalendarDate(firstDay.getYear(), firstDay.getMonth(), firstDay.getDay()),
    leapMonth: lunarYear.getLeapMonth(),
    monthLengths: lunarYear
      .getMonths()
      .map(
        (month) =>
          MONTH_LENGTH_OVERRIDES[`${year}/${month.getMonthWithLeap()}`] ?? month.getDayCount(),
      ),
  };
}

const lines = Array.from(
  { length: MAX_CALENDAR_YEAR - MIN_CALENDAR_YEAR + 1 },
  (_, index) => `  ${JSON.stringify(createYearRecord(MIN_CALENDAR_YEAR + index))}`,
);
writeFileSync('assets/lunarTable.json', `[\n${lines.join(',\n')}\n]\n`);
