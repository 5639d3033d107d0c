import { BACKUP_VERSION, MAX_ITERATION_COUNT } from '@/constants/backup';
import {
  type BackupData,
  type BackupFile,
  backupFileSchema,
  backupHeaderSchema,
} from '@/schemas/backup';

export type BackupProblem =
  | 'tooLarge'
  | 'notBackup'
  | 'wrongEncoding'
  | 'truncated'
  | 'newerVersion'
  | 'invalidContent'
  | 'brokenReferences'
  | 'tooManyIterations';

export type ParseBackupResult =
  { status: 'success'; file: BackupFile } | { status: 'invalid'; problem: BackupProblem };

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function hasUniqueKeys({ preferences, itemHistory, ...tablesWithIds }: BackupData): boolean {
  const keyColumns = [
    itemHistory.map(({ normalizedName }) => normalizedName),
    ...Object.values(tablesWithIds).map((rows) => rows.map(({ id }) => id)),
  ];
  return keyColumns.every((keys) => new Set(keys).size === keys.length);
}

function hasValidReferences({ lists, items, persons, gifts }: BackupData): boolean {
  const listIds = new Set(lists.map(({ id }) => id));
  const personIds = new Set(persons.map(({ id }) => id));
  return (
    items.every(({ listId }) => listIds.has(listId)) &&
    gifts.every(({ personId }) => personIds.has(personId))
  );
}

export function parseBackupText(text: string): ParseBackupResult {
  // trimStart also removes a byte-order mark.
  const jsonText = text.trimStart();
  const json = parseJson(jsonText);
  if (json === undefined && (jsonText === '' || jsonText.startsWith('{')))
    return { status: 'invalid', problem: 'truncated' };

  const header = backupHeaderSchema.safeParse(json).data;
  if (!header) return { status: 'invalid', problem: 'notBackup' };
  if (header.version > BACKUP_VERSION) return { status: 'invalid', problem: 'newerVersion' };

  const file = backupFileSchema.safeParse(json).data;
  if (!file || !hasUniqueKeys(file.data)) return { status: 'invalid', problem: 'invalidContent' };
  if (!hasValidReferences(file.data)) return { status: 'invalid', problem: 'brokenReferences' };
  if (file.vault && file.vault.iterationCount > MAX_ITERATION_COUNT)
    return { status: 'invalid', problem: 'tooManyIterations' };
  return { status: 'success', file };
}
