import { useEffect, useState } from 'react';

import { useServices } from '@/providers/ServicesContext';
import type { Memo } from '@/schemas/notes';
import { createMemoEditor, type MemoEditor } from '@/services/notes/createMemoEditor';

/** Returns an editor for `memo`, or for a new memo. It also saves on `background` and unmount. */
export function useMemoEditor(memo: Memo | undefined): MemoEditor {
  const { adapters, memos } = useServices();
  const { appLifecycle, cryptoProvider } = adapters;
  const [editor] = useState(() =>
    createMemoEditor(
      memos,
      memo ?? { id: cryptoProvider.createUuid(), title: '', body: '', pinned: false },
    ),
  );

  useEffect(() => {
    const unsubscribe = appLifecycle.subscribe('background', editor.saveDraft);
    return () => {
      unsubscribe();
      editor.saveDraft();
    };
  }, [appLifecycle, editor]);

  return editor;
}
