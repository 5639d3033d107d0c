import { z } from 'zod';

import { APPEARANCES, MAX_CURRENCY_SYMBOL_LENGTH } from '@/constants/settings';

import { clockTimeSchema, createRequiredTextSchema } from './common';

export const preferencesSchema = z.object({
  /** Null selects the symbol of the phone's locale. */
  currencySymbol: createRequiredTextSchema('Enter a symbol', MAX_CURRENCY_SYMBOL_LENGTH).nullable(),
  defaultReminderTime: clockTimeSchema,
  appearance: z.enum(APPEARANCES),
  backupEnabled: z.boolean(),
});

export type Preferences = z.infer<typeof preferencesSchema>;
