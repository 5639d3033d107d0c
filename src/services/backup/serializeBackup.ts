import { BACKUP_VERSION, MAX_BACKUP_BYTE_COUNT } from '@/constants/backup';
import { backupDataSchema, type BackupFile } from '@/schemas/backup';
import type { ServiceContext } from '@/services/ServiceContext';
import { getCalendarDate, getClockTime } from '@/utils/calendarDate';

import type { BackupContext } from './BackupContext';
import { readBackupData } from './backupQueries';
import { createCiphertextCodec } from './createCiphertextCodec';
import type { FailedResult } from './createFailedResult';

const FILE_NAME_SUFFIX_LENGTH = 6;

interface SerializedBackup {
  status: 'success';
  file: BackupFile;
  name: string;
  bytes: Uint8Array;
}

function createFileName({ cryptoProvider }: ServiceContext, instant: Date): string {
  const time = getClockTime(instant).replace(':', '');
  const randomSuffix = cryptoProvider.createUuid().slice(0, FILE_NAME_SUFFIX_LENGTH);
  return `tuckbox-${getCalendarDate(instant)}-${time}-${randomSuffix}.json`;
}

/** Serializes the phone's data. Needs no unlock. Fails if a restore would refuse the result. */
export function serializeBackup(context: BackupContext): SerializedBackup | FailedResult {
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
  if (!backupDataSchema.safeParse(file.data).success)
    return { status: 'failed', failure: 'invalidData' };
  const bytes = cryptoProvider.convertTextToBytes(JSON.stringify(file), 'utf8');
  if (bytes.length > MAX_BACKUP_BYTE_COUNT) return { status: 'failed', failure: 'tooLarge' };
  return { status: 'success', file, bytes, name: createFileName(context, currentTime) };
}
