import { type ReactNode, useCallback, useState } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { NoSearchResults } from '@/components/ui/NoSearchResults';
import { ScreenList } from '@/components/ui/ScreenList';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useScrollReset } from '@/hooks/useScrollReset';
import { useServices } from '@/providers/ServicesContext';
import type { Memo } from '@/schemas/notes';

import { MemoCard } from './MemoCard';
import { MemoMenuSheet } from './MemoMenuSheet';
import { MemosIllustration } from './MemosIllustration';

interface MemoListProps {
  /** The memos that match `query`. */
  memos: Memo[];
  query: string;
  onAddMemo: () => void;
}

export function MemoList({ memos, query, onAddMemo }: MemoListProps): ReactNode {
  const { haptics } = useServices().adapters;
  const currentDate = useCurrentDate();
  const listRef = useScrollReset(query);
  const [menuMemo, setMenuMemo] = useState<Memo | null>(null);
  const openMenu = useCallback(
    (memo: Memo) => {
      haptics.playImpact();
      setMenuMemo(memo);
    },
    [haptics],
  );

  if (memos.length === 0 && query !== '') return <NoSearchResults query={query} />;
  if (memos.length === 0) {
    return (
      <EmptyState
        illustration={<MemosIllustration />}
        title="No memos yet"
        message="Jot down anything, and it saves itself as you type."
        action={{ label: 'Write a memo', icon: 'add', onPress: onAddMemo }}
      />
    );
  }
  return (
    <>
      <ScreenList
        ref={listRef}
        data={memos}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <MemoCard memo={item} query={query} currentDate={currentDate} onOpenMenu={openMenu} />
        )}
      />
      {menuMemo && <MemoMenuSheet memo={menuMemo} onClose={() => setMenuMemo(null)} />}
    </>
  );
}
