import { MAX_BACKUP_BYTE_COUNT } from '@/constants/backup';

import { type ParseBackupResult, parseBackupText } from './parseBackupText';

function decodeBackupText(bytes: Uint8Array): string | null {
  try {
    // `stream` omits an incomplete last character, so a file cut there is reported as truncated.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch {
    return null;
  }
}

export function parseBackupBytes(bytes: Uint8Array): ParseBackupResult {
  if (bytes.length > MAX_BACKUP_BYTE_COUNT) return { status: 'invalid', problem: 'tooLarge' };
  const text = decodeBackupText(bytes);
  return text === null ? { status: 'invalid', problem: 'notUtf8' } : parseBackupText(text);
}
