/**
 * Gives a passphrase the same bytes on every keyboard. This is part of the backup format: a
 * change makes existing backups undecryptable.
 */
export function normalizePassphrase(passphrase: string): string {
  return passphrase
    .normalize('NFKC')
    .replace(/[\u2018-\u201B]/g, "'")
    .replace(/[\u201C-\u201F]/g, '"');
}
