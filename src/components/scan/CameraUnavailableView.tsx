import type { ReactNode } from 'react';

import { attemptOpenSettings } from '@/components/ui/attemptAction';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconIllustration } from '@/components/ui/IconIllustration';
import type { CameraStatus } from '@/hooks/scan/useCameraStatus';
import { useServices } from '@/providers/ServicesContext';
import { ThemeProvider } from '@/providers/ThemeProvider';

const CONTENT = {
  requestable: {
    title: 'Allow the camera',
    message: 'Text is read on this phone, and the photo is not kept.',
    actionLabel: 'Allow camera',
  },
  blocked: {
    title: 'Camera access is off',
    message: 'Turn it on in your phone’s settings, or choose a photo instead.',
    actionLabel: 'Open settings',
  },
  failed: {
    title: 'Camera didn’t start',
    message: 'Another app may be using it. Close that app, then try again.',
    actionLabel: 'Retry',
  },
};

interface CameraUnavailableViewProps {
  status: Exclude<CameraStatus, 'granted' | 'pending'>;
  onRetry: () => void;
}

export function CameraUnavailableView({ status, onRetry }: CameraUnavailableViewProps): ReactNode {
  const { systemSettings } = useServices().adapters;
  const { title, message, actionLabel } = CONTENT[status];

  function openSettings(): void {
    attemptOpenSettings(systemSettings.openAppSettings);
  }

  // The scanner is black in both colour schemes.
  return (
    <ThemeProvider appearance="dark">
      <EmptyState
        illustration={
          <IconIllustration icon="camera" tint={status === 'requestable' ? 'green' : 'amber'} />
        }
        title={title}
        message={message}
        action={{ label: actionLabel, onPress: status === 'blocked' ? openSettings : onRetry }}
      />
    </ThemeProvider>
  );
}
