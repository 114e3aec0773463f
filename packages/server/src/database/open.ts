import { join } from 'node:path';

import { reasonOf } from '../errors';
import { openPostgres } from './postgres';
import type { Database } from './schema';
import { openSqlite } from './sqlite';

export const SQLITE_FILE_NAME = 'server.db';

export interface DatabaseSettings {
  DATABASE_URL?: string;
  DATA_DIR: string;
}

export async function openDatabase(settings: DatabaseSettings): Promise<Database> {
  const url = settings.DATABASE_URL;
  const file = join(settings.DATA_DIR, SQLITE_FILE_NAME);
  try {
    return await (url ? openPostgres(url) : openSqlite(file));
  } catch (error) {
    // The URL can hold a password, so it is named and not quoted.
    throw new Error(`Cannot open ${url ? 'DATABASE_URL' : file}: ${reasonOf(error)}`);
  }
}
