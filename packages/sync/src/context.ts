import type { Database } from '@expiry/database';

import type { Api } from './api';
import type { Progress } from './status';
import type { PhotoFiles } from './types';

/** What a step that needs no network works with. */
export interface LocalContext {
  database: Database;
  /** Called between transactions. It throws once the work has been halted. */
  advance(progress: Progress): void;
}

export interface Context extends LocalContext {
  api: Api;
  photoFiles: PhotoFiles;
  now(): number;
}
