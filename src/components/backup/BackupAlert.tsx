import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { HighlightCard } from '@/components/ui/HighlightCard';
import { useBackupStatus } from '@/hooks/backup/useBackupStatus';
import { useStoreState } from '@/hooks/useStoreState';
import { useServices } from '@/providers/ServicesContext';

import { getFailureContent } from './getFailureContent';
import { PassphrasePromptSheet } from './PassphrasePromptSheet';
import { StatusCardLayout } from './StatusCardLayout';
import { useBackupActions } from './useBackupActions';

const PAUSE_REASONS = {
  notConnected: 'Connect your drive to carry on',
  restoreOffered: 'Your drive has a backup to restore',
};

/** Reports a failed, blocked or incomplete automatic backup. Renders nothing otherwise. */
export function BackupAlert(): ReactNode {
  const navigation = useNavigation();
  const { backup, preferences, vault } = useServices();
  const status = useBackupStatus();
  const actions = useBackupActions();
  const isWeekly = useStoreState(preferences.store, (state) => state.backupEnabled);
  const isVaultExpected = useStoreState(
    backup.store,
    (state) => state.lastBackup !== null && !state.isVaultOmissionAccepted,
  );
  const isVaultOmitted = useStoreState(
    vault.store,
    () => isVaultExpected && backup.isPassphraseNeeded(),
  );

  function renderCard(): ReactNode {
    if (status.name === 'failed')
      return <StatusCardLayout content={getFailureContent(status.failure, actions)} />;
    if (!isWeekly) return null;
    if (status.name === 'notConnected' || status.name === 'restoreOffered') {
      return (
        <HighlightCard
          icon="pause-circle"
          iconColor="warningOnHeader"
          title="Weekly backups are paused"
          subtitle={PAUSE_REASONS[status.name]}
          onPress={() => navigation.navigate('Backup')}
        />
      );
    }
    return (
      isVaultOmitted && (
        <HighlightCard
          icon="key"
          iconColor="warningOnHeader"
          title="Your vault isn’t backed up"
          subtitle="It needs a recovery passphrase"
          onPress={actions.startBackup}
        />
      )
    );
  }

  return (
    <>
      {renderCard()}
      {actions.passphrasePrompt && <PassphrasePromptSheet {...actions.passphrasePrompt} />}
    </>
  );
}
