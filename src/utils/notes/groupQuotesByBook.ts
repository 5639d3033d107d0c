import type { Quote } from '@/schemas/notes';
import { normalizeSearchText } from '@/utils/normalizeSearchText';

export interface Book {
  /** Equal for titles that differ only in case, accents or spacing. */
  key: string;
  title: string;
  author: string;
  quotes: Quote[];
}

/**
 * Returns the books in the order of their first quote in `quotes`. That quote supplies the title,
 * and the first quote with an author supplies the author.
 */
export function groupQuotesByBook(quotes: Quote[]): Book[] {
  const booksByKey = new Map<string, Book>();
  for (const quote of quotes) {
    if (quote.book === '') continue;
    const key = normalizeSearchText(quote.book).replace(/\s+/g, ' ');
    const book = booksByKey.get(key) ?? { key, title: quote.book, author: '', quotes: [] };
    book.author ||= quote.author;
    book.quotes.push(quote);
    booksByKey.set(key, book);
  }
  return [...booksByKey.values()];
}
