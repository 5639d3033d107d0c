import { useStoreState } from '@/hooks/useStoreState';
import { useServices } from '@/providers/ServicesContext';
import type { ListItem } from '@/schemas/lists';

export function useListItems(listId: string): ListItem[] {
  const { listItems } = useServices();
  return useStoreState(listItems.store, () => listItems.getItems(listId));
}
