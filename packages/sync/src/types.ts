import type { Credentials, Provider } from '@expiry/core';
import type { Database } from '@expiry/database';

import type { SyncStatus } from './status';

export interface Keychain {
  read(): Promise<string | null>;
  save(token: string): Promise<void>;
  clear(): Promise<void>;
}

export interface PhotoFiles {
  list(): Promise<string[]>;
  remove(photoId: string): Promise<void>;
  /** What `FormData.append` takes as the file, or null when the file is missing. */
  uploadPart(photoId: string): Promise<unknown>;
  /** Keeps a downloaded photo and its thumbnail, or nothing at all. */
  store(photoId: string, jpeg: ArrayBuffer): Promise<void>;
}

export interface SyncOptions {
  database: Database;
  /** Null in a build that has no server. */
  serverUrl: string | null;
  keychain: Keychain;
  photoFiles: PhotoFiles;
  onStatus(status: SyncStatus): void;
  /** The same clock that the database was opened with. */
  now?(): number;
}

export interface SyncService {
  /** Restores the session without waiting for the network, and from then on syncs by itself. */
  start(): Promise<void>;
  stop(): void;
  /** Syncs on return. No timer runs in the background. */
  setForeground(active: boolean): void;
  /** Resolves after a full round that began after the call, and never rejects. */
  syncNow(): Promise<void>;
  retryParked(): Promise<void>;
  /** Does not wait for the first sync. */
  signIn(
    provider: Provider,
    credentials: Credentials,
    askAboutOtherOwner: () => Promise<'upload' | 'erase' | 'cancel'>,
  ): Promise<'signedIn' | 'cancelled' | 'refused' | 'unreachable'>;
  /** Syncs, asks if anything is still pending, then erases the data on this device. */
  signOut(confirmLosing: (pending: number) => Promise<boolean>): Promise<'signedOut' | 'cancelled'>;
  /** Keeps the data on this device, without an owner. */
  deleteAccount(): Promise<'deleted' | 'unreachable' | 'refused'>;
}
