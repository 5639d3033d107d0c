import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useStoreState } from '@/hooks/useStoreState';
import { useServices } from '@/providers/ServicesContext';
import type { DriveState } from '@/schemas/backupState';
import { formatCount } from '@/utils/formatCount';

import { WeeklyBackupRow } from './WeeklyBackupRow';

function describeBackupCount({ backups, directory }: DriveState): string | undefined {
  if (backups.length === 0) return undefined;
  return directory?.isOnDevice ? 'Phone only' : formatCount(backups.length, 'backup');
}

export function BackupSettingsGroup(): ReactNode {
  const navigation = useNavigation();
  const { backup, vault } = useServices();
  const backupCountText = useStoreState(backup.store, describeBackupCount);
  const hasPassphrase = useStoreState(vault.store, (state) => state.hasPassphrase);
  return (
    <RowGroup>
      <SettingsRow
        icon="cloud-upload"
        title="Backup and restore"
        value={backupCountText}
        onPress={() => navigation.navigate('Backup')}
      />
      <WeeklyBackupRow />
      <SettingsRow
        icon="key"
        title="Vault passphrase"
        value={hasPassphrase ? 'Set' : 'Not set'}
        onPress={() => navigation.navigate('Passphrase')}
      />
    </RowGroup>
  );
}
