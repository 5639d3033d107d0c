import type { ReactNode } from 'react';

import { attemptDeviceAction, attemptOpenSettings } from '@/components/ui/attemptAction';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { showToast } from '@/components/ui/showToast';
import { useStoreState } from '@/hooks/useStoreState';
import { useServices } from '@/providers/ServicesContext';

const PERMISSION_LABELS = {
  granted: { value: 'On' },
  requestable: { value: 'Off', subtitle: 'Tap to allow them' },
  blocked: { value: 'Off', subtitle: 'Allow them in phone settings' },
};

export function NotificationGroup(): ReactNode {
  const { reminders, adapters } = useServices();
  const permission = useStoreState(reminders.store, (state) => state.permission);

  function openSettings(): void {
    attemptOpenSettings(adapters.systemSettings.openAppSettings);
  }

  async function sendTestNotification(): Promise<void> {
    const { status } = await reminders.sendTestNotification();
    if (status === 'success') {
      showToast({
        icon: 'notifications',
        message: 'Test sent. It should arrive in a few seconds.',
      });
      return;
    }
    showToast({ outcome: 'error', message: 'Turn on notifications first.' });
  }

  return (
    <RowGroup>
      <SettingsRow
        icon={permission === 'granted' ? 'notifications' : 'notifications-off'}
        title="Notifications"
        {...(permission && PERMISSION_LABELS[permission])}
        onPress={permission === 'requestable' ? reminders.requestPermission : openSettings}
      />
      <SettingsRow
        icon="paper-plane"
        title="Send a test notification"
        onPress={() =>
          attemptDeviceAction(sendTestNotification, 'Couldn’t send the test. Try again.')
        }
      />
    </RowGroup>
  );
}
