import { type ReactNode, useState } from 'react';

import { showWriteFailure } from '@/components/ui/attemptAction';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { RETAINED_BACKUP_COUNT } from '@/constants/backup';
import { useServices } from '@/providers/ServicesContext';

import { WeeklyBackupRow } from './WeeklyBackupRow';

interface DriveSettingsProps {
  onChangeDirectory: () => void;
}

export function DriveSettings({ onChangeDirectory }: DriveSettingsProps): ReactNode {
  const { backup } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);

  function disconnectDrive(): void {
    setIsConfirming(false);
    backup.disconnectDrive().catch(showWriteFailure);
  }

  return (
    <>
      <SectionTitle title="Your drive" variant="rowTitle" />
      <RowGroup>
        <WeeklyBackupRow />
        <SettingsRow
          icon="folder-open"
          title="Choose another folder"
          subtitle={`The folder holds your ${RETAINED_BACKUP_COUNT} newest backups`}
          onPress={onChangeDirectory}
        />
        <SettingsRow icon="unlink" title="Disconnect drive" onPress={() => setIsConfirming(true)} />
      </RowGroup>
      {isConfirming && (
        <ConfirmDialog
          title="Disconnect your drive?"
          message="Weekly backups stop. The backups you already made stay where they are."
          confirmLabel="Disconnect"
          isDestructive
          onConfirm={disconnectDrive}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
