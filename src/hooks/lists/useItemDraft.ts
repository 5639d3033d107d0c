import { useCallback, useMemo, useRef, useState } from 'react';

import type { List } from '@/schemas/lists';
import { type ItemTextResult, parseItemText } from '@/utils/lists/parseItemText';

import { usePriceFormat } from './usePriceFormat';

interface DraftInput {
  text: string;
  /** Reset by `setText`, because the next number typed may be the price. */
  isNumberKept: boolean;
}

export interface ItemDraft extends DraftInput {
  result: ItemTextResult;
  setText: (text: string) => void;
  toggleNumberKept: () => void;
  getLatestText: () => string;
  parseLatestText: () => ItemTextResult;
}

/**
 * The text of the entry field and its parsed items. React Native dispatches queued events without
 * rendering between them, so event handlers must call `getLatestText` and `parseLatestText`.
 */
export function useItemDraft(listKind: List['kind']): ItemDraft {
  const format = usePriceFormat();
  const [input, setInput] = useState<DraftInput>({ text: '', isNumberKept: false });
  const latestInputRef = useRef(input);
  const parseInput = useCallback(
    ({ text, isNumberKept }: DraftInput) =>
      parseItemText(text, { ...format, listKind, isNumberKept }),
    [format, listKind],
  );
  const result = useMemo(() => parseInput(input), [parseInput, input]);

  function updateInput(nextInput: DraftInput): void {
    latestInputRef.current = nextInput;
    setInput(nextInput);
  }

  return {
    ...input,
    result,
    setText: (text) => updateInput({ text, isNumberKept: false }),
    toggleNumberKept: () =>
      updateInput({ ...latestInputRef.current, isNumberKept: !input.isNumberKept }),
    getLatestText: () => latestInputRef.current.text,
    parseLatestText: () => parseInput(latestInputRef.current),
  };
}
