import { launchImageLibraryAsync } from 'expo-image-picker';

import type { PhotoPicker } from '@/interfaces/PhotoPicker';

import { createTemporaryPhoto } from './createTemporaryPhoto';

export const photoPicker: PhotoPicker = {
  async pickPhoto() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
    const asset = assets?.[0];
    if (!asset) return null;
    // For an unknown type, Android returns the user's original file, which must not be deleted.
    if (asset.type !== 'image')
      throw new TypeError(`asset.type must be image, received ${asset.type}`);
    return createTemporaryPhoto(asset.uri);
  },
};
