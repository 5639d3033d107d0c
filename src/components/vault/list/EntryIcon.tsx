import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { IconTile } from '@/components/ui/IconTile';
import { VAULT_ENTRY_TYPE_DETAILS } from '@/constants/vaultEntryTypes';
import type { VaultEntry } from '@/schemas/vault';

interface EntryIconProps {
  entry: VaultEntry;
}

export function EntryIcon({ entry }: EntryIconProps): ReactNode {
  const { icon } = VAULT_ENTRY_TYPE_DETAILS[entry.type];
  switch (entry.type) {
    case 'bank':
      return entry.cardNumber ? (
        <IconTile icon={icon} />
      ) : (
        <IconTile icon="business" tint="violet" />
      );
    case 'login':
      return <Avatar name={entry.title} shape="square" />;
    case 'note':
      return <IconTile icon={icon} tint="amber" />;
  }
}
