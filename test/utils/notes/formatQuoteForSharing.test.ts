import { formatQuoteForSharing } from '@/utils/notes/formatQuoteForSharing';
import { createQuote } from '@test/support/noteFixtures';

test.each([
  [{ book: 'Walden', author: 'Thoreau', page: '89' }, '“Simplify.”\n— Thoreau, Walden, p. 89'],
  [{ book: 'Walden', page: '89-90' }, '“Simplify.”\n— Walden, pp. 89-90'],
  [{ author: 'Thoreau' }, '“Simplify.”\n— Thoreau'],
  [{}, '“Simplify.”'],
])('cites %j', (fields, expectedText) => {
  expect(formatQuoteForSharing(createQuote({ text: 'Simplify.', ...fields }))).toBe(expectedText);
});

test('adds no quotation marks to text that has them', () => {
  expect(formatQuoteForSharing(createQuote({ text: '"Simplify."' }))).toBe('"Simplify."');
});
