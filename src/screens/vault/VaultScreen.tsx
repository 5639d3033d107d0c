import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { EmptyState } from '@/components/ui/EmptyState';
import { GroupedList } from '@/components/ui/GroupedList';
import { IconButton } from '@/components/ui/IconButton';
import { IconIllustration } from '@/components/ui/IconIllustration';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { NoSearchResults } from '@/components/ui/NoSearchResults';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SearchField } from '@/components/ui/SearchField';
import { UnreadableEntriesBanner } from '@/components/vault/lock/UnreadableEntriesBanner';
import { PassphraseReminder } from '@/components/vault/passphrase/PassphraseReminder';
import { useStoreState } from '@/hooks/useStoreState';
import { useServices } from '@/providers/ServicesContext';
import { filterVaultEntries } from '@/utils/vault/filterVaultEntries';

const ENTRY_TYPES = [
  { type: 'bank', label: 'Bank account', groupTitle: 'Bank accounts', icon: 'card' },
  { type: 'login', label: 'Login', groupTitle: 'Logins', icon: 'key' },
] as const;

export function VaultScreen(): ReactNode {
  const navigation = useNavigation();
  const { vault } = useServices();
  const entries = useStoreState(vault.store, (state) => state.entries);
  const [query, setQuery] = useState('');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const groups = useMemo(() => {
    const matches = filterVaultEntries(entries, query);
    return ENTRY_TYPES.map(({ type, groupTitle }) => ({
      title: groupTitle,
      items: matches.filter((entry) => entry.type === type),
    }));
  }, [entries, query]);
  return (
    <Screen>
      <ScreenHeader
        title="Vault"
        actions={
          <>
            <IconButton
              icon="lock-closed-outline"
              label="Lock vault"
              variant="header"
              onPress={vault.lock}
            />
            <IconButton
              icon="add"
              label="New entry"
              variant="accent"
              onPress={() => setIsMenuOpen(true)}
            />
          </>
        }
      >
        <SearchField label="Search the vault" query={query} onChangeQuery={setQuery} />
      </ScreenHeader>
      <GroupedList
        groups={groups}
        getKey={(entry) => entry.id}
        header={
          <>
            <UnreadableEntriesBanner />
            <PassphraseReminder />
          </>
        }
        renderItem={(entry) => (
          <Row
            title={entry.title}
            leading={<Avatar name={entry.title} shape="square" />}
            onPress={() =>
              navigation.navigate('VaultEntryEdit', { entryId: entry.id, entryType: entry.type })
            }
          />
        )}
        emptyState={
          entries.length > 0 ? (
            <NoSearchResults query={query} />
          ) : (
            <EmptyState
              illustration={<IconIllustration icon="key" />}
              title="Your vault is empty"
              message="Keep logins and bank details here, encrypted on this phone."
              action={{ label: 'Add an entry', icon: 'add', onPress: () => setIsMenuOpen(true) }}
            />
          )
        }
      />
      {isMenuOpen && (
        <MenuSheet
          title="Add to the vault"
          actions={ENTRY_TYPES.map(({ type, label, icon }) => ({
            label,
            icon,
            onPress: () => navigation.navigate('VaultEntryEdit', { entryType: type }),
          }))}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Screen>
  );
}
