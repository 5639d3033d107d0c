import { z } from 'zod';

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
  | 'notUtf8'
  | 'truncated'
  | 'newerVersion'
  | 'invalidContent'
  | 'brokenReferences'
  | 'tooManyIterations';

export interface InvalidBackup {
  status: 'invalid';
  problem: BackupProblem;
  /** The first invalid field, such as `data.lists[0].title`. Set for `invalidContent`. */
  fieldPath?: string;
}

export type ParseBackupResult = { status: 'success'; file: BackupFile } | InvalidBackup;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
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
  if (typeof header.version === 'number' && header.version > BACKUP_VERSION)
    return { status: 'invalid', problem: 'newerVersion' };

  const { data: file, error } = backupFileSchema.safeParse(json);
  if (error) {
    const fieldPath = z.core.toDotPath(error.issues[0]?.path ?? []);
    return { status: 'invalid', problem: 'invalidContent', fieldPath };
  }
  if (!hasValidReferences(file.data)) return { status: 'invalid', problem: 'brokenReferences' };
  if (file.vault && file.vault.iterationCount > MAX_ITERATION_COUNT)
    return { status: 'invalid', problem: 'tooManyIterations' };
  return { status: 'success', file };
}
