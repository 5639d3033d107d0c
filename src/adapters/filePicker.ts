import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FilePicker } from '@/interfaces/FilePicker';

import { deletePickedFileCopies } from './deleteTemporaryFiles';

export const filePicker: FilePicker = {
  async pickFile(maxByteCount) {
    try {
      // Drives report CSV and JSON files under many MIME types, so there is no type filter.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
      const asset = assets?.[0];
      if (!asset) return { status: 'cancelled' };
      const cachedCopy = new File(asset.uri);
      if (cachedCopy.size > maxByteCount) return { status: 'tooLarge' };
      return { status: 'success', name: asset.name, bytes: await cachedCopy.bytes() };
    } finally {
      deletePickedFileCopies();
    }
  },
};
