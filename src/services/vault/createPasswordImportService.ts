import { createStore } from 'zustand/vanilla';

import { MAX_IMPORT_BYTES } from '@/constants/passwordImport';
import type { VaultEntryInput } from '@/schemas/vault';
import type { ReadableStore } from '@/services/createLazyStore';
import type { ServiceContext } from '@/services/ServiceContext';
import { partitionImportedEntries } from '@/utils/vault/import/partitionImportedEntries';
import type { CsvFailure } from '@/utils/vault/import/readCsvTable';
import { parsePasswordCsv, type SkippedRow } from '@/utils/vault/parsePasswordCsv';
import { waitForRender } from '@/utils/waitForRender';

import type { VaultService } from './createVaultService';

export type ImportFailure =
  CsvFailure | { cause: 'tooLarge' | 'notUtf8' | 'noEntries' | 'unreadable' };

export interface ImportPreview {
  status: 'preview' | 'importing';
  fileName: string;
  entries: VaultEntryInput[];
  skippedRows: SkippedRow[];
}

export type PasswordImportState =
  | { status: 'idle' | 'reading' }
  | { status: 'failed'; failure: ImportFailure }
  | ImportPreview
  | { status: 'done'; fileName: string; importedCount: number };

export interface PasswordImportService {
  store: ReadableStore<PasswordImportState>;
  /** Never rejects: `store` reports the outcome. */
  pickFile: () => Promise<void>;
  /** Writes the new entries in one transaction. On a rejection the preview stays. */
  importEntries: () => Promise<void>;
  resetImport: () => void;
}

function decodeUtf8(bytes: Uint8Array): string | null {
  // ASCII text in UTF-16 without a byte-order mark is valid UTF-8 with a NUL in every other byte.
  if (bytes[0] === 0 || bytes[1] === 0) return null;
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

export function createPasswordImportService(
  { filePicker, appLifecycle }: ServiceContext,
  vault: VaultService,
): PasswordImportService {
  const store = createStore<PasswordImportState>(() => ({ status: 'idle' }));
  const setState = (state: PasswordImportState): void => store.setState(state, true);
  const resetImport = (): void => setState({ status: 'idle' });

  async function readPickedFile(): Promise<PasswordImportState> {
    const file = await filePicker.pickFile(MAX_IMPORT_BYTES);
    if (file.status === 'cancelled') return { status: 'idle' };
    if (file.status === 'tooLarge') return { status: 'failed', failure: { cause: 'tooLarge' } };
    const csvText = decodeUtf8(file.bytes);
    if (csvText === null) return { status: 'failed', failure: { cause: 'notUtf8' } };
    const { entries, skippedRows, failure } = parsePasswordCsv(csvText);
    if (failure) return { status: 'failed', failure };
    if (entries.length + skippedRows.length === 0)
      return { status: 'failed', failure: { cause: 'noEntries' } };
    return { status: 'preview', fileName: file.name, entries, skippedRows };
  }

  // A lock discards the parsed passwords. The exception is the timeout caused by Android's picker,
  // which is another activity and can deliver its result before or after the app resumes.
  let wasBackgroundForPicker = false;
  appLifecycle.subscribe('background', () => {
    wasBackgroundForPicker = store.getState().status === 'reading';
  });
  vault.subscribeToLock((reason) => {
    if (reason !== 'timeout' || !wasBackgroundForPicker) resetImport();
  });

  return {
    store,
    resetImport,
    async pickFile() {
      if (store.getState().status === 'reading') return;
      setState({ status: 'reading' });
      const state = await readPickedFile().catch((): PasswordImportState => ({
        status: 'failed',
        failure: { cause: 'unreadable' },
      }));
      if (store.getState().status === 'reading') setState(state);
    },
    async importEntries() {
      const preview = store.getState();
      if (preview.status !== 'preview') return;
      setState({ ...preview, status: 'importing' });
      await waitForRender();
      if (store.getState().status !== 'importing') return;
      try {
        const { newEntries } = partitionImportedEntries(
          preview.entries,
          vault.store.getState().entries,
        );
        vault.addEntries(newEntries);
        setState({ status: 'done', fileName: preview.fileName, importedCount: newEntries.length });
      } catch (error) {
        setState(preview);
        throw error;
      }
    },
  };
}
