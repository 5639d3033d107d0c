import { type ReactNode, useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { ItemEditSheet } from '@/components/lists/ItemEditSheet';
import { ItemEntryField } from '@/components/lists/ItemEntryField';
import { ItemList } from '@/components/lists/ItemList';
import { ListFooter } from '@/components/lists/ListFooter';
import { ListMenuButton } from '@/components/lists/ListMenuButton';
import { KeyboardAvoidingBody } from '@/components/ui/KeyboardAvoidingBody';
import { LeaveGuardDialog } from '@/components/ui/LeaveGuardDialog';
import { NotFoundView } from '@/components/ui/NotFoundView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { showToast } from '@/components/ui/showToast';
import { useListItems } from '@/hooks/lists/useListItems';
import { useScrollToEnd } from '@/hooks/lists/useScrollToEnd';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useStoreState } from '@/hooks/useStoreState';
import type { ScreenProps } from '@/navigation/routes';
import { useServices } from '@/providers/ServicesContext';

// A scroll to the end renders every row on the way, which is too slow for a longer list.
const MAX_AUTO_SCROLL_ITEM_COUNT = 80;

export function ListDetailScreen({
  route: { params },
  navigation,
}: ScreenProps<'ListDetail'>): ReactNode {
  const { lists } = useServices();
  const list = useStoreState(lists.store, (state) => state.find(({ id }) => id === params.listId));
  const items = useListItems(params.listId);
  const inputRef = useRef<TextInput>(null);
  const [hasEntryText, setHasEntryText] = useState(false);
  const [editedItemId, setEditedItemId] = useState<string | null>(null);
  const leaveGuard = useLeaveGuard(hasEntryText);
  const { listRef, requestScrollToEnd, handleContentSizeChange } = useScrollToEnd();
  const editedItem = items.find(({ id }) => id === editedItemId);

  // Each link supplies a new `params` object, also when this list is already open.
  useEffect(() => {
    if (params.shouldFocusInput) inputRef.current?.focus();
  }, [params]);

  function showAddedItem(): void {
    if (items.length < MAX_AUTO_SCROLL_ITEM_COUNT) requestScrollToEnd();
    else showToast({ message: 'Added to the end of the list' });
  }

  if (!list) return <NotFoundView subject="List" />;
  return (
    <Screen>
      <KeyboardAvoidingBody>
        <ScreenHeader
          title={list.title}
          onBack={navigation.goBack}
          actions={<ListMenuButton list={list} onDeleted={() => leaveGuard.leaveScreen()} />}
        >
          <ItemEntryField
            list={list}
            inputRef={inputRef}
            autoFocus={items.length === 0 || params.shouldFocusInput === true}
            onHasTextChange={setHasEntryText}
            onItemAdded={showAddedItem}
          />
        </ScreenHeader>
        <ItemList
          list={list}
          items={items}
          listRef={listRef}
          onEditItem={setEditedItemId}
          onContentSizeChange={handleContentSizeChange}
        />
        <ListFooter list={list} items={items} />
      </KeyboardAvoidingBody>
      {editedItem && (
        <ItemEditSheet
          key={editedItem.id}
          list={list}
          item={editedItem}
          onClose={() => setEditedItemId(null)}
        />
      )}
      <LeaveGuardDialog leaveGuard={leaveGuard} />
    </Screen>
  );
}
