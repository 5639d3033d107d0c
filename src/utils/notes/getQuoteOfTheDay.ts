import type { Quote } from '@/schemas/notes';
import { type CalendarDate, countDaysBetween, createLocalDate } from '@/utils/calendarDate';

const EPOCH_DATE = '1970-01-01';

/**
 * Advances through `quotes`, which are newest first, by one each day. Quotes created on
 * `currentDate` join the rotation the next day, so adding one does not change the result.
 */
export function getQuoteOfTheDay(quotes: Quote[], currentDate: CalendarDate): Quote | undefined {
  const dayStartTimestamp = createLocalDate(currentDate, '00:00').toISOString();
  const earlierQuotes = quotes.filter(({ createdAt }) => createdAt < dayStartTimestamp);
  if (earlierQuotes.length === 0) return quotes.at(-1);
  return earlierQuotes[countDaysBetween(EPOCH_DATE, currentDate) % earlierQuotes.length];
}
