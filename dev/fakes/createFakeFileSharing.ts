import type { FileSharing, SharedFile } from '@/interfaces/FileSharing';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface FakeFileSharing extends FileSharing {
  store: StoreApi<{ sharedFile: SharedFile | null }>;
}

/** Records the latest shared file. */
export function createFakeFileSharing(): FakeFileSharing {
  const store = createStore<{ sharedFile: SharedFile | null }>(() => ({ sharedFile: null }));
  return { store, shareFile: async (sharedFile) => store.setState({ sharedFile }) };
}
