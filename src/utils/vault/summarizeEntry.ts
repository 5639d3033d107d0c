import type { VaultFieldName } from '@/constants/vaultFieldLabels';
import type { VaultEntryInput } from '@/schemas/vault';
import { joinDetails } from '@/utils/joinDetails';

import { maskNumber } from './bankNumberFormats';
import { type EntryField, getEntryFields } from './getEntryFields';

/** In order of preference. */
const PRIMARY_FIELD_NAMES: VaultFieldName[] = [
  'password',
  'username',
  'cardNumber',
  'accountNumber',
  'iban',
];

interface EntrySummary {
  subtitle: string;
  /** The field that the list row's copy button copies. */
  primaryField: EntryField | undefined;
}

function getSubtitle(entry: VaultEntryInput, primaryField: EntryField | undefined): string {
  switch (entry.type) {
    case 'bank':
      return joinDetails([
        entry.bankName,
        primaryField ? maskNumber(primaryField.clipboardText) : '',
      ]);
    case 'login':
      return entry.username || entry.website;
    case 'note':
      return '';
  }
}

export function summarizeEntry(entry: VaultEntryInput): EntrySummary {
  const fields = getEntryFields(entry);
  const [primaryField] = PRIMARY_FIELD_NAMES.flatMap((name) =>
    fields.filter((field) => field.name === name),
  );
  return { subtitle: getSubtitle(entry, primaryField), primaryField };
}
