import { type ReactNode, useState } from 'react';

import { attemptUndoableWrite } from '@/components/ui/attemptAction';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { useSingleWrite } from '@/hooks/useSingleWrite';
import { useServices } from '@/providers/ServicesContext';
import type { List } from '@/schemas/lists';

import { ListFormSheet } from './ListFormSheet';
import { type ListDialogName, ListMenuSheet } from './ListMenuSheet';

interface ListMenuButtonProps {
  list: List;
  onDeleted: () => void;
}

export function ListMenuButton({ list, onDeleted }: ListMenuButtonProps): ReactNode {
  const { lists } = useServices();
  const writeOnce = useSingleWrite();
  const [overlay, setOverlay] = useState<'menu' | ListDialogName | null>(null);
  const closeOverlay = (): void => setOverlay(null);

  function deleteList(): void {
    const message = `Deleted “${list.title}”`;
    if (writeOnce(() => attemptUndoableWrite(message, () => lists.deleteList(list.id))))
      onDeleted();
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="List menu"
        variant="header"
        onPress={() => setOverlay('menu')}
      />
      {overlay === 'menu' && (
        <ListMenuSheet list={list} onOpenDialog={setOverlay} onClose={closeOverlay} />
      )}
      {(overlay === 'title' || overlay === 'budget') && (
        <ListFormSheet
          title={list.isTemplate ? 'Edit template' : 'Edit list'}
          submitLabel="Save"
          initialValues={list}
          focusedField={overlay}
          onSubmit={(input) => lists.updateList(list.id, input)}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'delete' && (
        <ConfirmDialog
          title={`Delete “${list.title}”?`}
          message={
            list.isTemplate
              ? 'Lists you made from this template stay.'
              : 'All of its items and reminders will be deleted too.'
          }
          confirmLabel="Delete"
          isDestructive
          onConfirm={deleteList}
          onCancel={closeOverlay}
        />
      )}
    </>
  );
}
