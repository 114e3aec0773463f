import { type Change, WIRE_LIMITS } from '@expiry/core';

import type { Database } from '../database/schema';
import { lockAccount } from './accounts';

// Also bounds the number of distinct statements that SQLite keeps prepared.
const ROWS_PER_INSERT = 100;

export interface Page {
  changesJson: string[];
  cursor: number;
  hasMore: boolean;
}

/** PostgreSQL refuses a statement that upserts one row twice. */
function latestOfEach(changes: Change[]): Change[] {
  const latest = new Map<string, Change>();
  for (const change of changes) {
    const key = change.table + change.recordId;
    const rival = latest.get(key);
    if (!rival || change.payload.updatedAt > rival.payload.updatedAt) latest.set(key, change);
  }
  return [...latest.values()];
}

/** Keeps the latest `updatedAt` of each record, and the stored copy on a tie. */
export async function saveChanges(database: Database, account: string, changes: Change[]) {
  if (changes.length === 0) return;
  const latest = latestOfEach(changes);
  await database.write(async transaction => {
    const receivedAt = await lockAccount(transaction, account);
    for (let start = 0; start < latest.length; start += ROWS_PER_INSERT) {
      const rows = latest.slice(start, start + ROWS_PER_INSERT).map(change => ({
        account,
        table_name: change.table,
        id: change.recordId,
        updated_at: Date.parse(change.payload.updatedAt),
        received_at: receivedAt,
        change_json: JSON.stringify(change),
      }));
      await transaction
        .insertInto('records')
        .values(rows)
        .onConflict(conflict =>
          conflict
            .columns(['account', 'id', 'table_name'])
            .doUpdateSet(({ ref }) => ({
              updated_at: ref('excluded.updated_at'),
              received_at: ref('excluded.received_at'),
              change_json: ref('excluded.change_json'),
            }))
            .whereRef('excluded.updated_at', '>', 'records.updated_at'),
        )
        .execute();
    }
  });
}

export async function readPage(database: Database, account: string, since: number): Promise<Page> {
  const rows = await database.read
    .selectFrom('records')
    .select(['received_at', 'change_json'])
    .where('account', '=', account)
    .where('received_at', '>', since)
    .orderBy('received_at')
    .limit(WIRE_LIMITS.recordsPerPull + 1)
    .execute();
  // A cursor cannot point inside a push, so one that overflows waits whole for the next page.
  // No push is larger than a page, so some rows always remain.
  const overflow = rows[WIRE_LIMITS.recordsPerPull];
  const page = overflow ? rows.filter(row => row.received_at !== overflow.received_at) : rows;
  return {
    changesJson: page.map(row => row.change_json),
    cursor: Number(page.at(-1)?.received_at ?? since),
    hasMore: overflow !== undefined,
  };
}
