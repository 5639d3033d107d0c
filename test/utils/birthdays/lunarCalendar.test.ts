import * as fc from 'fast-check';

import { convertLunarToSolar, convertSolarToLunar } from '@/utils/birthdays/lunarCalendar';
import { addCalendarDays } from '@/utils/calendarDate';
import { createLeapMonthBirthday, createLunarBirthday } from '@test/support/birthdayFixtures';

// From the Hong Kong Observatory's conversion tables.
describe.each([
  ['1990-01-01', createLunarBirthday(12, 5, 1989)],
  ['2027-02-06', createLunarBirthday(1, 1, 2027)],
  ['2030-02-03', createLunarBirthday(1, 1, 2030)],
  ['2033-12-22', createLeapMonthBirthday(11, 1, 2033)],
  ['2057-09-27', createLunarBirthday(8, 29, 2057)],
  ['2057-09-28', createLunarBirthday(9, 1, 2057)],
  ['2057-10-27', createLunarBirthday(9, 30, 2057)],
])('%s', (solarDate, lunarDate) => {
  test('converts to its lunar date', () => {
    expect(convertSolarToLunar(solarDate)).toEqual(lunarDate);
  });

  test('converts from its lunar date', () => {
    expect(convertLunarToSolar(lunarDate, lunarDate.year!)).toBe(solarDate);
  });
});

test('has no lunar date before the New Year of 1900', () => {
  expect(convertSolarToLunar('1900-01-30')).toBeNull();
});

test('a conversion to lunar and back returns the same date', () => {
  fc.assert(
    fc.property(fc.nat(73_000), (dayCount) => {
      const solarDate = addCalendarDays('1900-01-31', dayCount);
      const lunarDate = convertSolarToLunar(solarDate)!;

      expect(convertLunarToSolar(lunarDate, lunarDate.year!)).toBe(solarDate);
    }),
  );
});
