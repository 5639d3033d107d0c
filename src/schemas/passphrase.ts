import { z } from 'zod';

import { MIN_PASSPHRASE_LENGTH } from '@/constants/crypto';
import { normalizePassphrase } from '@/utils/vault/normalizePassphrase';

export const passphraseSchema = z
  .string()
  .refine(
    (text) => [...normalizePassphrase(text)].length >= MIN_PASSPHRASE_LENGTH,
    `Use at least ${MIN_PASSPHRASE_LENGTH} characters`,
  );

export const passphraseFormSchema = z
  .object({ passphrase: passphraseSchema, confirmation: z.string() })
  .refine(
    (values) => normalizePassphrase(values.passphrase) === normalizePassphrase(values.confirmation),
    {
      path: ['confirmation'],
      message: 'The two passphrases don’t match',
    },
  );

export type PassphraseFormValues = z.infer<typeof passphraseFormSchema>;
