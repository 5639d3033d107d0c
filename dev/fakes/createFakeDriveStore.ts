import { DriveError } from '@/interfaces/DriveError';
import type { DriveDirectory, DriveStore } from '@/interfaces/DriveStore';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** `accessLost` is iOS after a restart, and ends at the next `signIn`. */
export const DRIVE_CONDITIONS = [
  'online',
  'slow',
  'offline',
  'refusing',
  'full',
  'accessLost',
  'truncatingWrites',
] as const;

const SLOW_CALL_DURATION_MS = 2000;

const DIRECTORIES = {
  drive: { uri: 'fake://drive/Tuckbox/', isOnDevice: false },
  phoneStorage: { uri: 'fake://phone/Tuckbox/', isOnDevice: true },
} satisfies Record<string, DriveDirectory>;

interface FakeDriveState {
  condition: (typeof DRIVE_CONDITIONS)[number];
  pickerResponse: keyof typeof DIRECTORIES | 'cancel';
  /** Content by file id, which is the directory's URI followed by the file's name. */
  files: Record<string, Uint8Array>;
}

export interface FakeDriveStore extends DriveStore {
  store: StoreApi<FakeDriveState>;
}

export function createFakeDriveStore(): FakeDriveStore {
  const store = createStore<FakeDriveState>(() => ({
    condition: 'online',
    pickerResponse: 'drive',
    files: {},
  }));

  async function accessDrive(): Promise<FakeDriveState> {
    const { condition } = store.getState();
    if (condition === 'offline' || condition === 'refusing') throw new DriveError('unreachable');
    if (condition === 'accessLost') throw new DriveError('accessLost');
    if (condition === 'slow')
      await new Promise((resolve) => setTimeout(resolve, SLOW_CALL_DURATION_MS));
    return store.getState();
  }

  return {
    store,
    async signIn() {
      const { condition, pickerResponse } = store.getState();
      if (pickerResponse === 'cancel') return { status: 'cancelled' };
      if (condition === 'accessLost') store.setState({ condition: 'online' });
      await accessDrive();
      return { status: 'success', directory: DIRECTORIES[pickerResponse] };
    },
    async put(directoryUri, name, bytes) {
      const { condition, files } = await accessDrive();
      const fileId = directoryUri + name;
      if (condition === 'full') throw new DriveError('full');
      if (files[fileId]) throw new DriveError('unreachable');
      const storedBytes = condition === 'truncatingWrites' ? bytes.subarray(0, -1) : bytes;
      store.setState({ files: { ...files, [fileId]: new Uint8Array(storedBytes) } });
      return fileId;
    },
    async list(directoryUri) {
      const { files } = await accessDrive();
      return Object.entries(files)
        .filter(([fileId]) => fileId.startsWith(directoryUri))
        .map(([fileId, bytes]) => ({ fileId, byteCount: bytes.length }));
    },
    async get(fileId) {
      const bytes = (await accessDrive()).files[fileId];
      if (!bytes) throw new DriveError('unreachable');
      return bytes;
    },
    async delete(fileId) {
      const { [fileId]: deletedBytes, ...files } = (await accessDrive()).files;
      if (!deletedBytes) throw new DriveError('unreachable');
      store.setState({ files });
    },
  };
}
