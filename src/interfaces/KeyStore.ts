export type KeySlotName = 'biometric' | 'screenLock';

/** `biometric` means a screen lock and an enrolled strong biometric. */
export type DeviceSecurity = 'none' | 'screenLock' | 'biometric';

export type KeyStoreFailure = { status: 'cancelled' } | { status: 'failed' };

export type KeyWriteResult = { status: 'success' } | KeyStoreFailure;

/**
 * `missing` covers a key that was never written and one that the system invalidated.
 * `failed` can be transient or permanent: the platforms do not distinguish the two.
 */
export type KeyReadResult =
  { status: 'success'; base64Key: string } | { status: 'missing' } | KeyStoreFailure;

/** Keystore entries that require user authentication. Reads and writes can show a prompt. */
export interface KeySlot {
  readKey: (alias: string) => Promise<KeyReadResult>;
  writeKey: (alias: string, base64Key: string) => Promise<KeyWriteResult>;
  deleteKey: (alias: string) => Promise<void>;
}

export interface KeyStore {
  getDeviceSecurity: () => Promise<DeviceSecurity>;
  slots: Record<KeySlotName, KeySlot>;
}
