import { groupQuotesByBook } from '@/utils/notes/groupQuotesByBook';
import { createQuote } from '@test/support/noteFixtures';

test('orders books by their first quote', () => {
  const quotes = [{ book: 'Walden' }, { book: 'Emma' }, { book: 'Walden' }].map(createQuote);

  expect(groupQuotesByBook(quotes)).toMatchObject([{ title: 'Walden' }, { title: 'Emma' }]);
});

test('merges titles that differ in case, accents or spacing', () => {
  const quotes = [{ book: 'Les Misérables' }, { book: 'les  miserables' }].map(createQuote);

  expect(groupQuotesByBook(quotes)).toMatchObject([{ title: 'Les Misérables', quotes }]);
});

test('takes the author from the first quote that has one', () => {
  const quotes = [{ book: 'Emma' }, { book: 'Emma', author: 'Jane Austen' }].map(createQuote);

  expect(groupQuotesByBook(quotes)).toMatchObject([{ author: 'Jane Austen' }]);
});

test('omits a quote without a book', () => {
  expect(groupQuotesByBook([createQuote({ book: '' })])).toEqual([]);
});
