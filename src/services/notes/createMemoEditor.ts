import { createStore } from 'zustand/vanilla';

import { MEMO_SAVE_DELAY_MS } from '@/constants/notes';
import { type MemoInput, memoSchema } from '@/schemas/notes';
import type { ReadableStore } from '@/services/createLazyStore';

import type { MemoService } from './createMemoService';

type MemoTextField = 'title' | 'body';

export interface MemoEditorState {
  draft: MemoInput;
  saveStatus: 'saved' | 'pending' | 'failed';
  /** The field whose latest change was rejected for exceeding its maximum length. */
  rejectedField: MemoTextField | null;
}

export interface MemoEditor {
  store: ReadableStore<MemoEditorState>;
  setText: (field: MemoTextField, text: string) => void;
  togglePinned: () => void;
  /** Writes any unsaved change now. Returns false, and keeps the draft, if the write fails. */
  saveDraft: () => boolean;
  /** Returns the undo function. The editor ignores later changes. */
  deleteMemo: () => () => void;
}

/** Holds the draft of one memo, and saves it at most MEMO_SAVE_DELAY_MS after each change. */
export function createMemoEditor(memos: MemoService, initialDraft: MemoInput): MemoEditor {
  const store = createStore<MemoEditorState>(() => ({
    draft: initialDraft,
    saveStatus: 'saved',
    rejectedField: null,
  }));
  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  let isDeleted = false;

  function saveDraft(): boolean {
    clearTimeout(saveTimer);
    saveTimer = undefined;
    try {
      writeDraft();
      return true;
    } catch {
      store.setState({ saveStatus: 'failed' });
      return false;
    }
  }

  function writeDraft(): void {
    const { draft, saveStatus } = store.getState();
    if (saveStatus === 'saved') return;
    memos.saveMemo(draft);
    store.setState({ saveStatus: 'saved' });
  }

  function updateDraft(changes: Partial<MemoInput>): void {
    // A keyboard can commit an autocorrection while the screen is closing.
    if (isDeleted) return;
    store.setState(({ draft, saveStatus }) => ({
      draft: { ...draft, ...changes },
      saveStatus: saveStatus === 'failed' ? 'failed' : 'pending',
      rejectedField: null,
    }));
    // A running timer is not restarted, so uninterrupted typing is saved too.
    saveTimer ??= setTimeout(saveDraft, MEMO_SAVE_DELAY_MS);
  }

  return {
    store,
    setText(field, text) {
      if (memoSchema.shape[field].safeParse(text).success) updateDraft({ [field]: text });
      else store.setState({ rejectedField: field });
    },
    togglePinned() {
      updateDraft({ pinned: !store.getState().draft.pinned });
      saveDraft();
    },
    saveDraft,
    deleteMemo() {
      writeDraft();
      const undoDeletion = memos.deleteMemo(initialDraft.id);
      isDeleted = true;
      return undoDeletion;
    },
  };
}
