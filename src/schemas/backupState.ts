import { z } from 'zod';

import { DRIVE_FAILURES } from '@/interfaces/DriveError';

import type { BackupData } from './backup';
import { timestampSchema } from './common';

/**
 * `mismatch` means that the file read back differs. `invalidData` and `tooLarge` mean that a restore
 * would refuse the file. `local` is any other error on the phone itself.
 */
const backupFailureSchema = z.enum([
  ...DRIVE_FAILURES,
  'mismatch',
  'invalidData',
  'tooLarge',
  'local',
]);

const backupSummarySchema = z.object({
  fileId: z.string(),
  byteCount: z.number(),
  createdAt: timestampSchema,
  isFromThisInstallation: z.boolean(),
  vaultId: z.string().nullable(),
  /** Changes with the passphrase. */
  vaultSalt: z.string().nullable(),
});

export const driveStateSchema = z.object({
  directory: z.object({ uri: z.string(), isOnDevice: z.boolean() }).nullable(),
  /** The valid backups in `directory` when it was last listed, newest first. */
  backups: z.array(backupSummarySchema),
  /** The latest backup that this installation wrote to `directory` and verified. */
  lastBackup: backupSummarySchema.nullable(),
  /** Null unless the latest backup attempt failed. */
  failure: backupFailureSchema.nullable(),
  /** True until this installation's first backup or restore, or until it declines one. */
  isNewInstallation: z.boolean(),
  /** True once the user has chosen to back up without the vault. */
  isVaultOmissionAccepted: z.boolean(),
});

export const restoreRecordSchema = z.object({
  snapshotId: z.string(),
  scope: z.enum(['everything', 'withoutVault', 'vaultOnly']),
  restoredAt: timestampSchema,
  backupCreatedAt: timestampSchema,
  /** Identifies the data key of the snapshot's ciphertext. */
  dataKeyId: z.string().nullable(),
});

const encodedValueSchema = z.object({ iv: z.string(), cipher: z.string() });

const vaultSnapshotSchema = z.object({
  entries: z.array(encodedValueSchema.extend({ id: z.string() })),
  secrets: z.array(encodedValueSchema.extend({ name: z.enum(['draft', 'backupKey']) })),
  blocks: z.array(
    encodedValueSchema.extend({ salt: z.string(), iterationCount: z.int(), isStale: z.boolean() }),
  ),
});

/** What a restore replaced. A part that the restore left untouched is null. */
export const restoreSnapshotSchema = z.object({
  // These rows come from the database, and an undo must return even an invalid one.
  data: z.custom<BackupData>().nullable(),
  vault: vaultSnapshotSchema.nullable(),
});

export type BackupFailure = z.infer<typeof backupFailureSchema>;
export type BackupSummary = z.infer<typeof backupSummarySchema>;
export type DriveState = z.infer<typeof driveStateSchema>;
export type RestoreRecord = z.infer<typeof restoreRecordSchema>;
export type RestoreScope = RestoreRecord['scope'];
export type RestoreSnapshot = z.infer<typeof restoreSnapshotSchema>;
export type VaultSnapshot = z.infer<typeof vaultSnapshotSchema>;
