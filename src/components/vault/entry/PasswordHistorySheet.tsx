import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { VaultEntry } from '@/schemas/vault';
import { getCalendarDate } from '@/utils/calendarDate';
import { createSecretField } from '@/utils/vault/getEntryFields';

import { EntryFieldRow } from './EntryFieldRow';

interface PasswordHistorySheetProps {
  passwordHistory: Extract<VaultEntry, { type: 'login' }>['passwordHistory'];
  onClose: () => void;
}

export function PasswordHistorySheet({
  passwordHistory,
  onClose,
}: PasswordHistorySheetProps): ReactNode {
  const { formatDate } = useFormatters();
  return (
    <Sheet
      title="Password history"
      subtitle="Up to five earlier passwords, newest first"
      onClose={onClose}
    >
      <View style={styles.rows}>
        {passwordHistory.map(({ password, replacedAt }, index) => (
          <EntryFieldRow
            key={index}
            caption={`Until ${formatDate(getCalendarDate(new Date(replacedAt)), 'monthDayYear')}`}
            field={{ ...createSecretField('password', password), label: 'Earlier password' }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -SPACING.lg } });
