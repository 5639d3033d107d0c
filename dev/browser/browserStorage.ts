import { clear, get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import { createSqlJsDatabase, type SqlJsDatabase } from '@dev/sqlite/createSqlJsDatabase';

const DATABASE_KEY = 'tuckbox.db';

/** Opens the database saved in IndexedDB, and saves it again after each write. */
export async function loadPersistedDatabase(): Promise<SqlJsDatabase> {
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
  const sqlite = createSqlJsDatabase(sqlJs, await get<Uint8Array>(DATABASE_KEY));
  let isSaveQueued = false;
  sqlite.subscribeToWrites(() => {
    if (isSaveQueued) return;
    isSaveQueued = true;
    // Transactions are synchronous, so none is open when the microtask runs.
    queueMicrotask(() => {
      isSaveQueued = false;
      void set(DATABASE_KEY, sqlite.exportBytes());
    });
  });
  return sqlite;
}

export async function resetBrowserStorage(): Promise<void> {
  await clear();
  localStorage.clear();
  location.assign('/');
}
