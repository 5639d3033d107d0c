import { createFormatters } from '@/utils/createFormatters';
import { formatEditTime } from '@/utils/notes/formatEditTime';
import { TEST_LOCALE } from '@test/support/createTestDevice';

const formatters = createFormatters({ ...TEST_LOCALE, uses24HourClock: true }, null);

test.each([
  ['2027-01-08T23:12', 'Today, 23:12'],
  ['2027-01-07T23:59', 'Yesterday'],
  ['2027-01-04T09:00', 'Monday'],
  ['2027-01-01T09:00', 'Jan 1'],
  ['2026-12-12T09:00', 'Dec 12, 2026'],
])('formats local time %s as "%s"', (localDateTime, expectedText) => {
  const timestamp = new Date(localDateTime).toISOString();

  expect(formatEditTime(timestamp, '2027-01-08', formatters)).toBe(expectedText);
});
