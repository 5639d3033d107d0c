import Constants from 'expo-constants';
import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

export const SHARED_FILE_DIRECTORY_NAME = 'SharedFiles';

// The cache subdirectories of expo-camera, expo-image-picker and fileSharing.
const DIRECTORY_NAMES = ['Camera', 'ImagePicker', SHARED_FILE_DIRECTORY_NAME];

function deleteDirectory(parentDirectory: Directory, relativePath: string): void {
  const directory = new Directory(parentDirectory, relativePath);
  if (directory.exists) directory.delete();
}

/** Deletes expo-document-picker's copies, and the ones that iOS makes before it. */
export function deletePickedFileCopies(): void {
  deleteDirectory(Paths.cache, 'DocumentPicker');
  if (Platform.OS !== 'ios') return;
  const bundleIdentifier = Constants.expoConfig?.ios?.bundleIdentifier;
  deleteDirectory(Paths.document.parentDirectory, `tmp/${bundleIdentifier}-Inbox`);
}

export async function deleteTemporaryFiles(): Promise<void> {
  deletePickedFileCopies();
  for (const name of DIRECTORY_NAMES) deleteDirectory(Paths.cache, name);
}
