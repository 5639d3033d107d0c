import { z } from 'zod';

/** Ids appear unescaped in deep links and notification identifiers. */
export const idSchema = z.string().regex(/^[\w-]+$/);

/** An instant in UTC, as `Date.prototype.toISOString` writes it. */
export const timestampSchema = z.iso.datetime();

/** A wall-clock time, `HH:mm`. */
export const clockTimeSchema = z.iso.time({ precision: -1 });

/** A wall-clock date and time without a zone, `YYYY-MM-DDTHH:mm`. */
export const localDateTimeSchema = z.iso.datetime({ local: true, precision: -1 }).length(16);

// With the u flag, the surrogate range matches only a surrogate that is not part of a pair.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/gu;

/**
 * Text that SQLite returns unchanged. On iOS expo-sqlite truncates text at U+0000, and UTF-8 cannot
 * encode an unpaired surrogate, so both are removed.
 */
export const storedTextSchema = z
  .string()
  .overwrite((text) => text.replace(UNSTORABLE_CHARACTER_PATTERN, ''));

export function createRequiredTextSchema(emptyMessage: string, maxLength: number): z.ZodString {
  return storedTextSchema
    .trim()
    .min(1, emptyMessage)
    .max(maxLength, `Use ${maxLength} characters or fewer`);
}
