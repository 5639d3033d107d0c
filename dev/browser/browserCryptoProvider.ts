import { KEY_BYTE_COUNT } from '@/constants/crypto';
import type { CipherParameters, CryptoProvider } from '@/interfaces/CryptoProvider';
import { gcm } from '@noble/ciphers/aes.js';
import { base64 } from '@scure/base';

const textEncoder = new TextEncoder();
// Buffer, which the phone's provider uses, keeps a byte-order mark.
const textDecoder = new TextDecoder('utf-8', { ignoreBOM: true });

// WebCrypto's AES-GCM is asynchronous, and the vault encrypts inside synchronous transactions.
function createCipher({ key, iv, associatedData }: CipherParameters): ReturnType<typeof gcm> {
  return gcm(key, iv, textEncoder.encode(associatedData));
}

export const browserCryptoProvider: CryptoProvider = {
  getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
  createUuid: () => crypto.randomUUID(),
  encrypt: (plaintext, parameters) => createCipher(parameters).encrypt(plaintext),
  decrypt(cipher, parameters) {
    try {
      return createCipher(parameters).decrypt(cipher);
    } catch {
      return null;
    }
  },
  async deriveKey(passphrase, salt, iterations) {
    const key = await crypto.subtle.importKey(
      'raw',
      textEncoder.encode(passphrase),
      'PBKDF2',
      false,
      ['deriveBits'],
    );
    const algorithm = { name: 'PBKDF2', hash: 'SHA-256', salt: new Uint8Array(salt), iterations };
    return new Uint8Array(await crypto.subtle.deriveBits(algorithm, key, KEY_BYTE_COUNT * 8));
  },
  convertTextToBytes: (text, encoding) =>
    encoding === 'utf8' ? textEncoder.encode(text) : base64.decode(text),
  convertBytesToText: (bytes, encoding) =>
    encoding === 'utf8' ? textDecoder.decode(bytes) : base64.encode(bytes),
};
