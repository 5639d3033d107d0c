import { z } from 'zod';

import { idSchema, timestampSchema } from './common';

const commonFields = {
  title: z.string().trim().min(1, 'Give this entry a title'),
  notes: z.string(),
};

const metadataFields = { id: idSchema, createdAt: timestampSchema, updatedAt: timestampSchema };

const bankInputSchema = z.object({
  ...commonFields,
  type: z.literal('bank'),
  bankName: z.string(),
  holder: z.string(),
  accountNumber: z.string(),
  sortOrRouting: z.string(),
  iban: z.string(),
  cardNumber: z.string(),
  expiry: z.string(),
  pin: z.string(),
});

const loginInputSchema = z.object({
  ...commonFields,
  type: z.literal('login'),
  website: z.string(),
  username: z.string(),
  password: z.string(),
  /** A Base32 setup key, an otpauth:// URI, or empty. */
  otpSecret: z.string(),
  /** Earlier passwords, newest first. */
  passwordHistory: z.array(z.object({ password: z.string(), replacedAt: timestampSchema })),
});

const noteInputSchema = z.object({ ...commonFields, type: z.literal('note') });

export const vaultEntryInputSchema = z.discriminatedUnion('type', [
  bankInputSchema,
  loginInputSchema,
  noteInputSchema,
]);

export const vaultEntrySchema = z.discriminatedUnion('type', [
  bankInputSchema.extend(metadataFields),
  loginInputSchema.extend(metadataFields),
  noteInputSchema.extend(metadataFields),
]);

export type VaultEntryInput = z.infer<typeof vaultEntryInputSchema>;
export type VaultEntry = z.infer<typeof vaultEntrySchema>;
export type VaultEntryType = VaultEntry['type'];

/** The unsaved, unvalidated content of the entry form. `entryId` is null for a new entry. */
export interface VaultDraft {
  entryId: string | null;
  values: VaultEntryInput;
}
