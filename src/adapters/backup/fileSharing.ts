import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { SHARED_FILE_DIRECTORY_NAME } from '@/adapters/deleteTemporaryFiles';
import type { FileSharing } from '@/interfaces/FileSharing';

export const fileSharing: FileSharing = {
  async shareFile({ name, mimeType, bytes }) {
    // An Android app can read the file after the sheet has closed, so it stays until the next start.
    const file = new File(Paths.cache, SHARED_FILE_DIRECTORY_NAME, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
};
