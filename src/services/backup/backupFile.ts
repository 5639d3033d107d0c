import { BACKUP_VERSION, MAX_BACKUP_BYTE_COUNT } from '@/constants/backup';
import type { BackupFile } from '@/schemas/backup';
import type { ServiceContext } from '@/services/ServiceContext';
import { type ParseBackupResult, parseBackupText } from '@/utils/backup/parseBackupText';
import { getCalendarDate, getClockTime } from '@/utils/calendarDate';

import type { BackupContext } from './BackupContext';
import { readBackupData } from './backupQueries';
import { createCiphertextCodec } from './createCiphertextCodec';

const FILE_NAME_SUFFIX_LENGTH = 6;

interface SerializedBackup {
  file: BackupFile;
  name: string;
  bytes: Uint8Array;
}

function hasUtf16ByteOrderMark(bytes: Uint8Array): boolean {
  return (bytes[0] === 0xff && bytes[1] === 0xfe) || (bytes[0] === 0xfe && bytes[1] === 0xff);
}

export function parseBackupBytes(
  { cryptoProvider }: ServiceContext,
  bytes: Uint8Array,
): ParseBackupResult {
  if (bytes.length > MAX_BACKUP_BYTE_COUNT) return { status: 'invalid', problem: 'tooLarge' };
  if (hasUtf16ByteOrderMark(bytes)) return { status: 'invalid', problem: 'wrongEncoding' };
  const text = cryptoProvider.convertBytesToText(bytes, 'utf8');
  const result = parseBackupText(text);
  if (result.status === 'invalid' || !text.includes('\uFFFD')) return result;
  // Decoding turns each byte that is not UTF-8 into U+FFFD, which encodes as three bytes.
  const isUtf8 = cryptoProvider.convertTextToBytes(text, 'utf8').length === bytes.length;
  return isUtf8 ? result : { status: 'invalid', problem: 'wrongEncoding' };
}

function createFileName({ cryptoProvider }: ServiceContext, instant: Date): string {
  const time = getClockTime(instant).replace(':', '');
  const randomSuffix = cryptoProvider.createUuid().slice(0, FILE_NAME_SUFFIX_LENGTH);
  return `tuckbox-${getCalendarDate(instant)}-${time}-${randomSuffix}.json`;
}

/** Serializes the phone's data. Needs no unlock. Throws if a restore would refuse the result. */
export function serializeBackup(context: BackupContext): SerializedBackup {
  const { database, cryptoProvider, vault, session } = context;
  const currentTime = new Date();
  const recovery = vault.readRecoveryBlock();
  const file: BackupFile = {
    version: BACKUP_VERSION,
    createdAt: currentTime.toISOString(),
    installationId: session.getInstallationId(),
    data: readBackupData(database),
    ...(recovery && {
      vaultId: recovery.vaultId,
      vault: createCiphertextCodec(cryptoProvider).encodeBlock(recovery.block),
    }),
  };
  const bytes = cryptoProvider.convertTextToBytes(JSON.stringify(file), 'utf8');
  const result = parseBackupBytes(context, bytes);
  if (result.status === 'invalid') throw new Error(`The new backup has problem ${result.problem}`);
  return { file, bytes, name: createFileName(context, currentTime) };
}
