import { getQuoteOfTheDay } from '@/utils/notes/getQuoteOfTheDay';
import { createQuote } from '@test/support/noteFixtures';

const QUOTES = [{}, {}, {}].map(createQuote);
const MORNING_QUOTE = createQuote({ id: 'morning', createdAt: '2027-01-08T13:00:00.000Z' });
const EVENING_QUOTE = createQuote({ id: 'evening', createdAt: '2027-01-09T01:00:00.000Z' });

test('selects each of three quotes once in three days', () => {
  const selectedQuotes = ['2027-01-08', '2027-01-09', '2027-01-10'].map((date) =>
    getQuoteOfTheDay(QUOTES, date),
  );

  expect(new Set(selectedQuotes)).toEqual(new Set(QUOTES));
});

test('is unchanged by a quote added on the same day', () => {
  const expectedQuote = getQuoteOfTheDay(QUOTES, '2027-01-08');

  expect(getQuoteOfTheDay([MORNING_QUOTE, ...QUOTES], '2027-01-08')).toBe(expectedQuote);
});

test('selects the oldest quote when all are from the same day', () => {
  expect(getQuoteOfTheDay([EVENING_QUOTE, MORNING_QUOTE], '2027-01-08')).toBe(MORNING_QUOTE);
});

test('is undefined without quotes', () => {
  expect(getQuoteOfTheDay([], '2027-01-08')).toBeUndefined();
});
