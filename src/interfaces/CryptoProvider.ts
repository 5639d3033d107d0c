export interface CipherParameters {
  key: Uint8Array;
  iv: Uint8Array;
  associatedData?: string;
}

/** Bytes are returned as a plain Uint8Array, never as a subclass such as Buffer. */
export interface CryptoProvider {
  getRandomBytes: (byteCount: number) => Uint8Array;
  createUuid: () => string;
  /** AES-256-GCM. Returns the ciphertext followed by its 16-byte tag. */
  encrypt: (plaintext: Uint8Array, parameters: CipherParameters) => Uint8Array;
  /** Returns null when `cipher` fails authentication. */
  decrypt: (cipher: Uint8Array, parameters: CipherParameters) => Uint8Array | null;
  /** PBKDF2-SHA256 with a 32-byte result, computed off the JS thread. */
  deriveKey: (passphrase: string, salt: Uint8Array, iterationCount: number) => Promise<Uint8Array>;
  convertTextToBytes: (text: string, encoding: 'utf8' | 'base64') => Uint8Array;
  convertBytesToText: (bytes: Uint8Array, encoding: 'utf8' | 'base64') => string;
}
