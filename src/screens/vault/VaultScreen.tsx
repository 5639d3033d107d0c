import { type ReactNode, useCallback, useDeferredValue, useState } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { KeyboardAvoidingBody } from '@/components/ui/KeyboardAvoidingBody';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SearchField } from '@/components/ui/SearchField';
import { AddEntrySheet } from '@/components/vault/list/AddEntrySheet';
import { EntryList } from '@/components/vault/list/EntryList';
import { useStoreState } from '@/hooks/useStoreState';
import { useServices } from '@/providers/ServicesContext';

export function VaultScreen(): ReactNode {
  const { vault } = useServices();
  const isEmpty = useStoreState(vault.store, (state) => state.entries.length === 0);
  const [query, setQuery] = useState('');
  // The field shows each keystroke before the list is filtered.
  const deferredQuery = useDeferredValue(query);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openMenu = useCallback(() => setIsMenuOpen(true), []);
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
            <IconButton icon="add" label="New entry" variant="accent" onPress={openMenu} />
          </>
        }
      >
        {(!isEmpty || query !== '') && (
          <SearchField label="Search the vault" query={query} onChangeQuery={setQuery} />
        )}
      </ScreenHeader>
      <KeyboardAvoidingBody>
        <EntryList query={deferredQuery} onAddEntry={openMenu} />
      </KeyboardAvoidingBody>
      {isMenuOpen && <AddEntrySheet onClose={() => setIsMenuOpen(false)} />}
    </Screen>
  );
}
