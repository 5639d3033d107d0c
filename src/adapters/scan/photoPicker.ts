import { launchImageLibraryAsync } from 'expo-image-picker';

import type { PhotoPicker } from '@/interfaces/PhotoPicker';

import { createTemporaryPhoto } from './createTemporaryPhoto';

export const photoPicker: PhotoPicker = {
  async pickPhoto() {
    // The URI names a copy in the cache directory, never the user's original.
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
    const asset = assets?.[0];
    return asset ? createTemporaryPhoto(asset.uri) : null;
  },
};
