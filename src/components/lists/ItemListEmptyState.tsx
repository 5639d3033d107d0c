import type { ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { ButtonAction } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconIllustration } from '@/components/ui/IconIllustration';
import type { List } from '@/schemas/lists';

import { ListsIllustration } from './ListsIllustration';

const MESSAGES: Record<List['kind'], string> = {
  shopping: 'Type a price after each item, and you’ll know the bill before the checkout.',
  todo: 'Add a task above, then tap it to add a note or a reminder.',
};

interface ItemListEmptyStateProps {
  listKind: List['kind'];
  /** Null when the list has no hidden items. */
  showCheckedAction: ButtonAction | null;
}

export function ItemListEmptyState({
  listKind,
  showCheckedAction,
}: ItemListEmptyStateProps): ReactNode {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (showCheckedAction) {
    return (
      <EmptyState
        illustration={!isKeyboardVisible && <IconIllustration icon="checkmark-done" />}
        title="All done"
        message="Everything on this list is checked."
        secondaryAction={showCheckedAction}
      />
    );
  }
  return (
    <EmptyState
      illustration={!isKeyboardVisible && <ListsIllustration />}
      title="Nothing here yet"
      message={MESSAGES[listKind]}
    />
  );
}
