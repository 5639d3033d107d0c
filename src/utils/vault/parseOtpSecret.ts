import { TOTP } from 'otpauth';
import { z } from 'zod';

import { removeSeparators } from './removeSeparators';

const MAX_TEXT_LENGTH = 2048;
// 80 bits, the shortest key in common use. This also rejects a six-digit code typed as the key.
const MIN_SETUP_KEY_LENGTH = 16;
const UNSUPPORTED_URI_PATTERN =
  /^(otpauth:\/\/(hotp|steam)|otpauth-migration:|steam:)|[?&]encoder=steam/;

const parametersSchema = z.object({
  secret: z
    .string()
    .overwrite(removeSeparators)
    .regex(/^[a-z2-7]{2,}=*$/),
  algorithm: z
    .string()
    .regex(/^sha-?(1|256|512)$/)
    .optional(),
  digits: z.coerce.number().int().min(6).max(10).optional(),
  period: z.coerce.number().int().min(1).max(999).optional(),
});

/** `unsupported` is a link for codes that are not TOTP, or another app's export link. */
type OtpSecretResult = { status: 'success'; totp: TOTP } | { status: 'invalid' | 'unsupported' };

// otpauth's URI.parse rejects a link for an empty or badly escaped label, which codes do not use.
function readParameters(text: string): Record<string, string> {
  if (text.startsWith('otpauth://totp')) {
    return Object.fromEntries(new URLSearchParams(text.slice(text.indexOf('?') + 1)));
  }
  return removeSeparators(text).length >= MIN_SETUP_KEY_LENGTH ? { secret: text } : {};
}

/** Parses a Base32 setup key or an otpauth://totp link, in any letter case. */
export function parseOtpSecret(otpSecret: string): OtpSecretResult {
  const text = otpSecret.trim().toLowerCase();
  if (UNSUPPORTED_URI_PATTERN.test(text)) return { status: 'unsupported' };
  if (text.length > MAX_TEXT_LENGTH) return { status: 'invalid' };
  const { data: parameters } = parametersSchema.safeParse(readParameters(text));
  return parameters ? { status: 'success', totp: new TOTP(parameters) } : { status: 'invalid' };
}
