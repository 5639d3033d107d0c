import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useDriveListing } from '@/hooks/backup/useDriveListing';
import { useStoreState } from '@/hooks/useStoreState';
import { useServices } from '@/providers/ServicesContext';
import { useTheme } from '@/providers/ThemeProvider';
import type { BackupSummary } from '@/schemas/backupState';

import { describeFailure, PROBLEM_MESSAGES } from './backupMessages';
import { BackupRow } from './BackupRow';

const PLACEHOLDERS = {
  loading: { title: 'Looking for backups…', subtitle: 'This can take a moment' },
  failed: { title: 'Can’t see your backups', subtitle: 'They appear once the drive answers' },
  success: {
    title: 'No backups in this folder',
    subtitle: 'Try another folder, or pick the file below',
  },
};

interface DriveBackupListProps {
  openingFileId: string | null;
  onSelect: (summary: BackupSummary) => void;
  onReconnect: () => void;
}

export function DriveBackupList({
  openingFileId,
  onSelect,
  onReconnect,
}: DriveBackupListProps): ReactNode {
  const { colors } = useTheme();
  const { backups, result, retryListing } = useDriveListing();
  const statusCardFailure = useStoreState(useServices().backup.store, (state) => state.failure);
  const problems = result?.status === 'success' ? [...new Set(result.problems)] : [];
  return (
    <>
      <SectionTitle
        title="Restore a backup"
        variant="rowTitle"
        trailing={
          !result && <ActivityIndicator aria-label="Loading backups" color={colors.accentText} />
        }
      />
      {result?.status === 'failed' && result.failure !== statusCardFailure && (
        <Banner
          icon="cloud-offline"
          message={describeFailure(result.failure)}
          action={
            result.failure === 'accessLost'
              ? { label: 'Reconnect', onPress: onReconnect }
              : { label: 'Retry', onPress: retryListing }
          }
        />
      )}
      <RowGroup>
        {backups.map((summary) => (
          <BackupRow
            key={summary.fileId}
            summary={summary}
            isOpening={summary.fileId === openingFileId}
            onPress={() => onSelect(summary)}
          />
        ))}
        {backups.length === 0 && (
          <Row
            {...PLACEHOLDERS[result?.status ?? 'loading']}
            leading={<IconTile icon="archive-outline" tint="grey" />}
          />
        )}
      </RowGroup>
      {problems.map((problem) => (
        <Banner
          key={problem}
          message={`A file in this folder can’t be restored. ${PROBLEM_MESSAGES[problem]}`}
        />
      ))}
    </>
  );
}
