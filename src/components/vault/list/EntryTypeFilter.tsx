import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { SPACING } from '@/constants/theme';
import { VAULT_ENTRY_TYPE_DETAILS } from '@/constants/vaultEntryTypes';
import type { VaultEntryType } from '@/schemas/vault';

interface EntryTypeFilterProps {
  entryTypes: VaultEntryType[];
  /** Null selects every type. */
  selectedType: VaultEntryType | null;
  onChange: (selectedType: VaultEntryType | null) => void;
}

export function EntryTypeFilter({
  entryTypes,
  selectedType,
  onChange,
}: EntryTypeFilterProps): ReactNode {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {[null, ...entryTypes].map((entryType) => (
        <Chip
          key={entryType ?? 'all'}
          role="radio"
          label={entryType ? VAULT_ENTRY_TYPE_DETAILS[entryType].pluralLabel : 'All'}
          isSelected={entryType === selectedType}
          onPress={() => onChange(entryType)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SPACING.lg, marginVertical: -SPACING.xs },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
