import { z } from 'zod';

import { APPEARANCES, MAX_CURRENCY_SYMBOL_LENGTH } from '@/constants/settings';

import { clockTimeSchema, createRequiredTextSchema } from './common';

// A digit in the symbol would read as part of each amount.
const currencySymbolSchema = createRequiredTextSchema(
  'Enter a symbol',
  MAX_CURRENCY_SYMBOL_LENGTH,
).regex(/^\D*$/, 'Enter the symbol without numbers');

export const currencyFormSchema = z.object({ currencySymbol: currencySymbolSchema });

export const preferencesSchema = z.object({
  /** Null selects the symbol of the phone's locale. */
  currencySymbol: currencySymbolSchema.nullable(),
  defaultReminderTime: clockTimeSchema,
  appearance: z.enum(APPEARANCES),
  backupEnabled: z.boolean(),
});

export type Preferences = z.infer<typeof preferencesSchema>;
