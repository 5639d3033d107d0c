import { EMPTY_VAULT_ENTRIES } from '@/constants/emptyVaultEntries';
import type { VaultEntryInput } from '@/schemas/vault';
import { normalizeCardExpiry } from '@/utils/vault/cardExpiry';

const BANK_NOTE_PATTERN = /^NoteType:(Bank Account|Credit Card)\n/;
const NOTES_LABEL = '\nNotes:';

const BANK_FIELDS_BY_LABEL = new Map(
  Object.entries({
    'Bank Name': 'bankName',
    'Name on Card': 'holder',
    'Account Number': 'accountNumber',
    'Routing Number': 'sortOrRouting',
    'IBAN Number': 'iban',
    Number: 'cardNumber',
    'Expiration Date': 'expiry',
    Pin: 'pin',
  } as const),
);

/** LastPass stores bank accounts and cards as notes with one "Label:value" line for each field. */
export function convertLastPassNote(noteText: string): VaultEntryInput | null {
  if (!BANK_NOTE_PATTERN.test(noteText)) return null;
  const [fieldText = '', ...freeTextParts] = noteText.split(NOTES_LABEL);
  const entry = { ...EMPTY_VAULT_ENTRIES.bank };
  const otherLines: string[] = [];
  for (const line of fieldText.split('\n')) {
    const [label = '', ...valueParts] = line.split(':');
    const value = valueParts.join(':');
    // An empty date is exported as a lone comma.
    const isEmptyField = valueParts.length > 0 && (value === '' || value === ',');
    if (label === 'NoteType' || label === 'Language' || isEmptyField) continue;
    const fieldName = BANK_FIELDS_BY_LABEL.get(label);
    if (fieldName && !entry[fieldName]) entry[fieldName] = value;
    else otherLines.push(line.replace(':', ': '));
  }
  const notes = [freeTextParts.join(NOTES_LABEL), ...otherLines].filter(Boolean).join('\n');
  return { ...entry, expiry: normalizeCardExpiry(entry.expiry), notes };
}
