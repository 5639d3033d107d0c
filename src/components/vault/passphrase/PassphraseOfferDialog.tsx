import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';

interface PassphraseOfferDialogProps {
  onAccept: () => void;
  onDecline: () => void;
}

export function PassphraseOfferDialog({
  onAccept,
  onDecline,
}: PassphraseOfferDialogProps): ReactNode {
  return (
    <ConfirmDialog
      title="Never get locked out"
      message="Your vault’s key is lost if you remove the screen lock or change phones. A recovery passphrase gets everything back, and lets backups include the vault."
      confirmLabel="Set a passphrase"
      cancelLabel="Not now"
      onConfirm={onAccept}
      onCancel={onDecline}
    />
  );
}
