import { insertRows } from '@/database/insertRows';
import { memosTable, quotesTable } from '@/database/tables/notes';
import type { Memo, Quote } from '@/schemas/notes';

import { createTestServices } from './createTestDevice';

const TIMESTAMP = '2026-12-01T12:00:00.000Z';

export interface NoteFixtures {
  memos?: Partial<Memo>[];
  quotes?: Partial<Quote>[];
}

export function createMemo(fields: Partial<Memo> = {}, index = 0): Memo {
  return {
    id: `memo-${index}`,
    title: '',
    body: '',
    pinned: false,
    updatedAt: TIMESTAMP,
    ...fields,
  };
}

export function createQuote(fields: Partial<Quote> = {}, index = 0): Quote {
  return {
    id: `quote-${index}`,
    text: `Quote ${index}`,
    book: '',
    author: '',
    page: '',
    createdAt: TIMESTAMP,
    ...fields,
  };
}

/** Notes with equal timestamps are stored oldest first. Ids are `memo-0`, `quote-0` and so on. */
export async function createServicesWithNotes({ memos = [], quotes = [] }: NoteFixtures) {
  const services = await createTestServices();
  insertRows(services.device.database, memosTable, memos.map(createMemo));
  insertRows(services.device.database, quotesTable, quotes.map(createQuote));
  return services;
}
