import { DriveError } from '@/interfaces/DriveError';
import type { BackupFailure } from '@/schemas/backupState';

export interface FailedResult {
  status: 'failed';
  failure: BackupFailure;
}

export function createFailedResult(error: unknown): FailedResult {
  return { status: 'failed', failure: error instanceof DriveError ? error.failure : 'local' };
}
