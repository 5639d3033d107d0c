import { MAX_ITEM_NAME_LENGTH } from '@/constants/lists';
import type { ListItem } from '@/schemas/lists';

const MAX_MOVED_WORD_LENGTH = 20;
const LOW_SURROGATE_PATTERN = /[\uDC00-\uDFFF]/;

function findSplitIndex(text: string): number {
  if (text.length <= MAX_ITEM_NAME_LENGTH) return text.length;
  const spaceIndex = text.lastIndexOf(' ', MAX_ITEM_NAME_LENGTH);
  if (spaceIndex >= MAX_ITEM_NAME_LENGTH - MAX_MOVED_WORD_LENGTH) return spaceIndex;
  const isInsideSurrogatePair = LOW_SURROGATE_PATTERN.test(text.charAt(MAX_ITEM_NAME_LENGTH));
  return isInsideSurrogatePair ? MAX_ITEM_NAME_LENGTH - 1 : MAX_ITEM_NAME_LENGTH;
}

/** Moves the text past MAX_ITEM_NAME_LENGTH into the note, with the word that crosses the limit. */
export function splitItemName(text: string): Pick<ListItem, 'name' | 'note'> {
  const splitIndex = findSplitIndex(text);
  return { name: text.slice(0, splitIndex), note: text.slice(splitIndex).trim() };
}
