import { VAULT_FIELD_LABELS, type VaultFieldName } from '@/constants/vaultFieldLabels';
import type { VaultEntryInput } from '@/schemas/vault';

import {
  formatCardNumber,
  formatIban,
  maskCardNumber,
  maskIban,
  maskNumber,
  maskSortCode,
} from './bankNumberFormats';
import { removeSeparators } from './removeSeparators';

/** Has a fixed length, so it does not disclose the length of the secret. */
const SECRET_MASK = '••••••••••••';
const PIN_MASK = '••••';

export interface EntryField {
  name: VaultFieldName;
  label: string;
  displayText: string;
  clipboardText: string;
  /** Present for a secret, which starts masked. */
  maskedText?: string;
}

/** Payment forms limit the length of a pasted number, so its separators would cut off digits. */
export function getClipboardText(name: VaultFieldName, text: string): string {
  return name === 'cardNumber' || name === 'iban' ? removeSeparators(text).toUpperCase() : text;
}

export function createField(name: VaultFieldName, text: string, maskedText?: string): EntryField {
  const label = VAULT_FIELD_LABELS[name];
  return {
    name,
    label,
    displayText: text,
    clipboardText: getClipboardText(name, text),
    maskedText,
  };
}

export function createSecretField(name: VaultFieldName, text: string): EntryField {
  return createField(name, text, SECRET_MASK);
}

function createFields(entry: VaultEntryInput): EntryField[] {
  switch (entry.type) {
    case 'bank':
      return [
        createField(
          'cardNumber',
          formatCardNumber(entry.cardNumber),
          maskCardNumber(entry.cardNumber),
        ),
        createField('expiry', entry.expiry),
        createField('pin', entry.pin, PIN_MASK),
        createField('accountNumber', entry.accountNumber, maskNumber(entry.accountNumber)),
        createField('sortOrRouting', entry.sortOrRouting, maskSortCode(entry.sortOrRouting)),
        createField('iban', formatIban(entry.iban), maskIban(entry.iban)),
        createField('holder', entry.holder),
      ];
    case 'login':
      return [
        createField('website', entry.website),
        createField('username', entry.username),
        createSecretField('password', entry.password),
      ];
    case 'note':
      return [{ ...createSecretField('notes', entry.notes), label: 'Note' }];
  }
}

/** Returns the non-empty main fields of `entry`, in display order. */
export function getEntryFields(entry: VaultEntryInput): EntryField[] {
  return createFields(entry).filter(({ displayText }) => displayText !== '');
}
