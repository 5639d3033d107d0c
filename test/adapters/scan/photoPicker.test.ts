import { launchImageLibraryAsync } from 'expo-image-picker';

import { photoPicker } from '@/adapters/scan/photoPicker';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

function setPickedAsset(type: 'image' | null, uri: string) {
  const assets = [{ type, uri, width: 4032, height: 3024 }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
}

test('returns the cached copy of a picked image', async () => {
  setPickedAsset('image', 'file:///cache/ImagePicker/photo.jpeg');

  const photo = await photoPicker.pickPhoto();

  expect(photo?.uri).toBe('file:///cache/ImagePicker/photo.jpeg');
});

test('returns null when the user cancels', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhoto()).toBeNull();
});

test('rejects the original file that Android returns for an unknown type', async () => {
  setPickedAsset(null, 'content://media/external/file/42');

  await expect(photoPicker.pickPhoto()).rejects.toThrow('asset.type must be image');
});
