import type { SharedFile } from '@/interfaces/FileSharing';
import { delMany, get, keys, set } from 'idb-keyval';

import type { Fakes } from '@dev/fakes/createFakes';

const DRIVE_KEY = 'tuckbox.drive';

function downloadFile({ name, mimeType, bytes }: SharedFile): void {
  const href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

/** Keeps the fake drive in IndexedDB, and turns each shared file into a download. */
export async function connectBackupFakes({ driveStore, fileSharing }: Fakes): Promise<void> {
  driveStore.store.setState((await get(DRIVE_KEY)) ?? {});
  driveStore.store.subscribe((state) => set(DRIVE_KEY, state));
  fileSharing.store.subscribe(({ sharedFile }) => sharedFile && downloadFile(sharedFile));
}

/** Simulates a new phone, with an empty database and keystore, that can reach the same drive. */
export async function resetAllExceptDrive(): Promise<void> {
  await delMany((await keys()).filter((key) => key !== DRIVE_KEY));
  localStorage.clear();
  location.assign('/');
}
