import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { showToast } from '@/components/ui/showToast';
import { useServices } from '@/providers/ServicesContext';
import { formatCount } from '@/utils/formatCount';

import { RECOVERY_ERROR_MESSAGES } from './recoveryErrorMessages';
import { RecoverySheet } from './RecoverySheet';

interface RecoveryActionsProps {
  hasPassphrase: boolean;
}

/** The options for a vault whose key slots give no data key. */
export function RecoveryActions({ hasPassphrase }: RecoveryActionsProps): ReactNode {
  const navigation = useNavigation();
  const { vault } = useServices();
  const [overlay, setOverlay] = useState<'passphrase' | 'newVault' | null>(null);
  const closeOverlay = (): void => setOverlay(null);

  async function createNewVault(): Promise<void> {
    closeOverlay();
    const { status } = await vault.createNewVault();
    const message = RECOVERY_ERROR_MESSAGES[status];
    if (message) showToast({ outcome: 'error', message });
  }

  return (
    <>
      {hasPassphrase && (
        <Button
          label="Use recovery passphrase"
          variant="linkOnHeader"
          onPress={() => setOverlay('passphrase')}
        />
      )}
      <Button
        label="Restore from a backup"
        variant="linkOnHeader"
        onPress={() => navigation.navigate('Backup')}
      />
      <Button
        label="Start a new vault"
        variant="linkOnHeader"
        onPress={() => setOverlay('newVault')}
      />
      {overlay === 'passphrase' && <RecoverySheet onClose={closeOverlay} />}
      {overlay === 'newVault' && (
        <ConfirmDialog
          title="Erase this vault?"
          message={`This permanently erases ${formatCount(vault.countEntries(), 'entry', 'entries')} from this phone. Your lists, birthdays, notes and backup files stay.`}
          confirmLabel="Erase and start again"
          isDestructive
          onConfirm={createNewVault}
          onCancel={closeOverlay}
        />
      )}
    </>
  );
}
