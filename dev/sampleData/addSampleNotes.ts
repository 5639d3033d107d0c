import { insertRows } from '@/database/insertRows';
import { memosTable, quotesTable } from '@/database/tables/notes';
import { memoSchema, quoteSchema } from '@/schemas/notes';
import type { Services } from '@/services/createServices';
import { subDays } from 'date-fns/subDays';

import type { SampleDataSet } from './SampleDataSet';
import { SAMPLE_MEMOS, SAMPLE_QUOTES } from './sampleNotes';

function getPastTimestamp(ageInDays: number): string {
  return subDays(new Date(), ageInDays).toISOString();
}

/** Writes the tables directly, because the services set each timestamp to the current time. */
export function addSampleNotes(
  { adapters, memos, quotes }: Services,
  dataSet: SampleDataSet,
): void {
  const { createUuid } = adapters.cryptoProvider;
  const memoRows = SAMPLE_MEMOS[dataSet].map(({ ageInDays, pinned = false, ...text }) =>
    memoSchema.parse({ ...text, pinned, id: createUuid(), updatedAt: getPastTimestamp(ageInDays) }),
  );
  const quoteRows = SAMPLE_QUOTES[dataSet].map(({ ageInDays, ...input }) =>
    quoteSchema.parse({ ...input, id: createUuid(), createdAt: getPastTimestamp(ageInDays) }),
  );

  const database = adapters.openDatabase();
  database.transaction(() => {
    insertRows(database, memosTable, memoRows);
    insertRows(database, quotesTable, quoteRows);
  });
  memos.invalidateState();
  quotes.invalidateState();
}
