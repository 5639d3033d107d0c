import { z } from 'zod';

import {
  MAX_AUTHOR_LENGTH,
  MAX_BOOK_TITLE_LENGTH,
  MAX_MEMO_BODY_LENGTH,
  MAX_MEMO_TITLE_LENGTH,
  MAX_PAGE_LENGTH,
  MAX_QUOTE_TEXT_LENGTH,
} from '@/constants/notes';

import { createRequiredTextSchema, idSchema, storedTextSchema, timestampSchema } from './common';

function createOptionalTextSchema(maxLength: number): z.ZodString {
  return storedTextSchema.trim().max(maxLength, `Use ${maxLength} characters or fewer`);
}

// A memo is saved while it is typed, so its text is stored untrimmed.
export const memoSchema = z.object({
  id: idSchema,
  title: storedTextSchema.max(MAX_MEMO_TITLE_LENGTH),
  body: storedTextSchema.max(MAX_MEMO_BODY_LENGTH),
  pinned: z.boolean(),
  updatedAt: timestampSchema,
});

export type Memo = z.infer<typeof memoSchema>;
export type MemoInput = Omit<Memo, 'updatedAt'>;

export const quoteSchema = z.object({
  id: idSchema,
  text: createRequiredTextSchema('Enter the quote', MAX_QUOTE_TEXT_LENGTH),
  book: createOptionalTextSchema(MAX_BOOK_TITLE_LENGTH),
  author: createOptionalTextSchema(MAX_AUTHOR_LENGTH),
  page: createOptionalTextSchema(MAX_PAGE_LENGTH),
  createdAt: timestampSchema,
});

export const quoteFormSchema = quoteSchema.omit({ id: true, createdAt: true });

export type Quote = z.infer<typeof quoteSchema>;
export type QuoteInput = z.infer<typeof quoteFormSchema>;
