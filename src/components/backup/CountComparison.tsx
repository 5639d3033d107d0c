import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/providers/ServicesContext';
import type { BackupFile } from '@/schemas/backup';

interface CountComparisonProps {
  file: BackupFile;
}

export function CountComparison({ file: { data, vault } }: CountComparisonProps): ReactNode {
  const [localCounts] = useState(useServices().backup.countLocalData);
  return (
    <View style={styles.table}>
      <View aria-hidden style={styles.row}>
        <View style={styles.label} />
        <AppText color="textSecondary" align="right" style={styles.localCell}>
          This phone
        </AppText>
        <AppText font="medium" align="right" style={styles.backupCell}>
          Backup
        </AppText>
      </View>
      <CountRow label="Lists" localCount={localCounts.listCount} backupCount={data.lists.length} />
      <CountRow
        label="List items"
        localCount={localCounts.itemCount}
        backupCount={data.items.length}
      />
      <CountRow
        label="Birthdays"
        localCount={localCounts.personCount}
        backupCount={data.persons.length}
      />
      <CountRow
        label="Notes"
        localCount={localCounts.noteCount}
        backupCount={data.memos.length + data.quotes.length}
      />
      {vault && (
        <CountRow
          label="Vault entries"
          localCount={localCounts.vaultEntryCount}
          backupCount={null}
        />
      )}
    </View>
  );
}

interface CountRowProps {
  label: string;
  localCount: number;
  /** Null when the count is encrypted. */
  backupCount: number | null;
}

function CountRow({ label, localCount, backupCount }: CountRowProps): ReactNode {
  const { formatNumber } = useFormatters();
  return (
    <View
      accessible
      aria-label={`${label}: ${localCount} on this phone, ${backupCount ?? 'encrypted'} in the backup`}
      style={styles.row}
    >
      <AppText font="medium" style={styles.label}>
        {label}
      </AppText>
      <AppText color="textSecondary" align="right" isTabular style={styles.localCell}>
        {formatNumber(localCount)}
      </AppText>
      <View style={styles.backupCell}>
        {backupCount === null ? (
          <Icon name="lock-closed" size={16} />
        ) : (
          <AppText font="bold" isTabular>
            {formatNumber(backupCount)}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: SPACING.sm, paddingVertical: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 5 },
  localCell: { flex: 4 },
  backupCell: { flex: 3, alignItems: 'flex-end' },
});
