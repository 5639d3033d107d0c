export type KeySlotName = 'biometric' | 'screenLock';

/** `biometric` means a screen lock and an enrolled strong biometric. */
export type DeviceSecurity = 'none' | 'screenLock' | 'biometric';

/**
 * `failed` covers a missing key, an invalidated key and a transient fault, which the platforms do
 * not reliably distinguish.
 */
export type KeyStoreFailure = { status: 'cancelled' } | { status: 'failed' };

export type KeyWriteResult = { status: 'success' } | KeyStoreFailure;

export type KeyReadResult = { status: 'success'; base64Key: string } | KeyStoreFailure;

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
