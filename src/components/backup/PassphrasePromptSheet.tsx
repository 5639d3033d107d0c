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
        To back up your vault, set a recovery passphrase. Without one, losing this phone means
        losing its entries.
      </AppText>
      <Button label="Set a passphrase" icon="key" onPress={onSetPassphrase} />
      <Button label="Back up without the vault" variant="secondary" onPress={onOmitVault} />
    </Sheet>
  );
}
