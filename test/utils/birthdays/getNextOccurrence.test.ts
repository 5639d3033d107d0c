import * as fc from 'fast-check';

import { getNextOccurrence } from '@/utils/birthdays/getNextOccurrence';
import { addCalendarDays, countDaysBetween } from '@/utils/calendarDate';
import {
  createLeapMonthBirthday,
  createLunarBirthday,
  createSolarBirthday,
} from '@test/support/birthdayFixtures';

test.each([
  [
    'a month of the previous lunar year',
    createLunarBirthday(12, 5, 1989),
    '2027-01-08',
    '2027-01-12',
  ],
  ['day 30 of a 29-day month', createLunarBirthday(12, 30), '2027-01-08', '2027-02-05'],
  ['a lunar date that skips a solar year', createLunarBirthday(11, 25), '2027-12-23', '2029-01-09'],
  ['the month before a leap month', createLunarBirthday(5, 10), '2028-01-01', '2028-06-02'],
  ['a leap month', createLeapMonthBirthday(5, 10), '2028-01-01', '2028-07-02'],
  ['a regular month, once in a leap year', createLunarBirthday(5, 10), '2028-06-03', '2029-06-21'],
  ['a leap month that the year lacks', createLeapMonthBirthday(9, 1), '2015-01-01', '2015-10-13'],
  ['lunar 2/30', createLunarBirthday(2, 30), '2020-01-01', '2020-03-23'],
  ['29 February in a common year', createSolarBirthday(2, 29), '2027-01-08', '2027-02-28'],
  ['29 February in a leap year', createSolarBirthday(2, 29), '2027-03-01', '2028-02-29'],
  ['a birthday today', createSolarBirthday(1, 8), '2027-01-08', '2027-01-08'],
  ['a birthday yesterday', createSolarBirthday(1, 7), '2027-01-08', '2028-01-07'],
])('finds %s', (_, birthday, currentDate, expectedDate) => {
  expect(getNextOccurrence(birthday, currentDate)?.occurrenceDate).toBe(expectedDate);
});

test.each([
  ['counts lunar years', createLunarBirthday(12, 5, 1989), 37],
  ['counts solar years', createSolarBirthday(1, 7, 1990), 38],
  ['is null without a birth year', createSolarBirthday(1, 7), null],
  ['is not negative when the clock is before the birth', createSolarBirthday(3, 1, 2030), 0],
])('the age %s', (_, birthday, expectedAge) => {
  expect(getNextOccurrence(birthday, '2027-01-08')?.ageAtOccurrence).toBe(expectedAge);
});

test('returns null after the end of the lunar table', () => {
  expect(getNextOccurrence(createLunarBirthday(8, 15), '2101-01-01')).toBeNull();
});

test('every birthday occurs within the length of the longest lunar year', () => {
  const birthdays = fc.record({
    calendar: fc.constantFrom('solar', 'lunar'),
    month: fc.integer({ min: 1, max: 12 }),
    day: fc.integer({ min: 1, max: 30 }),
    year: fc.constant(null),
    leapMonth: fc.boolean(),
  });
  const dates = fc.nat(72_000).map((dayCount) => addCalendarDays('1900-02-01', dayCount));

  fc.assert(
    fc.property(birthdays, dates, (birthday, date) => {
      const daysLeft = countDaysBetween(date, getNextOccurrence(birthday, date)!.occurrenceDate);
      return daysLeft >= 0 && daysLeft <= 385;
    }),
    { numRuns: 1000 },
  );
});
