import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { attemptWrite } from '@/components/ui/attemptAction';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { type MenuAction, MenuSheet } from '@/components/ui/MenuSheet';
import { showToast } from '@/components/ui/showToast';
import { useServices } from '@/providers/ServicesContext';
import type { List } from '@/schemas/lists';

import { ListFormSheet } from './ListFormSheet';

interface ListMenuButtonProps {
  list: List;
}

export function ListMenuButton({ list }: ListMenuButtonProps): ReactNode {
  const navigation = useNavigation();
  const { lists, listItems } = useServices();
  const [overlay, setOverlay] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const closeOverlay = (): void => setOverlay(null);

  function saveTemplate(): void {
    lists.saveAsTemplate(list.id);
    showToast({ message: 'Saved as a template' });
  }

  function deleteList(): void {
    lists.deleteList(list.id);
    navigation.goBack();
  }

  const actions: MenuAction[] = [
    {
      label: 'Uncheck all',
      icon: 'refresh',
      onPress: () => attemptWrite(() => listItems.uncheckAllItems(list.id)),
    },
    { label: 'Save as template', icon: 'copy', onPress: () => attemptWrite(saveTemplate) },
    { label: 'Rename', icon: 'pencil', onPress: () => setOverlay('rename') },
    {
      label: 'Delete list',
      icon: 'trash',
      isDestructive: true,
      onPress: () => setOverlay('delete'),
    },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="List menu"
        variant="header"
        onPress={() => setOverlay('menu')}
      />
      {overlay === 'menu' && (
        <MenuSheet title={list.title} actions={actions} onClose={closeOverlay} />
      )}
      {overlay === 'rename' && (
        <ListFormSheet
          title="Rename list"
          submitLabel="Save"
          initialValues={{ title: list.title }}
          onSubmit={(values) => lists.updateList(list.id, values)}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'delete' && (
        <ConfirmDialog
          title={`Delete “${list.title}”?`}
          message="Its items and reminders go with it."
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => attemptWrite(deleteList)}
          onCancel={closeOverlay}
        />
      )}
    </>
  );
}
