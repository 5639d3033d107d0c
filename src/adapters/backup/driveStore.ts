import { Directory, File } from 'expo-file-system';

import { BACKUP_MIME_TYPE } from '@/constants/backup';
import { DriveError } from '@/interfaces/DriveError';
import type { DriveStore } from '@/interfaces/DriveStore';
import { rejectAfterTimeout } from '@/utils/rejectAfterTimeout';
import { waitForRender } from '@/utils/waitForRender';

import { openBackupDirectory } from './openBackupDirectory';

const READ_TIMEOUT_MS = 120_000;

// Android's code, then iOS's.
const CANCELLATION_CODES: unknown[] = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

// Android's storage and Downloads providers, and the app containers behind "On My iPhone".
const ON_DEVICE_URI_PATTERN =
  /^content:\/\/com\.android\.(externalstorage|providers\.downloads)\.|^file:\/\/(\/private)?\/var\/mobile\/Containers\//;

// expo-file-system passes system errors on without a code, so only the message gives the cause.
const FULL_MESSAGE_PATTERN = /ENOSPC|no space|enough space|out of space|quota/i;
const ACCESS_MESSAGE_PATTERN = /SecurityException|permission/i;

function convertToDriveError(error: unknown): DriveError {
  if (error instanceof DriveError) return error;
  if (FULL_MESSAGE_PATTERN.test(String(error))) return new DriveError('full', error);
  if (ACCESS_MESSAGE_PATTERN.test(String(error))) return new DriveError('accessLost', error);
  return new DriveError('unreachable', error);
}

async function runDriveCall<Result>(call: () => Result | Promise<Result>): Promise<Result> {
  // Most of the library's calls are synchronous.
  await waitForRender();
  try {
    return await call();
  } catch (error) {
    throw convertToDriveError(error);
  }
}

async function pickDirectory(initialUri?: string): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync(initialUri);
  } catch (error) {
    if (error instanceof Error && 'code' in error && CANCELLATION_CODES.includes(error.code))
      return null;
    throw error;
  }
}

// Android lists a deleted or inaccessible directory as empty, without an error.
function getAccessibleDirectory(directoryUri: string): Directory {
  const directory = new Directory(directoryUri);
  if (!directory.exists) throw new DriveError('accessLost');
  return directory;
}

function writeNewFile(directory: Directory, name: string, bytes: Uint8Array): File {
  const file = directory.createFile(name, BACKUP_MIME_TYPE);
  try {
    file.write(bytes);
    return file;
  } catch (error) {
    if (file.exists) file.delete();
    throw error;
  }
}

/** Works with any drive that appears in the system's directory picker. File ids are URIs. */
export const driveStore: DriveStore = {
  signIn: (previousDirectoryUri) =>
    runDriveCall(async () => {
      const pickedDirectory = await pickDirectory(previousDirectoryUri);
      if (!pickedDirectory) return { status: 'cancelled' };
      const { uri } = await openBackupDirectory(pickedDirectory);
      return { status: 'success', directory: { uri, isOnDevice: ON_DEVICE_URI_PATTERN.test(uri) } };
    }),
  put: (directoryUri, name, bytes) =>
    runDriveCall(() => writeNewFile(getAccessibleDirectory(directoryUri), name, bytes).uri),
  list: (directoryUri) =>
    runDriveCall(() =>
      getAccessibleDirectory(directoryUri)
        .list()
        .filter((entry) => entry instanceof File)
        // `size` is null when the native call fails, although its declared type is number.
        .map((file) => ({ fileId: file.uri, byteCount: file.size ?? 0 })),
    ),
  get: (fileId) =>
    runDriveCall(() => rejectAfterTimeout(new File(fileId).bytes(), READ_TIMEOUT_MS)),
  delete: (fileId) => runDriveCall(() => new File(fileId).delete()),
};
