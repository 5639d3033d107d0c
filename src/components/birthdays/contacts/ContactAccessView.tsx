import type { ReactNode } from 'react';

import { attemptDeviceAction, attemptOpenSettings } from '@/components/ui/attemptAction';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconIllustration } from '@/components/ui/IconIllustration';
import type { ContactAccessStatus } from '@/hooks/birthdays/useContactLookup';
import { useServices } from '@/providers/ServicesContext';

import { ContactListSkeleton } from './ContactListSkeleton';

interface ContactAccessViewProps {
  status: ContactAccessStatus;
  onRequestAccess: () => Promise<void>;
  onRetry: () => void;
}

/** Each state of the import screen before the contacts are loaded. */
export function ContactAccessView({
  status,
  onRequestAccess,
  onRetry,
}: ContactAccessViewProps): ReactNode {
  const { systemSettings } = useServices().adapters;
  const requestAccess = (): void =>
    attemptDeviceAction(onRequestAccess, 'Couldn’t ask for access. Try again.');
  const openSettings = (): void => attemptOpenSettings(systemSettings.openAppSettings);

  switch (status) {
    case 'checking':
      return null;
    case 'loading':
      return <ContactListSkeleton />;
    case 'requestable':
      return (
        <EmptyState
          illustration={<IconIllustration icon="people" />}
          title="Skip the typing"
          message="Tuckbox looks through your contacts for names and birthdays, and you pick who to add. Your contacts aren’t changed."
          action={{ label: 'Continue', onPress: requestAccess }}
        />
      );
    case 'refused':
    case 'blocked':
      return (
        <EmptyState
          illustration={<IconIllustration icon="lock-closed" tint="amber" />}
          title="No access to contacts"
          message="To import birthdays, allow Contacts for Tuckbox in your phone’s settings."
          action={{ label: 'Open settings', onPress: openSettings }}
          secondaryAction={
            status === 'refused' ? { label: 'Ask again', onPress: requestAccess } : undefined
          }
        />
      );
    case 'failed':
      return (
        <EmptyState
          illustration={<IconIllustration icon="alert" tint="amber" />}
          title="Couldn’t read contacts"
          message="Your phone didn’t return its contacts, so nothing was imported."
          action={{ label: 'Retry', onPress: onRetry }}
        />
      );
  }
}
