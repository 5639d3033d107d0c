import { createFormatters } from '@/utils/createFormatters';
import { TEST_LOCALE } from '@test/support/createTestDevice';

const formatters = createFormatters(TEST_LOCALE, null);

test.each([
  ['en-US', null, 123456, '$1,234.56'],
  ['en-US', null, -50, '-$0.50'],
  ['en-US', 'CHF', 700, 'CHF\u00A07.00'],
  ['de-DE', '€', 123456, '1.234,56\u00A0€'],
  ['en-IN', '₹', 12345600, '₹1,23,456.00'],
])('in %s with the symbol %s, formats %d cents', (languageTag, symbol, cents, expectedText) => {
  const { formatCents } = createFormatters({ ...TEST_LOCALE, languageTag }, symbol);

  expect(formatCents(cents)).toBe(expectedText);
});

test('a unit price keeps fractions of a cent', () => {
  expect(formatters.formatUnitPrice(1.459)).toBe('$1.459');
});

test.each([
  ['2027-01-07', 'Yesterday'],
  ['2027-01-08', 'Today'],
  ['2027-01-09', 'Tomorrow'],
  ['2027-01-10', 'Jan 10'],
  ['2026-12-31', 'Dec 31, 2026'],
])('on 2027-01-08, formats %s as "%s"', (date, expectedText) => {
  expect(formatters.formatRelativeDate(date, '2027-01-08')).toBe(expectedText);
});

test('uses the Gregorian year in a locale with another default calendar', () => {
  const { formatDate } = createFormatters({ ...TEST_LOCALE, languageTag: 'th-TH' }, null);

  expect(formatDate('2027-01-08', 'monthDayYear')).toContain('2027');
});

test.each([
  [false, /^12:05\sAM$/],
  [true, /^00:05$/],
])('with uses24HourClock %s, formats 00:05 as %s', (uses24HourClock, expectedPattern) => {
  const { formatTime } = createFormatters({ ...TEST_LOCALE, uses24HourClock }, null);

  expect(formatTime('00:05')).toMatch(expectedPattern);
});
