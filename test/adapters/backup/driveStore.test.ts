import { driveStore } from '@/adapters/backup/driveStore';
import { Directory, documents, File, resetProvider } from '@test/fakes/documentProvider';

jest.mock('expo-file-system', () => jest.requireActual('@test/fakes/documentProvider'));

const BYTES = Uint8Array.of(1, 2, 3);

beforeEach(() => {
  jest.useFakeTimers({ advanceTimers: true });
  resetProvider();
});

async function signIn() {
  return (await driveStore.signIn()).directory;
}

function failNextWrite(message: string) {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error(message);
  });
}

describe('signIn', () => {
  test('creates the app’s subdirectory', async () => {
    const { uri } = await signIn();

    expect(documents.get(uri).displayName).toBe('Tuckbox');
  });

  test('finds the subdirectory again when ids are opaque', async () => {
    const firstDirectory = await signIn();

    expect(await signIn()).toEqual(firstDirectory);
  });

  test('accepts the subdirectory itself', async () => {
    const firstDirectory = await signIn();
    Directory.pickDirectoryAsync.mockResolvedValue(new Directory(firstDirectory.uri));

    expect(await signIn()).toEqual(firstDirectory);
  });

  test('recognises the subdirectory by name when the URI has one', async () => {
    resetProvider('file:///private/var/mobile/Library/Mobile%20Documents/Tuckbox/');

    const { uri } = await signIn();

    expect(uri).toBe('file:///private/var/mobile/Library/Mobile%20Documents/Tuckbox/');
  });

  test.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
    'reads %s as a cancellation',
    async (code) => {
      Directory.pickDirectoryAsync.mockRejectedValue(Object.assign(new Error(), { code }));

      expect(await driveStore.signIn()).toEqual({ status: 'cancelled' });
    },
  );

  test.each([
    ['content://com.android.externalstorage.documents/tree/primary%3ADocuments/', true],
    ['content://com.android.providers.downloads.documents/tree/downloads/', true],
    ['file:///private/var/mobile/Containers/Shared/AppGroup/1/File%20Provider%20Storage/', true],
    ['content://org.nextcloud.documents/tree/1/', false],
    ['file:///private/var/mobile/Library/Mobile%20Documents/com~apple~CloudDocs/', false],
  ])('%s has isOnDevice %s', async (rootUri, expected) => {
    resetProvider(rootUri);

    expect((await signIn()).isOnDevice).toBe(expected);
  });
});

describe('files', () => {
  test('get returns what put wrote', async () => {
    const fileId = await driveStore.put((await signIn()).uri, 'backup.json', BYTES);

    expect(await driveStore.get(fileId)).toEqual(BYTES);
  });

  test('list returns the id that put returned', async () => {
    const { uri } = await signIn();
    const fileId = await driveStore.put(uri, 'backup.json', BYTES);

    expect(await driveStore.list(uri)).toContainEqual({ fileId, byteCount: 3 });
  });

  test('delete removes the file', async () => {
    const fileId = await driveStore.put((await signIn()).uri, 'backup.json', BYTES);

    await driveStore.delete(fileId);

    expect(documents.has(fileId)).toBe(false);
  });
});

describe('failures', () => {
  test('an inaccessible directory is accessLost, not an empty list', async () => {
    const { uri } = await signIn();
    documents.clear();

    await expect(driveStore.list(uri)).rejects.toMatchObject({ failure: 'accessLost' });
  });

  test.each([
    ['java.io.IOException: write failed: ENOSPC (No space left on device)', 'full'],
    ['You can’t save the file “backup.json” because the volume is out of space.', 'full'],
    ['java.lang.SecurityException: Permission Denial: writing', 'accessLost'],
    ['You don’t have permission to save the file “backup.json”.', 'accessLost'],
    ['java.io.FileNotFoundException: Error downloading file', 'unreachable'],
  ])('"%s" is the failure %s', async (message, failure) => {
    const { uri } = await signIn();
    failNextWrite(message);

    await expect(driveStore.put(uri, 'backup.json', BYTES)).rejects.toMatchObject({ failure });
  });

  test('a failed write leaves no partial file', async () => {
    const { uri } = await signIn();
    const previousFiles = await driveStore.list(uri);
    failNextWrite('ENOSPC');

    await expect(driveStore.put(uri, 'backup.json', BYTES)).rejects.toThrow();

    expect(await driveStore.list(uri)).toEqual(previousFiles);
  });

  test('a download that never ends is unreachable', async () => {
    jest.spyOn(File.prototype, 'bytes').mockReturnValueOnce(new Promise(() => undefined));

    const errorPromise = driveStore.get('content://file').catch((error) => error);
    await jest.advanceTimersByTimeAsync(121_000);

    expect((await errorPromise).failure).toBe('unreachable');
  });
});
