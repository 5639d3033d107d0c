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

/** Stops at the first invalid row. `z.array` collects the issues of every row in a large file. */
function createTableSchema<Row>(rowSchema: z.ZodType<Row>): z.ZodType<Row[]> {
  return z.custom<unknown[]>(Array.isArray).transform((values, context) => {
    const rows: Row[] = [];
    for (const value of values) {
      const result = rowSchema.safeParse(value);
      if (!result.success) {
        context.addIssue(`The row at index ${rows.length} is invalid`);
        return z.NEVER;
      }
      rows.push(result.data);
    }
    return rows;
  });
}

export const backupDataSchema = z.object({
  lists: createTableSchema(listSchema),
  items: createTableSchema(listItemSchema),
  itemHistory: createTableSchema(itemHistorySchema),
  persons: createTableSchema(personSchema),
  gifts: createTableSchema(giftIdeaSchema),
  memos: createTableSchema(memoSchema),
  quotes: createTableSchema(quoteSchema),
  preferences: preferencesSchema,
});

/** The fields that identify a backup of any version. */
export const backupHeaderSchema = z.object({
  version: z.int().positive(),
  createdAt: z.string(),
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
  .refine(({ vaultId, vault }) => (vaultId === undefined) === (vault === undefined));

export const restoreFormSchema = z.object({
  passphrase: z.string().min(1, 'Enter the passphrase that this backup was made with'),
});

export type BackupData = z.infer<typeof backupDataSchema>;
export type BackupFile = z.infer<typeof backupFileSchema>;
