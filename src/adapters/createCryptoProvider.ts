import { IV_BYTE_COUNT, KEY_BYTE_COUNT, TAG_BYTE_COUNT } from '@/constants/crypto';
import type { CryptoProvider } from '@/interfaces/CryptoProvider';

const ALGORITHM = 'aes-256-gcm';

interface GcmTransform<Bytes> {
  setAAD(associatedData: Bytes): unknown;
  update(data: Uint8Array): Uint8Array;
  final(): unknown;
}

/** The part of Node's crypto API that react-native-quick-crypto also implements. */
interface CryptoLibrary<Bytes> {
  Buffer: {
    from(text: string, encoding: 'utf8' | 'base64'): Bytes;
    from(buffer: ArrayBufferLike, byteOffset: number, byteLength: number): Bytes;
  };
  createCipheriv(
    algorithm: typeof ALGORITHM,
    key: Uint8Array,
    iv: Uint8Array,
  ): GcmTransform<Bytes> & { getAuthTag(): Uint8Array };
  createDecipheriv(
    algorithm: typeof ALGORITHM,
    key: Uint8Array,
    iv: Uint8Array,
  ): GcmTransform<Bytes> & { setAuthTag(tag: Bytes): unknown };
  pbkdf2(
    password: string,
    salt: Uint8Array,
    iterationCount: number,
    keyByteCount: number,
    digest: string,
    callback: (error: Error | null, key?: Uint8Array) => void,
  ): void;
  randomBytes(byteCount: number): Uint8Array;
  randomUUID(): string;
}

// Expo modules on iOS identify a typed array by its constructor's name, and crash on "Buffer".
function createPlainView(bytes: Uint8Array): Uint8Array {
  return new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function createCryptoProvider<
  Bytes extends Uint8Array & { toString(encoding: 'utf8' | 'base64'): string },
>(library: CryptoLibrary<Bytes>): CryptoProvider {
  function createBufferView(bytes: Uint8Array): Bytes {
    return library.Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  }

  return {
    getRandomBytes: (byteCount) => createPlainView(library.randomBytes(byteCount)),
    createUuid: () => library.randomUUID(),
    encrypt(plaintext, { key, iv, associatedData }) {
      const cipher = library.createCipheriv(ALGORITHM, key, iv);
      if (associatedData) cipher.setAAD(library.Buffer.from(associatedData, 'utf8'));
      const output = new Uint8Array(plaintext.length + TAG_BYTE_COUNT);
      // GCM is a stream mode: update() returns every byte, and final() only computes the tag.
      output.set(cipher.update(plaintext));
      cipher.final();
      output.set(cipher.getAuthTag(), plaintext.length);
      return output;
    },
    decrypt(cipher, { key, iv, associatedData }) {
      // quick-crypto's setAuthTag accepts a truncated tag.
      if (cipher.length < TAG_BYTE_COUNT || iv.length !== IV_BYTE_COUNT) return null;
      const decipher = library.createDecipheriv(ALGORITHM, key, iv);
      if (associatedData) decipher.setAAD(library.Buffer.from(associatedData, 'utf8'));
      decipher.setAuthTag(createBufferView(cipher.subarray(-TAG_BYTE_COUNT)));
      const plaintext = decipher.update(cipher.subarray(0, -TAG_BYTE_COUNT));
      try {
        decipher.final();
      } catch {
        return null;
      }
      return createPlainView(plaintext);
    },
    deriveKey: (passphrase, salt, iterationCount) =>
      new Promise((resolve, reject) => {
        library.pbkdf2(passphrase, salt, iterationCount, KEY_BYTE_COUNT, 'sha256', (error, key) =>
          key ? resolve(createPlainView(key)) : reject(error),
        );
      }),
    convertTextToBytes: (text, encoding) => createPlainView(library.Buffer.from(text, encoding)),
    convertBytesToText: (bytes, encoding) => createBufferView(bytes).toString(encoding),
  };
}
