import type { CryptoProvider } from '@/interfaces/CryptoProvider';
import type { BackupFile } from '@/schemas/backup';
import type { RecoveryBlock } from '@/services/vault/recoveryBlock';
import type { EncryptedValue } from '@/services/vault/vaultCipher';

type EncodedBlock = NonNullable<BackupFile['vault']>;
type EncodedValue = Pick<EncodedBlock, 'iv' | 'cipher'>;

interface CiphertextCodec {
  encodeValue: (value: EncryptedValue) => EncodedValue;
  decodeValue: (value: EncodedValue) => EncryptedValue;
  encodeBlock: (block: RecoveryBlock) => EncodedBlock;
  decodeBlock: (block: EncodedBlock) => RecoveryBlock;
}

/** Converts the byte fields of encrypted values to and from base64, for storage as JSON. */
export function createCiphertextCodec(cryptoProvider: CryptoProvider): CiphertextCodec {
  const encodeBytes = (bytes: Uint8Array): string =>
    cryptoProvider.convertBytesToText(bytes, 'base64');
  const decodeBytes = (text: string): Uint8Array =>
    cryptoProvider.convertTextToBytes(text, 'base64');

  function encodeValue({ iv, cipher }: EncryptedValue): EncodedValue {
    return { iv: encodeBytes(iv), cipher: encodeBytes(cipher) };
  }

  function decodeValue({ iv, cipher }: EncodedValue): EncryptedValue {
    return { iv: decodeBytes(iv), cipher: decodeBytes(cipher) };
  }

  return {
    encodeValue,
    decodeValue,
    encodeBlock: (block) => ({
      salt: encodeBytes(block.salt),
      ...encodeValue(block),
      iterationCount: block.iterationCount,
    }),
    decodeBlock: (block) => ({
      salt: decodeBytes(block.salt),
      ...decodeValue(block),
      iterationCount: block.iterationCount,
    }),
  };
}
