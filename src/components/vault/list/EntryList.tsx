import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode, useMemo, useState } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { GroupedList } from '@/components/ui/GroupedList';
import { NoSearchResults } from '@/components/ui/NoSearchResults';
import { HealthCard } from '@/components/vault/health/HealthCard';
import { UnreadableEntriesBanner } from '@/components/vault/lock/UnreadableEntriesBanner';
import { PassphraseReminder } from '@/components/vault/passphrase/PassphraseReminder';
import { VAULT_ENTRY_TYPE_DETAILS, VAULT_ENTRY_TYPES } from '@/constants/vaultEntryTypes';
import { useStoreState } from '@/hooks/useStoreState';
import { useSortedEntries } from '@/hooks/vault/useSortedEntries';
import { useVaultHealth } from '@/hooks/vault/useVaultHealth';
import { useServices } from '@/providers/ServicesContext';
import type { VaultEntry, VaultEntryType } from '@/schemas/vault';
import { filterVaultEntries } from '@/utils/vault/filterVaultEntries';

import { DraftRows } from './DraftRows';
import { EntryRow } from './EntryRow';
import { EntryTypeFilter } from './EntryTypeFilter';
import { VaultIllustration } from './VaultIllustration';

// In a shorter list every group is a short scroll away.
const MIN_ENTRY_COUNT_FOR_FILTER = 20;

interface EntryGroup {
  type: VaultEntryType;
  title: string;
  items: VaultEntry[];
}

interface EntryListProps {
  query: string;
  onAddEntry: () => void;
}

function groupByType(entries: VaultEntry[]): EntryGroup[] {
  return VAULT_ENTRY_TYPES.map((type) => ({
    type,
    title: VAULT_ENTRY_TYPE_DETAILS[type].pluralLabel,
    items: entries.filter((entry) => entry.type === type),
  })).filter(({ items }) => items.length > 0);
}

export const EntryList = memo(function EntryList({ query, onAddEntry }: EntryListProps): ReactNode {
  const navigation = useNavigation();
  const entries = useSortedEntries();
  const hasUnreadableEntries = useStoreState(
    useServices().vault.store,
    (state) => state.unreadableIds.length > 0,
  );
  const health = useVaultHealth(entries);
  const [selectedType, setSelectedType] = useState<VaultEntryType | null>(null);
  const groups = useMemo(() => groupByType(filterVaultEntries(entries, query)), [entries, query]);
  const isSearching = query.trim() !== '';
  const hasFilter =
    !isSearching && groups.length > 1 && entries.length >= MIN_ENTRY_COUNT_FOR_FILTER;
  const selectedGroup = groups.find(({ type }) => hasFilter && type === selectedType);
  return (
    <GroupedList
      groups={selectedGroup ? [selectedGroup] : groups}
      getKey={(entry) => entry.id}
      renderItem={(entry) => <EntryRow entry={entry} />}
      scrollResetKey={query}
      header={
        <>
          <UnreadableEntriesBanner />
          <PassphraseReminder />
          {!isSearching && entries.length > 0 && <HealthCard health={health} />}
          {!isSearching && <DraftRows />}
          {hasFilter && (
            <EntryTypeFilter
              entryTypes={groups.map(({ type }) => type)}
              selectedType={selectedGroup?.type ?? null}
              onChange={setSelectedType}
            />
          )}
        </>
      }
      emptyState={
        isSearching ? (
          <NoSearchResults query={query} />
        ) : (
          <EmptyState
            illustration={!hasUnreadableEntries && <VaultIllustration />}
            title={hasUnreadableEntries ? 'No readable entries' : 'Your vault is empty'}
            message="Logins, bank details and notes, encrypted on this phone."
            action={{ label: 'Add an entry', icon: 'add', onPress: onAddEntry }}
            secondaryAction={{
              label: 'Import passwords',
              onPress: () => navigation.navigate('VaultImport'),
            }}
          />
        )
      }
    />
  );
});
