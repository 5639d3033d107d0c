import { File, Paths } from 'expo-file-system';

import { deleteTemporaryFiles } from '@/adapters/deleteTemporaryFiles';

function createCachedFile(directoryName: string) {
  const file = new File(Paths.cache, directoryName, 'file');
  file.create({ intermediates: true });
  return file;
}

test.each(['Camera', 'ImagePicker', 'DocumentPicker'])(
  'deletes a stale file in %s',
  async (directoryName) => {
    const file = createCachedFile(directoryName);

    await deleteTemporaryFiles();

    expect(file.exists).toBe(false);
  },
);

test('keeps the rest of the cache', async () => {
  const file = createCachedFile('Fonts');

  await deleteTemporaryFiles();

  expect(file.exists).toBe(true);
});
