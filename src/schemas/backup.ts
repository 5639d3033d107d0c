import { z } from 'zod';

import { BACKUP_VERSION } from '@/constants/backup';
import { IV_BYTE_COUNT, SALT_BYTE_COUNT, TAG_BYTE_COUNT } from '@/constants/crypto';

import { giftIdeaSchema, personSchema } from './birthdays';
import { idSchema, timestampSchema } from './common';
import { itemHistorySchema, listItemSchema, listSchema } from './lists';
import { memoSchema, quoteSchema } from './notes';
import { preferencesSchema } from './settings';

function getBase64Length(byteCount: number): number {
  return Math.ceil(byteCount / 3) * 4;
}

/**
 * An array of rows with a unique `keyName`. It stops at the first invalid row, whereas `z.array`
 * would collect the issues of every row in a large file.
 */
function createTableSchema<Row>(rowSchema: z.ZodType<Row>, keyName: keyof Row): z.ZodType<Row[]> {
  return z.custom<unknown[]>(Array.isArray).transform((values, context) => {
    const rowsByKey = new Map<unknown, Row>();
    for (const [index, value] of values.entries()) {
      const result = rowSchema.safeParse(value);
      if (!result.success || rowsByKey.has(result.data[keyName])) {
        const fieldPath = result.error?.issues[0]?.path ?? [keyName];
        context.addIssue({ code: 'custom', path: [index, ...fieldPath] });
        return z.NEVER;
      }
      rowsByKey.set(result.data[keyName], result.data);
    }
    return [...rowsByKey.values()];
  });
}

export const backupDataSchema = z.object({
  lists: createTableSchema(listSchema, 'id'),
  items: createTableSchema(listItemSchema, 'id'),
  itemHistory: createTableSchema(itemHistorySchema, 'normalizedName'),
  persons: createTableSchema(personSchema, 'id'),
  gifts: createTableSchema(giftIdeaSchema, 'id'),
  memos: createTableSchema(memoSchema, 'id'),
  quotes: createTableSchema(quoteSchema, 'id'),
  preferences: preferencesSchema,
});

/** The fields that identify a backup of any version. */
export const backupHeaderSchema = z.object({
  version: z.unknown(),
  installationId: z.string(),
});

export const backupFileSchema = z
  .object({
    version: z.literal(BACKUP_VERSION),
    createdAt: timestampSchema,
    installationId: idSchema,
    data: backupDataSchema,
    vaultId: idSchema.optional(),
    vault: z
      .object({
        salt: z.base64().length(getBase64Length(SALT_BYTE_COUNT)),
        iv: z.base64().length(getBase64Length(IV_BYTE_COUNT)),
        cipher: z.base64().min(getBase64Length(TAG_BYTE_COUNT)),
        iterationCount: z.int().positive(),
      })
      .optional(),
  })
  .refine(({ vaultId, vault }) => (vaultId === undefined) === (vault === undefined), {
    path: ['vaultId'],
  });

export const restoreFormSchema = z.object({
  passphrase: z.string().min(1, 'Enter the passphrase that this backup was made with'),
});

export type BackupData = z.infer<typeof backupDataSchema>;
export type BackupFile = z.infer<typeof backupFileSchema>;
