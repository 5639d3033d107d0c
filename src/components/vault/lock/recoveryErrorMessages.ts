import type { UnlockStatus } from '@/services/vault/createLockOperations';

export const RECOVERY_ERROR_MESSAGES: Partial<Record<UnlockStatus, string>> = {
  wrongPassphrase: 'That isn’t this vault’s passphrase',
  failed: 'The phone couldn’t store a new key. Restart it and try again.',
  error: 'Couldn’t save. Free up some storage and try again.',
};
