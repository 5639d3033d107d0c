import type { z } from 'zod';

import { normalizeCardExpiry, parseCardExpiry } from '@/utils/vault/cardExpiry';
import { parseOtpSecret } from '@/utils/vault/parseOtpSecret';

import { type VaultEntryInput, vaultEntryInputSchema } from './vault';

const OTP_SECRET_MESSAGES = {
  invalid: 'Paste the whole setup key (letters and the digits 2 to 7) or its otpauth:// link',
  unsupported: 'Only time-based codes work here. Paste the site’s setup key instead',
};

interface FormatError {
  name: 'expiry' | 'otpSecret';
  text: string;
  message: string;
}

function findFormatError(values: VaultEntryInput): FormatError | null {
  if (values.type === 'bank' && values.expiry.trim() && !parseCardExpiry(values.expiry)) {
    return { name: 'expiry', text: values.expiry, message: 'Use month and year, like 08/29' };
  }
  if (values.type === 'login' && values.otpSecret.trim()) {
    const { status } = parseOtpSecret(values.otpSecret);
    if (status === 'success') return null;
    return { name: 'otpSecret', text: values.otpSecret, message: OTP_SECRET_MESSAGES[status] };
  }
  return null;
}

/** Leaves passwords, PINs and notes exactly as typed. */
function normalizeValues(values: VaultEntryInput): VaultEntryInput {
  switch (values.type) {
    case 'bank':
      return {
        ...values,
        bankName: values.bankName.trim(),
        holder: values.holder.trim(),
        cardNumber: values.cardNumber.trim(),
        expiry: normalizeCardExpiry(values.expiry.trim()),
        accountNumber: values.accountNumber.trim(),
        sortOrRouting: values.sortOrRouting.trim(),
        iban: values.iban.trim(),
      };
    case 'login':
      return {
        ...values,
        website: values.website.trim(),
        username: values.username.trim(),
        otpSecret: values.otpSecret.trim(),
      };
    case 'note':
      return values;
  }
}

/**
 * An imported entry can hold any text, so a malformed field that still has its text from
 * `savedValues` does not block saving the other fields.
 */
export function createVaultEntryFormSchema(
  savedValues: VaultEntryInput,
): z.ZodType<VaultEntryInput, VaultEntryInput> {
  return vaultEntryInputSchema
    .superRefine((values, context) => {
      const error = findFormatError(values);
      if (error && error.text !== findFormatError(savedValues)?.text) {
        context.addIssue({ code: 'custom', path: [error.name], message: error.message });
      }
    })
    .transform(normalizeValues);
}
