import { Directory, File } from 'expo-file-system';

const DIRECTORY_NAME = 'Tuckbox';
const MARKER_FILE_NAME = 'About this folder.txt';
// Existing directories are identified by this exact text. It is ASCII, so its length is its size.
const MARKER_TEXT =
  'Tuckbox keeps its backups here. To restore one, open Settings in Tuckbox and connect this folder.\n';

async function hasMarkerFile(directory: Directory): Promise<boolean> {
  for (const entry of directory.list()) {
    const hasMarkerSize = entry instanceof File && entry.size === MARKER_TEXT.length;
    if (hasMarkerSize && (await entry.text()) === MARKER_TEXT) return true;
  }
  return false;
}

async function findBackupDirectory(pickedDirectory: Directory): Promise<Directory | undefined> {
  const subdirectories = pickedDirectory.list().filter((entry) => entry instanceof Directory);
  const candidates = [pickedDirectory, ...subdirectories];
  const namedDirectory = candidates.find(({ name }) => name === DIRECTORY_NAME);
  if (namedDirectory || !pickedDirectory.uri.startsWith('content://')) return namedDirectory;

  // `name` is the URI's last segment, which is an opaque id with some Android providers. info() has
  // display names, but it also walks the whole tree synchronously to calculate its size.
  for (const candidate of candidates) {
    if (await hasMarkerFile(candidate)) return candidate;
  }
  return undefined;
}

/** Finds or creates the app's subdirectory. `pickedDirectory` can be that subdirectory itself. */
export async function openBackupDirectory(pickedDirectory: Directory): Promise<Directory> {
  const existingDirectory = await findBackupDirectory(pickedDirectory);
  if (existingDirectory) return existingDirectory;
  const directory = pickedDirectory.createDirectory(DIRECTORY_NAME);
  directory.createFile(MARKER_FILE_NAME, 'text/plain').write(MARKER_TEXT);
  return directory;
}
