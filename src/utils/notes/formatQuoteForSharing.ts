import type { QuoteInput } from '@/schemas/notes';

import { formatPage } from './pages';

const QUOTED_TEXT_PATTERN = /^["“„«「][^]*["”“»」]$/;

/** Returns the text in quotation marks, followed by the citation fields that are not empty. */
export function formatQuoteForSharing({ text, book, author, page }: QuoteInput): string {
  const quotedText = QUOTED_TEXT_PATTERN.test(text) ? text : `“${text}”`;
  const citation = [author, book, formatPage(page)].filter(Boolean).join(', ');
  return citation === '' ? quotedText : `${quotedText}\n— ${citation}`;
}
