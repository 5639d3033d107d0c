import type { BackupFailure, BackupSummary } from '@/schemas/backupState';
import type { BackupProblem, InvalidBackup } from '@/utils/backup/parseBackupText';

export const PRIVACY_NOTICE =
  'Lists, birthdays and notes are not encrypted in a backup. Only the vault is, with your passphrase.';

export const FAILURE_MESSAGES: Record<BackupFailure, { title: string; advice: string }> = {
  unreachable: {
    title: 'Backup needs a connection',
    advice: 'Your drive didn’t answer. Check that you’re online and signed in to it.',
  },
  accessLost: {
    title: 'Reconnect your drive',
    advice: 'Tuckbox lost access to its folder. Choose it again to carry on.',
  },
  full: {
    title: 'Your drive is full',
    advice: 'Free up some space in it, or choose another folder.',
  },
  mismatch: {
    title: 'The backup didn’t save properly',
    advice: 'Your earlier backups are safe. Try again, or choose another folder.',
  },
  invalidData: {
    title: 'Can’t back up this phone',
    advice: 'Something saved on this phone is damaged. Your earlier backups are safe.',
  },
  tooLarge: {
    title: 'Too much to back up',
    advice: 'A backup holds up to 100 MB. Delete some long notes, then try again.',
  },
  local: {
    title: 'Backup didn’t finish',
    advice: 'Check that this phone has free storage, then try again.',
  },
};

export const PROBLEM_MESSAGES: Record<BackupProblem, string> = {
  tooLarge: 'It’s over 100 MB, which is more than a backup can be.',
  notBackup: 'It isn’t a Tuckbox backup. Look for a .json file whose name starts with “tuckbox”.',
  notUtf8: 'It isn’t a Tuckbox backup, or it was saved again in an encoding other than UTF-8.',
  truncated: 'It’s incomplete or damaged. Download it again, or choose another backup.',
  newerVersion: 'It was made by a newer version of Tuckbox. Update the app to restore it.',
  invalidContent: 'It’s damaged: some of its data is missing or invalid.',
  brokenReferences: 'It’s damaged: it has items or gift ideas whose list or person is missing.',
  tooManyIterations: 'Its vault asks for over 10 million encryption rounds, which is too many.',
};

export function describeFailure(failure: BackupFailure): string {
  const { title, advice } = FAILURE_MESSAGES[failure];
  return `${title}. ${advice}`;
}

export function describeRefusal({ problem, fieldPath }: InvalidBackup): string {
  const message = `Can’t restore that file. ${PROBLEM_MESSAGES[problem]}`;
  return fieldPath
    ? `${message} The first fault is in “${fieldPath}”. Choose another backup.`
    : message;
}

export function describeVault({ vaultId }: BackupSummary): string {
  return vaultId ? 'vault included' : 'no vault';
}
