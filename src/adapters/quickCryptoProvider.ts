import {
  Buffer,
  bufferToString,
  createCipheriv,
  createDecipheriv,
  pbkdf2,
  randomBytes,
  randomUUID,
  stringToBuffer,
  toArrayBuffer,
} from 'react-native-quick-crypto';

import type { CryptoProvider } from '@/interfaces/CryptoProvider';

import { createCryptoProvider } from './createCryptoProvider';

export const quickCryptoProvider: CryptoProvider = {
  ...createCryptoProvider<Buffer>({
    Buffer,
    createCipheriv,
    createDecipheriv,
    pbkdf2,
    randomBytes,
    randomUUID,
  }),
  // Each save converts the whole vault. These run in C++, whereas Buffer loops over bytes in JS.
  convertTextToBytes: (text, encoding) => new Uint8Array(stringToBuffer(text, encoding)),
  convertBytesToText: (bytes, encoding) => bufferToString(toArrayBuffer(bytes), encoding),
};
