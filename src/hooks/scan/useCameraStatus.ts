import { useEffect, useState } from 'react';

import type { Permission } from '@/interfaces/Permission';
import { useServices } from '@/providers/ServicesContext';

export type CameraStatus = Permission | 'pending' | 'failed';

interface CameraStatusState {
  status: CameraStatus;
  /** Also restarts a camera that failed. */
  requestAccess: () => void;
  reportFailure: () => void;
}

/** Requests the camera permission on mount. */
export function useCameraStatus(): CameraStatusState {
  const { camera, appLifecycle } = useServices().adapters;
  const [status, setStatus] = useState<CameraStatus>('pending');

  useEffect(() => {
    const reportFailure = (): void => setStatus('failed');
    if (status === 'pending') {
      camera.requestPermission().then(setStatus, reportFailure);
      return undefined;
    }
    // The user may have changed the permission in the system settings.
    return appLifecycle.subscribe('resume', () => {
      camera.getPermission().then(setStatus, reportFailure);
    });
  }, [camera, appLifecycle, status]);

  return {
    status,
    requestAccess: () => setStatus('pending'),
    reportFailure: () => setStatus('failed'),
  };
}
