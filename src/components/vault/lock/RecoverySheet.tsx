import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useStoreState } from '@/hooks/useStoreState';
import { useServices } from '@/providers/ServicesContext';

import { RECOVERY_ERROR_MESSAGES } from './recoveryErrorMessages';

interface RecoverySheetProps {
  onClose: () => void;
}

export function RecoverySheet({ onClose }: RecoverySheetProps): ReactNode {
  const { vault } = useServices();
  const isUnlocking = useStoreState(vault.lockStore, (state) => state.isUnlocking);
  const [passphrase, setPassphrase] = useState('');
  const [error, setError] = useState<string>();

  async function recoverVault(): Promise<void> {
    setError(undefined);
    const { status } = await vault.recoverWithPassphrase(passphrase);
    setError(RECOVERY_ERROR_MESSAGES[status]);
  }

  return (
    <Sheet
      title="Recover your vault"
      subtitle="Your passphrase brings back every entry."
      onClose={onClose}
      footer={
        <Button
          label={isUnlocking ? 'Checking…' : 'Recover vault'}
          isBusy={isUnlocking}
          onPress={recoverVault}
        />
      }
    >
      <TextField
        label="Recovery passphrase"
        isSecret
        autoFocus
        value={passphrase}
        error={error}
        returnKeyType="done"
        onChangeText={setPassphrase}
        onSubmitEditing={recoverVault}
      />
    </Sheet>
  );
}
