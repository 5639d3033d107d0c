import type { Memo, Quote } from '@/schemas/notes';
import { createSearchFilter } from '@/utils/createSearchFilter';

// The Notes tab and the global search share these filters, and so share their caches.
export const filterMemos = createSearchFilter<Memo>(({ title, body }) => [title, body]);

export const filterQuotes = createSearchFilter<Quote>(({ text, book, author, page }) => [
  text,
  book,
  author,
  page,
]);
