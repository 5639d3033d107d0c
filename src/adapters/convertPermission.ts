import type { PermissionResponse } from 'expo';

import type { Permission } from '@/interfaces/Permission';

/** Ignores `status`, which Android can report as `denied` before the first request. */
export function convertPermission({ granted, canAskAgain }: PermissionResponse): Permission {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}
