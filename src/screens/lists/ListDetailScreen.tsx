import type { ReactNode } from 'react';

import { ItemEntryField } from '@/components/lists/ItemEntryField';
import { ItemList } from '@/components/lists/ItemList';
import { ListMenuButton } from '@/components/lists/ListMenuButton';
import { ListsIllustration } from '@/components/lists/ListsIllustration';
import { TotalsFooter } from '@/components/lists/TotalsFooter';
import { EmptyState } from '@/components/ui/EmptyState';
import { NotFoundView } from '@/components/ui/NotFoundView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useListItems } from '@/hooks/lists/useListItems';
import { useStoreState } from '@/hooks/useStoreState';
import type { ScreenProps } from '@/navigation/routes';
import { useServices } from '@/providers/ServicesContext';

export function ListDetailScreen({ route, navigation }: ScreenProps<'ListDetail'>): ReactNode {
  const { listId } = route.params;
  const { lists } = useServices();
  const list = useStoreState(lists.store, (state) => state.find(({ id }) => id === listId));
  const items = useListItems(listId);
  if (!list) return <NotFoundView subject="List" />;
  return (
    <Screen>
      <ScreenHeader
        title={list.title}
        onBack={navigation.goBack}
        actions={<ListMenuButton list={list} />}
      >
        <ItemEntryField list={list} autoFocus={items.length === 0} />
      </ScreenHeader>
      {items.length > 0 ? (
        <ItemList items={items} />
      ) : (
        <EmptyState
          illustration={<ListsIllustration />}
          title="Nothing here yet"
          message="Add a quantity and a price as you type, like “Milk x2 3.49”."
        />
      )}
      <TotalsFooter items={items} />
    </Screen>
  );
}
