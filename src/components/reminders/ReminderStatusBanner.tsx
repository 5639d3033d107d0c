import type { ReactNode } from 'react';

import { attemptOpenSettings } from '@/components/ui/attemptAction';
import { Banner } from '@/components/ui/Banner';
import { useStoreState } from '@/hooks/useStoreState';
import { useServices } from '@/providers/ServicesContext';

/** Warns when saved reminders cannot be delivered. Renders nothing otherwise. */
export function ReminderStatusBanner(): ReactNode {
  const { reminders, adapters } = useServices();
  const { permission, plannedRequests, hasSyncFailed } = useStoreState(
    reminders.store,
    (state) => state,
  );
  const openSettings = (): void => attemptOpenSettings(adapters.systemSettings.openAppSettings);

  if (hasSyncFailed) {
    return (
      <Banner
        message="Your reminders are saved, but the phone couldn’t schedule them."
        action={{ label: 'Retry', onPress: reminders.syncNotifications }}
      />
    );
  }
  if (permission === 'granted' || plannedRequests.length === 0) return null;
  return (
    <Banner
      icon="notifications-off"
      message="Notifications are off, so your reminders won’t appear."
      action={
        permission === 'requestable'
          ? { label: 'Turn on notifications', onPress: reminders.requestPermission }
          : { label: 'Open settings', onPress: openSettings }
      }
    />
  );
}
