import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { EntryFieldsProps } from './EntryFieldsProps';
import { VaultField } from './VaultField';

export function NoteFields({ form }: EntryFieldsProps): ReactNode {
  return (
    <VaultField
      form={form}
      name="notes"
      label="Note"
      placeholder="Recovery codes, a safe’s combination, or anything else private"
      multiline
      style={styles.note}
    />
  );
}

const styles = StyleSheet.create({ note: { minHeight: 240 } });
