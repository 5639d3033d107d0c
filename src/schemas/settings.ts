import { z } from 'zod';

import { APPEARANCES, MAX_CURRENCY_SYMBOL_LENGTH } from '@/constants/settings';

import { clockTimeSchema, createRequiredTextSchema } from './common';

// The item parser removes the symbol from a price, so "-" would turn "-2.00" into 2.00.
const AMOUNT_SIGN_PATTERN = /^[-−–.,'’x×]$/i;

const currencySymbolSchema = createRequiredTextSchema('Enter a symbol', MAX_CURRENCY_SYMBOL_LENGTH)
  .regex(/^\P{N}*$/u, 'Enter the symbol without numbers')
  .refine(
    (symbol) => !AMOUNT_SIGN_PATTERN.test(symbol),
    'That sign is used in amounts. Try another.',
  );

export const currencyFormSchema = z.object({ currencySymbol: currencySymbolSchema });

export const preferencesSchema = z.object({
  /** Null selects the symbol of the phone's locale. */
  currencySymbol: currencySymbolSchema.nullable(),
  defaultReminderTime: clockTimeSchema,
  appearance: z.enum(APPEARANCES),
  backupEnabled: z.boolean(),
});

export type Preferences = z.infer<typeof preferencesSchema>;
