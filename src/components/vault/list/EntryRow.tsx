import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

import { Row } from '@/components/ui/Row';
import { CopyButton } from '@/components/vault/entry/CopyButton';
import type { VaultEntry } from '@/schemas/vault';
import { summarizeEntry } from '@/utils/vault/summarizeEntry';

import { EntryIcon } from './EntryIcon';

interface EntryRowProps {
  entry: VaultEntry;
}

export const EntryRow = memo(function EntryRow({ entry }: EntryRowProps): ReactNode {
  const navigation = useNavigation();
  const { subtitle, primaryField } = summarizeEntry(entry);
  return (
    <Row
      aria-label={entry.title}
      accessibilityHint={subtitle}
      title={entry.title}
      subtitle={subtitle}
      leading={<EntryIcon entry={entry} />}
      action={
        primaryField && (
          <CopyButton
            fieldLabel={primaryField.label}
            text={primaryField.clipboardText}
            accessibilityLabel={`Copy ${primaryField.label} for ${entry.title}`}
          />
        )
      }
      onPress={() => navigation.navigate('VaultEntry', { entryId: entry.id })}
    />
  );
});
