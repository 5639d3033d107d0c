import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { MenuSheet } from '@/components/ui/MenuSheet';
import { VAULT_ENTRY_TYPE_DETAILS, VAULT_ENTRY_TYPES } from '@/constants/vaultEntryTypes';

interface AddEntrySheetProps {
  onClose: () => void;
}

export function AddEntrySheet({ onClose }: AddEntrySheetProps): ReactNode {
  const navigation = useNavigation();
  return (
    <MenuSheet
      title="Add to the vault"
      actions={[
        ...VAULT_ENTRY_TYPES.map((entryType) => ({
          ...VAULT_ENTRY_TYPE_DETAILS[entryType],
          onPress: () => navigation.navigate('VaultEntryEdit', { entryType }),
        })),
        {
          label: 'Import passwords',
          description: 'From a browser or another app',
          icon: 'download',
          onPress: () => navigation.navigate('VaultImport'),
        },
      ]}
      onClose={onClose}
    />
  );
}
