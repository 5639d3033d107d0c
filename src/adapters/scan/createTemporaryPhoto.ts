import { File } from 'expo-file-system';

import type { TemporaryPhoto } from '@/interfaces/TemporaryPhoto';

export function createTemporaryPhoto(uri: string): TemporaryPhoto {
  return {
    uri,
    deleteFile() {
      // The system may have purged the cache, and `delete` throws for a missing file.
      const file = new File(uri);
      if (file.exists) file.delete();
    },
  };
}
