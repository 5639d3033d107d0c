import { IV_BYTE_COUNT } from '@/constants/crypto';
import type { CryptoProvider } from '@/interfaces/CryptoProvider';

export interface EncryptedValue {
  iv: Uint8Array;
  cipher: Uint8Array;
}

/** AES-256-GCM under one key, with a new nonce for each encryption. */
export interface VaultCipher {
  key: Uint8Array;
  encryptBytes: (plaintext: Uint8Array, associatedData?: string) => EncryptedValue;
  /** Returns null when `value` fails authentication. */
  decryptBytes: (value: EncryptedValue, associatedData?: string) => Uint8Array | null;
  encryptJson: (value: unknown, associatedData?: string) => EncryptedValue;
  /** Returns null when `value` fails authentication. It does not validate the JSON's shape. */
  decryptJson: <Value>(value: EncryptedValue, associatedData?: string) => Value | null;
}

export function createVaultCipher(cryptoProvider: CryptoProvider, key: Uint8Array): VaultCipher {
  function encryptBytes(plaintext: Uint8Array, associatedData?: string): EncryptedValue {
    const iv = cryptoProvider.getRandomBytes(IV_BYTE_COUNT);
    return { iv, cipher: cryptoProvider.encrypt(plaintext, { key, iv, associatedData }) };
  }

  function decryptBytes(
    { iv, cipher }: EncryptedValue,
    associatedData?: string,
  ): Uint8Array | null {
    return cryptoProvider.decrypt(cipher, { key, iv, associatedData });
  }

  return {
    key,
    encryptBytes,
    decryptBytes,
    encryptJson: (value, associatedData) =>
      encryptBytes(
        cryptoProvider.convertTextToBytes(JSON.stringify(value), 'utf8'),
        associatedData,
      ),
    decryptJson(value, associatedData) {
      const plaintext = decryptBytes(value, associatedData);
      return plaintext && JSON.parse(cryptoProvider.convertBytesToText(plaintext, 'utf8'));
    },
  };
}
