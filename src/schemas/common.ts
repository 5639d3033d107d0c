import { z } from 'zod';

/** Ids appear unescaped in deep links and notification identifiers. */
export const idSchema = z.string().regex(/^[\w-]+$/);

/** An instant in UTC, as `Date.prototype.toISOString` writes it. */
export const timestampSchema = z.iso.datetime();

/** A wall-clock time, `HH:mm`. */
export const clockTimeSchema = z.iso.time({ precision: -1 });

/** A wall-clock date and time without a zone, `YYYY-MM-DDTHH:mm`. */
export const localDateTimeSchema = z.iso.datetime({ local: true, precision: -1 }).length(16);

export function createRequiredTextSchema(emptyMessage: string, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, emptyMessage)
    .max(maxLength, `Use ${maxLength} characters or fewer`);
}
