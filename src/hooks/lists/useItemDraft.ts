import { useMemo, useState } from 'react';

import type { List } from '@/schemas/lists';
import { type ItemTextResult, parseItemText } from '@/utils/lists/parseItemText';

import { usePriceFormat } from './usePriceFormat';

export interface ItemDraft {
  text: string;
  result: ItemTextResult;
  /** Reset by `setText`, because the next number typed may be the price. */
  isNumberKept: boolean;
  setText: (text: string) => void;
  toggleNumberKept: () => void;
  /** Parses `text` by the rules of the list, without changing the draft. */
  parseText: (text: string) => ItemTextResult;
}

/** The text of the entry field and its parsed items. */
export function useItemDraft(listKind: List['kind']): ItemDraft {
  const format = usePriceFormat();
  const [{ text, isNumberKept }, setDraft] = useState({ text: '', isNumberKept: false });
  const result = useMemo(
    () => parseItemText(text, { ...format, listKind, isNumberKept }),
    [text, format, listKind, isNumberKept],
  );
  return {
    text,
    result,
    isNumberKept,
    setText: (nextText) => setDraft({ text: nextText, isNumberKept: false }),
    toggleNumberKept: () => setDraft({ text, isNumberKept: !isNumberKept }),
    parseText: (otherText) => parseItemText(otherText, { ...format, listKind }),
  };
}
