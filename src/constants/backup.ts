export const BACKUP_VERSION = 1;
export const BACKUP_MIME_TYPE = 'application/json';
export const BACKUP_INTERVAL_DAY_COUNT = 7;
export const RETAINED_BACKUP_COUNT = 5;
export const MAX_BACKUP_BYTE_COUNT = 100_000_000;
export const MAX_ITERATION_COUNT = 10_000_000;
export const MAX_UNDOABLE_RESTORE_COUNT = 5;
