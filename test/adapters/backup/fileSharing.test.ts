import { shareAsync } from 'expo-sharing';

import { fileSharing } from '@/adapters/backup/fileSharing';

const mockFiles = new Map();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...segments) => {
    const uri = segments.join('/');
    return { uri, create: jest.fn(), write: (bytes) => mockFiles.set(uri, bytes) };
  }),
}));

const FILE = { name: 'backup.json', mimeType: 'application/json', bytes: Uint8Array.of(1, 2) };

test('shares a file URI in the cache, with its MIME type', async () => {
  await fileSharing.shareFile(FILE);

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/SharedFiles/backup.json', {
    mimeType: 'application/json',
  });
});

test('keeps the file for the receiving app after the sheet closes', async () => {
  await fileSharing.shareFile(FILE);

  expect(mockFiles.get('file:///cache/SharedFiles/backup.json')).toEqual(FILE.bytes);
});
