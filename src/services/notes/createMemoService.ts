import { desc, eq, sql } from 'drizzle-orm';

import { memosTable } from '@/database/tables/notes';
import { type Memo, type MemoInput, memoSchema } from '@/schemas/notes';
import { createLazyStore, type ReadableStore } from '@/services/createLazyStore';
import type { ServiceContext } from '@/services/ServiceContext';
import { compareStrings } from '@/utils/compareStrings';
import { isMemoEmpty } from '@/utils/notes/memoText';

export interface MemoService {
  /** Pinned memos first, then the most recently edited. */
  store: ReadableStore<Memo[]>;
  /** Inserts or updates the memo, or deletes it if it is empty. Only new text sets `updatedAt`. */
  saveMemo: (input: MemoInput) => void;
  /** Returns the undo function. */
  deleteMemo: (memoId: string) => () => void;
  /** Inserts `memo` unchanged, unless its id exists. */
  restoreMemo: (memo: Memo) => void;
  invalidateState: () => void;
}

function compareMemos(first: Memo, second: Memo): number {
  if (first.pinned !== second.pinned) return first.pinned ? -1 : 1;
  return compareStrings(second.updatedAt, first.updatedAt);
}

export function createMemoService({ database }: ServiceContext): MemoService {
  const store = createLazyStore<Memo[]>(() =>
    database
      .select()
      .from(memosTable)
      .orderBy(desc(sql`rowid`))
      .all()
      .sort(compareMemos),
  );

  function findMemo(memoId: string): Memo | undefined {
    return store.getState().find(({ id }) => id === memoId);
  }

  function upsertRow(memo: Memo): void {
    database
      .insert(memosTable)
      .values(memo)
      .onConflictDoUpdate({ target: memosTable.id, set: memo })
      .run();
    store.updateState((memos) =>
      [memo, ...memos.filter(({ id }) => id !== memo.id)].sort(compareMemos),
    );
  }

  function deleteRow(memoId: string): void {
    database.delete(memosTable).where(eq(memosTable.id, memoId)).run();
    store.updateState((memos) => memos.filter(({ id }) => id !== memoId));
  }

  function restoreMemo(memo: Memo): void {
    if (!findMemo(memo.id)) upsertRow(memo);
  }

  return {
    store,
    saveMemo(input) {
      const storedMemo = findMemo(input.id);
      if (isMemoEmpty(input)) {
        if (storedMemo) deleteRow(input.id);
        return;
      }
      const isTextUnchanged = storedMemo?.title === input.title && storedMemo.body === input.body;
      const updatedAt = isTextUnchanged ? storedMemo.updatedAt : new Date().toISOString();
      upsertRow(memoSchema.parse({ ...input, updatedAt }));
    },
    deleteMemo(memoId) {
      const memo = findMemo(memoId);
      if (!memo) throw new RangeError(`No memo has memoId ${memoId}`);
      deleteRow(memoId);
      return () => restoreMemo(memo);
    },
    restoreMemo,
    invalidateState: store.invalidateState,
  };
}
