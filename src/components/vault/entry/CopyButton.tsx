import type { ReactNode } from 'react';

import { attemptDeviceAction } from '@/components/ui/attemptAction';
import { IconButton } from '@/components/ui/IconButton';
import { showToast } from '@/components/ui/showToast';
import { useServices } from '@/providers/ServicesContext';
import { CLIPBOARD_TIMEOUT_SECONDS } from '@/services/vault/createClipboardService';

interface CopyButtonProps {
  /** Appears in the toast, which can outlast a lock, so it must not name the entry. */
  fieldLabel: string;
  text: string;
  accessibilityLabel?: string;
}

export function CopyButton({
  fieldLabel,
  text,
  accessibilityLabel = `Copy ${fieldLabel}`,
}: CopyButtonProps): ReactNode {
  const { clipboard } = useServices();

  async function copyText(): Promise<void> {
    await clipboard.copySecret(text);
    showToast({
      icon: 'timer-outline',
      message: `${fieldLabel} copied. Clears in ${CLIPBOARD_TIMEOUT_SECONDS} seconds.`,
    });
  }

  return (
    <IconButton
      icon="copy-outline"
      label={accessibilityLabel}
      onPress={() => attemptDeviceAction(copyText, 'Couldn’t copy. Try again.')}
    />
  );
}
