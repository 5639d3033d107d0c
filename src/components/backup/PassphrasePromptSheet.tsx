import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';

export interface PassphrasePromptSheetProps {
  onSetPassphrase: () => void;
  onOmitVault: () => void;
  onClose: () => void;
}

export function PassphrasePromptSheet({
  onSetPassphrase,
  onOmitVault,
  onClose,
}: PassphrasePromptSheetProps): ReactNode {
  return (
    <Sheet title="Include your vault?" onClose={onClose}>
      <AppText color="textSecondary">
        Your vault only enters a backup encrypted with a recovery passphrase. Without one, its
        entries are lost with this phone.
      </AppText>
      <Button label="Set a passphrase" icon="key" onPress={onSetPassphrase} />
      <Button label="Back up without the vault" variant="secondary" onPress={onOmitVault} />
    </Sheet>
  );
}
