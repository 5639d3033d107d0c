import type { ReactNode } from 'react';

import {
  attemptDeviceAction,
  attemptUndoableWrite,
  attemptWrite,
} from '@/components/ui/attemptAction';
import { type MenuAction, MenuSheet } from '@/components/ui/MenuSheet';
import { showToast } from '@/components/ui/showToast';
import { useListItems } from '@/hooks/lists/useListItems';
import { useServices } from '@/providers/ServicesContext';
import type { List } from '@/schemas/lists';
import { formatCount } from '@/utils/formatCount';
import { calculateProgress } from '@/utils/lists/calculateProgress';
import { formatListText } from '@/utils/lists/formatListText';
import { getVisibleItems } from '@/utils/lists/getVisibleItems';

export type ListDialogName = 'title' | 'budget' | 'delete';

interface ListMenuSheetProps {
  list: List;
  onOpenDialog: (dialogName: ListDialogName) => void;
  onClose: () => void;
}

export function ListMenuSheet({ list, onOpenDialog, onClose }: ListMenuSheetProps): ReactNode {
  const { lists, listItems, adapters } = useServices();
  const items = useListItems(list.id);
  const visibleItems = getVisibleItems(list, items);
  const { checkedCount } = calculateProgress(items);
  const { id, isTemplate, hideChecked } = list;

  function shareList(): void {
    const text = formatListText(list, visibleItems, adapters.locale.decimalSeparator);
    attemptDeviceAction(() => adapters.textSharing.shareText(text), 'Couldn’t share the list.');
  }

  function saveTemplate(): void {
    lists.saveAsTemplate(id);
    showToast({ message: 'Saved as a template' });
  }

  const actions: (MenuAction | false)[] = [
    !isTemplate && {
      label: 'Uncheck all',
      icon: 'refresh',
      onPress: () =>
        attemptUndoableWrite('All items unchecked', () => listItems.uncheckAllItems(id)),
    },
    !isTemplate && {
      label: hideChecked ? 'Show checked items' : 'Hide checked items',
      icon: hideChecked ? 'eye' : 'eye-off',
      onPress: () => attemptWrite(() => lists.updateList(id, { hideChecked: !hideChecked })),
    },
    checkedCount > 0 && {
      label: 'Remove checked items',
      icon: 'remove-circle',
      onPress: () =>
        attemptUndoableWrite(`Removed ${formatCount(checkedCount, 'item')}`, () =>
          listItems.deleteCheckedItems(id),
        ),
    },
    visibleItems.length > 0 && { label: 'Share as text', icon: 'share-social', onPress: shareList },
    !isTemplate && {
      label: 'Save as template',
      icon: 'copy',
      onPress: () => attemptWrite(saveTemplate),
    },
    list.kind === 'shopping' && {
      label: list.budgetCents === null ? 'Set a budget' : 'Change budget',
      icon: 'wallet',
      onPress: () => onOpenDialog('budget'),
    },
    {
      label: 'Rename',
      description: 'Or change its type, icon and colour',
      icon: 'pencil',
      onPress: () => onOpenDialog('title'),
    },
    {
      label: isTemplate ? 'Delete template' : 'Delete list',
      icon: 'trash',
      isDestructive: true,
      onPress: () => onOpenDialog('delete'),
    },
  ];

  return (
    <MenuSheet
      title={list.title}
      actions={actions.filter((action) => action !== false)}
      onClose={onClose}
    />
  );
}
