import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { type Quote, quoteFormSchema, type QuoteInput } from '@/schemas/notes';

/** Returns the form of `quote`, or of a new quote with the book and author of `bookQuote`. */
export function useQuoteForm(
  quote: Quote | undefined,
  bookQuote: Quote | undefined,
): UseFormReturn<QuoteInput> {
  const { text = '', page = '' } = quote ?? {};
  const { book = '', author = '' } = quote ?? bookQuote ?? {};
  return useForm({
    resolver: zodResolver(quoteFormSchema),
    defaultValues: { text, book, author, page },
  });
}
