import { type CalendarDate, createCalendarDate, getSolarMonthLength } from '@/utils/calendarDate';

const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTH_FIRST_PATTERN = /^(?<month>\d{1,2}|[a-z]{3,9})[\s/.,-]{0,3}(?:20)?(?<year>\d{2})$/;
const YEAR_FIRST_PATTERN = /^20(?<year>\d{2})[/.-](?<month>\d{1,2})(?:-\d{2})?$/;

/**
 * Returns the last day of the expiry month, or null when `text` names no month and year. Accepts
 * forms such as 08/29, 0829, 8-2029, 2029-08 and August 2029.
 */
export function parseCardExpiry(text: string): CalendarDate | null {
  const normalizedText = text.normalize('NFKC').trim().toLowerCase();
  const match = MONTH_FIRST_PATTERN.exec(normalizedText) ?? YEAR_FIRST_PATTERN.exec(normalizedText);
  const { month: monthText = '', year: yearText } = match?.groups ?? {};
  const month = Number(monthText) || MONTH_PREFIXES.indexOf(monthText.slice(0, 3)) + 1;
  if (month < 1 || month > 12) return null;
  const year = 2000 + Number(yearText);
  return createCalendarDate(year, month, getSolarMonthLength(year, month));
}

/** Returns `text` as MM/YY, or unchanged when it cannot be parsed. */
export function normalizeCardExpiry(text: string): string {
  const expiryDate = parseCardExpiry(text);
  return expiryDate ? `${expiryDate.slice(5, 7)}/${expiryDate.slice(2, 4)}` : text;
}

/** Adds the slash, which a number pad lacks, once a digit follows a two-digit month. */
export function insertExpirySeparator(text: string): string {
  return text.replace(/^(0[1-9]|1[0-2])(\d+)$/, '$1/$2');
}
