import type { ListItem } from '@/schemas/lists';

interface Progress {
  checkedCount: number;
  /** From 0 to 1, and 0 for an empty list. */
  checkedFraction: number;
}

export function calculateProgress(items: Pick<ListItem, 'checked'>[]): Progress {
  const checkedCount = items.filter((item) => item.checked).length;
  return { checkedCount, checkedFraction: checkedCount / Math.max(items.length, 1) };
}
