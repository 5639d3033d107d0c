import {
  Buffer,
  createCipheriv,
  createDecipheriv,
  pbkdf2,
  randomBytes,
  randomUUID,
} from 'react-native-quick-crypto';

import { createCryptoProvider } from './createCryptoProvider';

export const quickCryptoProvider = createCryptoProvider<Buffer>({
  Buffer,
  createCipheriv,
  createDecipheriv,
  pbkdf2,
  randomBytes,
  randomUUID,
});
