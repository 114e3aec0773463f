export { createSyncService } from './service';
export { SIGNED_OUT, type SyncStatus } from './status';
export type { Keychain, PhotoFiles, SyncOptions, SyncService } from './types';
