import { Directory, Paths } from 'expo-file-system';

// The cache subdirectories of expo-camera, expo-image-picker and expo-document-picker.
const DIRECTORY_NAMES = ['Camera', 'ImagePicker', 'DocumentPicker'];

export async function deleteTemporaryFiles(): Promise<void> {
  for (const name of DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
