import type { ReactNode } from 'react';

import { attemptUndoableWrite, attemptWrite } from '@/components/ui/attemptAction';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { MAX_MEMO_TITLE_LENGTH } from '@/constants/notes';
import { useServices } from '@/providers/ServicesContext';
import type { Memo } from '@/schemas/notes';
import { getMemoDisplayText } from '@/utils/notes/memoText';

import { shareMemo } from './noteSharing';

interface MemoMenuSheetProps {
  memo: Memo;
  onClose: () => void;
}

export function MemoMenuSheet({ memo, onClose }: MemoMenuSheetProps): ReactNode {
  const { adapters, memos } = useServices();
  return (
    <MenuSheet
      title={getMemoDisplayText(memo).title.slice(0, MAX_MEMO_TITLE_LENGTH)}
      onClose={onClose}
      actions={[
        {
          label: memo.pinned ? 'Unpin' : 'Pin to top',
          icon: 'bookmark',
          onPress: () => attemptWrite(() => memos.saveMemo({ ...memo, pinned: !memo.pinned })),
        },
        {
          label: 'Share',
          icon: 'share',
          onPress: () => shareMemo(adapters.textSharing, memo),
        },
        {
          label: 'Delete',
          icon: 'trash',
          isDestructive: true,
          onPress: () => attemptUndoableWrite('Memo deleted', () => memos.deleteMemo(memo.id)),
        },
      ]}
    />
  );
}
