import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { filePicker } from '@/adapters/filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { ios: { bundleIdentifier: 'app.test' } } }));

const FILE_BYTES = new Uint8Array([1, 2, 3]);

function createFile(...pathSegments) {
  const file = new File(...pathSegments);
  file.create({ intermediates: true, overwrite: true });
  file.write(FILE_BYTES);
  return file;
}

function mockPickedFile() {
  const cachedCopy = createFile(Paths.cache, 'DocumentPicker', 'copy.csv');
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: cachedCopy.uri, name: 'export.csv', lastModified: 0 }],
  });
  return cachedCopy;
}

test.each([
  [3, { status: 'success', name: 'export.csv', bytes: FILE_BYTES }],
  [2, { status: 'tooLarge' }],
])('a 3-byte file with maxByteCount %i gives %j', async (maxByteCount, expectedResult) => {
  mockPickedFile();

  expect(await filePicker.pickFile(maxByteCount)).toEqual(expectedResult);
});

test.each([3, 2])('deletes the cached copy when maxByteCount is %i', async (maxByteCount) => {
  const cachedCopy = mockPickedFile();

  await filePicker.pickFile(maxByteCount);

  expect(cachedCopy.exists).toBe(false);
});

test('deletes a partial copy when the picker rejects', async () => {
  const partialCopy = mockPickedFile();
  jest.mocked(getDocumentAsync).mockRejectedValue(new Error('ENOSPC'));

  await expect(filePicker.pickFile(3)).rejects.toThrow('ENOSPC');

  expect(partialCopy.exists).toBe(false);
});

test('deletes the copy that iOS puts in the inbox', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  mockPickedFile();
  const inboxCopy = createFile(Paths.document.parentDirectory, 'tmp', 'app.test-Inbox', 'a.csv');

  await filePicker.pickFile(3);

  expect(inboxCopy.exists).toBe(false);
});
