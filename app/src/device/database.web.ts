import type { Connection } from '@expiry/database';

import { DatabaseInUseError, openConnection } from './database-connection';

// Long enough for the page before a reload to let go.
const HANDOVER_MS = 2000;
const POLL_MS = 20;
const POOL_FOLDERS = ['.opsqlite-opfs-sahpool', '.opaque'];

function holdLockForLife(signal: AbortSignal): Promise<void> {
  return new Promise((granted, refused) => {
    navigator.locks
      .request('expiry-tracker-database', { signal }, () => new Promise<never>(() => granted()))
      .catch(refused);
  });
}

/** Rejects while another page's worker still has a file open. Changes nothing. */
async function touchPoolFiles(): Promise<void> {
  let folder = await navigator.storage.getDirectory();
  for (const name of POOL_FOLDERS) folder = await folder.getDirectoryHandle(name, { create: true });
  for await (const file of folder.values()) {
    if (file instanceof FileSystemFileHandle) await (await file.createWritable()).abort();
  }
}

/** sqlite-wasm deletes its storage when it cannot open it, so it only runs once it can. */
async function claimStorage(): Promise<void> {
  const deadline = AbortSignal.timeout(HANDOVER_MS);
  await holdLockForLife(deadline).catch(() => Promise.reject(new DatabaseInUseError()));
  // A closed page gives up its lock a moment before its worker gives up the files.
  for (;;) {
    try {
      return await touchPoolFiles();
    } catch (error) {
      if (!(error instanceof DOMException && error.name === 'NoModificationAllowedError'))
        throw error;
      if (deadline.aborted) throw new DatabaseInUseError();
      await new Promise(resume => setTimeout(resume, POLL_MS));
    }
  }
}

export async function connectDatabase(name: string): Promise<Connection> {
  await claimStorage();
  const connection = await openConnection(name);
  // Without shared memory, SQLite's write-ahead log needs this mode.
  await connection.sql('pragma locking_mode = exclusive');
  // Each read or write of a browser's file has a fixed cost, which is high in a private window.
  await connection.sql('pragma page_size = 32768');
  await connection.sql('pragma cache_size = -65536');
  return connection;
}
