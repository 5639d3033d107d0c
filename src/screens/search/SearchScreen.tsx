import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';

import { SearchResultRow } from '@/components/search/SearchResultRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { GroupedList } from '@/components/ui/GroupedList';
import { IconIllustration } from '@/components/ui/IconIllustration';
import { KeyboardAvoidingBody } from '@/components/ui/KeyboardAvoidingBody';
import { NoSearchResults } from '@/components/ui/NoSearchResults';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SearchField } from '@/components/ui/SearchField';
import { useSearchResults } from '@/hooks/search/useSearchResults';
import type { ScreenProps } from '@/navigation/routes';
import type { SearchKind } from '@/utils/search/findSearchResults';

const RESULT_GROUPS: { kind: SearchKind; title: string }[] = [
  { kind: 'list', title: 'Lists' },
  { kind: 'item', title: 'Items' },
  { kind: 'person', title: 'People' },
  { kind: 'giftIdea', title: 'Gift ideas' },
  { kind: 'memo', title: 'Memos' },
  { kind: 'quote', title: 'Quotes' },
];

export function SearchScreen({ navigation }: ScreenProps<'Search'>): ReactNode {
  const [enteredQuery, setEnteredQuery] = useState('');
  const query = useDeferredValue(enteredQuery.trim());
  const results = useSearchResults(query);
  const groups = useMemo(
    () =>
      RESULT_GROUPS.map(({ kind, title }) => ({
        title,
        items: results.filter((result) => result.kind === kind),
      })),
    [results],
  );

  return (
    <Screen>
      <ScreenHeader
        onBack={navigation.goBack}
        title={
          <SearchField
            label="Search Tuckbox"
            query={enteredQuery}
            autoFocus
            onChangeQuery={setEnteredQuery}
          />
        }
      />
      <KeyboardAvoidingBody>
        {query === '' ? (
          <EmptyState
            illustration={<IconIllustration icon="search" />}
            title="Find anything"
            message="Search your lists, items, people, gift ideas, memos and quotes. Your vault is never searched here."
          />
        ) : (
          <GroupedList
            groups={groups}
            scrollResetKey={query}
            getKey={({ kind, record }) => `${kind}:${record.id}`}
            renderItem={(result) => <SearchResultRow result={result} query={query} />}
            emptyState={<NoSearchResults query={query} />}
          />
        )}
      </KeyboardAvoidingBody>
    </Screen>
  );
}
