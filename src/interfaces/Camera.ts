import type { ComponentType, Ref } from 'react';

import type { Permission } from './Permission';
import type { TemporaryPhoto } from './TemporaryPhoto';

export interface CameraHandle {
  /** Rejects before the preview has called `onReady`. */
  takePhoto: () => Promise<TemporaryPhoto>;
}

/** The preview fills its parent. The camera runs while it is mounted. */
export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  onReady: () => void;
  onError: () => void;
}

export interface Camera {
  getPermission: () => Promise<Permission>;
  requestPermission: () => Promise<Permission>;
  Preview: ComponentType<CameraPreviewProps>;
}
