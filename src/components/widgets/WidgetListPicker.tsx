import { type ReactNode, useState } from 'react';

import { ListsIllustration } from '@/components/lists/ListsIllustration';
import { AppText } from '@/components/ui/AppText';
import { attemptWrite } from '@/components/ui/attemptAction';
import { CardSegment } from '@/components/ui/CardSegment';
import { EmptyState } from '@/components/ui/EmptyState';
import { NoSearchResults } from '@/components/ui/NoSearchResults';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenList } from '@/components/ui/ScreenList';
import { SearchField } from '@/components/ui/SearchField';
import { useCurrentDateTime } from '@/hooks/lists/useCurrentDateTime';
import { useSingleWrite } from '@/hooks/useSingleWrite';
import { useStoreState } from '@/hooks/useStoreState';
import { useServices } from '@/providers/ServicesContext';
import type { List } from '@/schemas/lists';
import { createSearchFilter } from '@/utils/createSearchFilter';

import { WidgetListOption } from './WidgetListOption';

const MIN_SEARCHABLE_LIST_COUNT = 8;

const filterLists = createSearchFilter<List>(({ title }) => [title]);

interface WidgetListPickerProps {
  widgetId: string;
  /** Called after the selection is saved. */
  onSelect: (list: List) => void;
  onCancel: () => void;
}

/** A tap saves at once, so there is no unsaved state to lose when Android destroys the activity. */
export function WidgetListPicker({
  widgetId,
  onSelect,
  onCancel,
}: WidgetListPickerProps): ReactNode {
  const { lists, widgets } = useServices();
  const currentDateTime = useCurrentDateTime();
  const writeOnce = useSingleWrite();
  const [query, setQuery] = useState('');
  const allLists = useStoreState(lists.store, (state) => state);
  const activeLists = allLists.filter((list) => !list.isTemplate);
  const matchingLists = filterLists(activeLists, query);
  const selectedListId = widgets.getSelectedListId(widgetId);

  function saveSelection(getList: () => List): void {
    writeOnce(() =>
      attemptWrite(() => {
        const list = getList();
        widgets.selectList(widgetId, list.id);
        onSelect(list);
      }),
    );
  }

  function createFirstList(fields: Pick<List, 'title' | 'kind' | 'icon'>): void {
    saveSelection(() => lists.createList(fields));
  }

  return (
    <Screen>
      <ScreenHeader title="Choose a list" onBack={onCancel}>
        <AppText color="textSecondaryOnHeader">Your widget shows what’s left on it.</AppText>
        {activeLists.length >= MIN_SEARCHABLE_LIST_COUNT && (
          <SearchField label="Search lists" query={query} onChangeQuery={setQuery} />
        )}
      </ScreenHeader>
      {activeLists.length > 0 ? (
        <ScreenList
          role="radiogroup"
          data={matchingLists}
          renderItem={({ item: list, index }) => (
            <CardSegment isFirst={index === 0} isLast={index === matchingLists.length - 1}>
              <WidgetListOption
                list={list}
                currentDateTime={currentDateTime}
                isSelected={list.id === selectedListId}
                onPress={() => saveSelection(() => list)}
              />
            </CardSegment>
          )}
          ListEmptyComponent={<NoSearchResults query={query} />}
        />
      ) : (
        <EmptyState
          illustration={<ListsIllustration />}
          title="No lists yet"
          message="Start one for this widget. You can rename it in the app later."
          action={{
            label: 'New shopping list',
            icon: 'add',
            onPress: () => createFirstList({ title: 'Shopping', kind: 'shopping', icon: 'cart' }),
          }}
          secondaryAction={{
            label: 'New to-do list',
            onPress: () => createFirstList({ title: 'To-do', kind: 'todo', icon: 'checkbox' }),
          }}
        />
      )}
    </Screen>
  );
}
