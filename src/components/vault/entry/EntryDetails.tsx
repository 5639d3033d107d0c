import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { RowGroup } from '@/components/ui/RowGroup';
import type { VaultEntry } from '@/schemas/vault';
import { getChecksumHint } from '@/utils/vault/getChecksumHint';
import { createField, getEntryFields } from '@/utils/vault/getEntryFields';

import { EntryFieldRow } from './EntryFieldRow';
import { LoginDetails } from './LoginDetails';

interface EntryDetailsProps {
  entry: VaultEntry;
  onEdit: () => void;
}

export function EntryDetails({ entry, onEdit }: EntryDetailsProps): ReactNode {
  const fields = getEntryFields(entry);
  return (
    <>
      {fields.length === 0 ? (
        <Banner
          icon="information-circle"
          tint="grey"
          message="The main details aren’t filled in yet."
          action={{ label: 'Add details', onPress: onEdit }}
        />
      ) : (
        <RowGroup>
          {fields.map((field) => (
            <EntryFieldRow
              key={field.name}
              field={field}
              warning={getChecksumHint(field.name, field.clipboardText)}
            />
          ))}
        </RowGroup>
      )}
      {entry.type === 'login' && <LoginDetails entry={entry} />}
      {entry.type !== 'note' && entry.notes !== '' && (
        <RowGroup>
          <EntryFieldRow field={createField('notes', entry.notes)} />
        </RowGroup>
      )}
    </>
  );
}
