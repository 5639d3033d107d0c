import {
  addCalendarDays,
  countDaysBetween,
  createLocalDate,
  getCalendarDate,
  getSolarMonthLength,
} from '@/utils/calendarDate';

describe.each([
  ['the end of a year', '2026-12-31', 1, '2027-01-01'],
  ['a leap day', '2028-03-01', -1, '2028-02-29'],
  ['the start of daylight saving', '2027-03-13', 2, '2027-03-15'],
  ['the end of daylight saving', '2027-11-06', 2, '2027-11-08'],
  ['the epoch', '1970-01-02', -3, '1969-12-30'],
])('across %s', (_, startDate, dayCount, endDate) => {
  test('adds days', () => {
    expect(addCalendarDays(startDate, dayCount)).toBe(endDate);
  });

  test('counts days', () => {
    expect(countDaysBetween(startDate, endDate)).toBe(dayCount);
  });
});

test('reads the day of an instant in the local time zone', () => {
  expect(getCalendarDate(new Date('2027-01-09T04:59:00Z'))).toBe('2027-01-08');
});

test('creates an instant in the local time zone', () => {
  expect(createLocalDate('2027-07-04', '09:30')).toEqual(new Date('2027-07-04T13:30:00Z'));
});

test.each([
  [1900, 2, 28],
  [2000, 2, 29],
  [2027, 4, 30],
  [2027, 12, 31],
])('in %i month %i has %i days', (year, month, expectedDayCount) => {
  expect(getSolarMonthLength(year, month)).toBe(expectedDayCount);
});
