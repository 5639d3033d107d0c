import { EMPTY_VAULT_ENTRIES } from '@/constants/emptyVaultEntries';
import type { VaultEntryInput } from '@/schemas/vault';

import { convertLastPassNote } from './convertLastPassNote';
import type { CsvRecord } from './csvColumns';

const LASTPASS_NOTE_URL = 'http://sn';
const KEEPASS_ROOT_GROUP_PATTERN = /^Root(\/|$)/;
// Bitwarden joins the addresses of one login with commas.
const URL_SEPARATOR_PATTERN = /,(?=(?:https?|androidapp|iosapp):\/\/)/;

function getUrls({ getValue }: CsvRecord): string[] {
  return getValue('website').trim().split(URL_SEPARATOR_PATTERN);
}

// URL rejects or empties the broken and app-specific addresses that exports contain.
function getHost(website: string): string {
  const [authority = ''] = website.replace(/^[a-z][\w+.-]*:\/+/i, '').split(/[/?#]/, 1);
  return authority.slice(authority.lastIndexOf('@') + 1);
}

function normalizeLineEndings(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}

function createUntitledEntry(record: CsvRecord): VaultEntryInput {
  const { getValue } = record;
  const [url = ''] = getUrls(record);
  const notes = normalizeLineEndings(getValue('notes'));
  const loginFields = {
    website: url === LASTPASS_NOTE_URL ? '' : url,
    username: getValue('username'),
    password: getValue('password'),
    otpSecret: getValue('otpSecret').trim(),
  };
  const isNote =
    url === LASTPASS_NOTE_URL || getValue('type').trim().toLowerCase() === 'note' || notes !== '';
  if (isNote && !Object.values(loginFields).some(Boolean))
    return convertLastPassNote(notes) ?? { ...EMPTY_VAULT_ENTRIES.note, notes };
  return { ...EMPTY_VAULT_ENTRIES.login, ...loginFields, notes };
}

export function getRecordTitle(record: CsvRecord): string {
  const { getValue } = record;
  const [url = ''] = getUrls(record);
  const host = url === LASTPASS_NOTE_URL ? '' : getHost(url).trim();
  return getValue('title').trim() || host || getValue('username').trim() || 'Untitled';
}

/** Content without a field of its own is appended to the notes. */
export function convertCsvRecord(record: CsvRecord): VaultEntryInput {
  const entry = createUntitledEntry(record);
  const group = record.getValue('group').trim().replace(KEEPASS_ROOT_GROUP_PATTERN, '');
  const otherUrls = getUrls(record).slice(1);
  const noteLines = [
    entry.notes,
    ...otherUrls.map((url) => `Website: ${url}`),
    record.getValue('customFields'),
    ...record.extraLines,
    group && `Folder: ${group}`,
  ];
  return {
    ...entry,
    title: getRecordTitle(record),
    notes: normalizeLineEndings(noteLines.filter(Boolean).join('\n')),
  };
}
