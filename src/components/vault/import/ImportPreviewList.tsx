import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { showWriteFailure } from '@/components/ui/attemptAction';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { GroupedList } from '@/components/ui/GroupedList';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useStoreState } from '@/hooks/useStoreState';
import { useServices } from '@/providers/ServicesContext';
import type { ImportPreview } from '@/services/vault/createPasswordImportService';
import { formatCount } from '@/utils/formatCount';
import { partitionImportedEntries } from '@/utils/vault/import/partitionImportedEntries';

import { createPreviewGroups } from './createPreviewGroups';

interface ImportPreviewListProps {
  preview: ImportPreview;
}

export function ImportPreviewList({ preview }: ImportPreviewListProps): ReactNode {
  const { status, fileName, entries, skippedRows } = preview;
  const { vault, passwordImport } = useServices();
  const { formatNumber } = useFormatters();
  const existingEntries = useStoreState(vault.store, (state) => state.entries);
  const partition = useMemo(
    () => partitionImportedEntries(entries, existingEntries),
    [entries, existingEntries],
  );
  const groups = useMemo(
    () => createPreviewGroups(partition, skippedRows),
    [partition, skippedRows],
  );
  const newCountText = formatCount(partition.newEntries.length, 'entry', 'entries');
  const skippedCount = skippedRows.length + partition.repeatedEntries.length;
  const counts = [
    { label: 'new', count: partition.newEntries.length, color: 'accent' },
    { label: 'already here', count: partition.duplicateEntries.length, color: 'textOnHeader' },
    { label: 'skipped', count: skippedCount, color: 'textOnHeader' },
  ] as const;
  return (
    <>
      <GroupedList
        groups={groups}
        getKey={({ key }) => key}
        renderItem={({ title, subtitle, icon, tint }) => (
          <Row title={title} subtitle={subtitle} leading={<IconTile icon={icon} tint={tint} />} />
        )}
        header={
          <Card isInverse style={styles.summary}>
            <AppText variant="rowTitle" color="textOnHeader" numberOfLines={1}>
              {fileName}
            </AppText>
            <View style={styles.counts}>
              {counts.map(({ label, count, color }) => (
                <View key={label} accessible aria-label={`${count} ${label}`} style={styles.count}>
                  <AppText variant="display" color={color} isTabular>
                    {formatNumber(count)}
                  </AppText>
                  <AppText variant="caption" color="textSecondaryOnHeader">
                    {label}
                  </AppText>
                </View>
              ))}
            </View>
          </Card>
        }
      />
      <ScreenFooter>
        {partition.newEntries.length > 0 ? (
          <Button
            label={
              status === 'importing' ? `Encrypting ${newCountText}…` : `Import ${newCountText}`
            }
            isBusy={status === 'importing'}
            onPress={() => passwordImport.importEntries().catch(showWriteFailure)}
          />
        ) : (
          <Button label="Choose another file" onPress={passwordImport.pickFile} />
        )}
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.xs },
  counts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl },
  count: { flexGrow: 1 },
});
