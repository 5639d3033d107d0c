import { Directory, Paths } from 'expo-file-system';

export const SHARED_FILE_DIRECTORY_NAME = 'SharedFiles';

// The cache subdirectories of expo-camera, expo-image-picker, expo-document-picker and fileSharing.
const DIRECTORY_NAMES = ['Camera', 'ImagePicker', 'DocumentPicker', SHARED_FILE_DIRECTORY_NAME];

export async function deleteTemporaryFiles(): Promise<void> {
  for (const name of DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
