import { File, Paths } from 'expo-file-system';

import { createTemporaryPhoto } from '@/adapters/scan/createTemporaryPhoto';

test('deletes the file', () => {
  const file = new File(Paths.cache, 'photo.jpg');
  file.create();

  createTemporaryPhoto(file.uri).deleteFile();

  expect(file.exists).toBe(false);
});

test('accepts a file that the system has already purged', () => {
  const photo = createTemporaryPhoto(new File(Paths.cache, 'purged.jpg').uri);

  expect(photo.deleteFile).not.toThrow();
});
