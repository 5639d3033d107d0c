import type { ReactNode } from 'react';

import { BackupFileGroup } from '@/components/backup/BackupFileGroup';
import { PRIVACY_NOTICE } from '@/components/backup/backupMessages';
import { BackupStatusCard } from '@/components/backup/BackupStatusCard';
import { DriveBackupList } from '@/components/backup/DriveBackupList';
import { DriveSettings } from '@/components/backup/DriveSettings';
import { IllustratedCard } from '@/components/backup/IllustratedCard';
import { PassphrasePromptSheet } from '@/components/backup/PassphrasePromptSheet';
import { RestoreOfferCard } from '@/components/backup/RestoreOfferCard';
import { RestoreSheet } from '@/components/backup/RestoreSheet';
import { UndoRestoreCard } from '@/components/backup/UndoRestoreCard';
import { useBackupActions } from '@/components/backup/useBackupActions';
import { useBackupSelection } from '@/components/backup/useBackupSelection';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useBackupStatus } from '@/hooks/backup/useBackupStatus';
import { useStoreState } from '@/hooks/useStoreState';
import type { ScreenProps } from '@/navigation/routes';
import { useServices } from '@/providers/ServicesContext';

export function BackupScreen({ navigation }: ScreenProps<'Backup'>): ReactNode {
  const status = useBackupStatus();
  const actions = useBackupActions();
  const selection = useBackupSelection();
  const latestRestore = useStoreState(useServices().backup.historyStore, (records) => records[0]);
  const isConnected = status.name !== 'notConnected';
  return (
    <Screen>
      <ScreenHeader title="Backup and restore" onBack={navigation.goBack} />
      {/* A new key resets the scroll offset, so the undo card is in view after a restore. */}
      <ScreenScrollView key={latestRestore?.snapshotId}>
        {latestRestore && <UndoRestoreCard record={latestRestore} />}
        {isConnected && status.name !== 'restoreOffered' && <BackupStatusCard />}
        {!isConnected && (
          <IllustratedCard
            icon="cloud-upload"
            title="Lose your phone, not your data"
            message="Choose a folder in your cloud drive for weekly backups and restores. Drive not listed? Use a backup file."
          >
            <Button
              label="Connect your drive"
              isBusy={actions.isBusy}
              onPress={actions.connectDrive}
            />
          </IllustratedCard>
        )}
        {status.name === 'restoreOffered' && (
          <RestoreOfferCard
            backup={status.offeredBackup}
            isOpening={selection.openingFileId === status.offeredBackup.fileId}
            isBackingUp={actions.isBusy}
            onRestore={() => selection.selectDriveBackup(status.offeredBackup)}
            onDecline={actions.startBackup}
          />
        )}
        {isConnected && (
          <DriveBackupList
            openingFileId={selection.openingFileId}
            onSelect={selection.selectDriveBackup}
            onReconnect={actions.connectDrive}
          />
        )}
        <Banner icon="eye" tint="violet" message={PRIVACY_NOTICE} />
        <BackupFileGroup isPicking={selection.isPicking} onPickFile={selection.pickFile} />
        {isConnected && <DriveSettings onChangeDirectory={actions.connectDrive} />}
      </ScreenScrollView>
      {actions.passphrasePrompt && <PassphrasePromptSheet {...actions.passphrasePrompt} />}
      {selection.selectedFile && (
        <RestoreSheet file={selection.selectedFile} onClose={selection.clearSelection} />
      )}
    </Screen>
  );
}
