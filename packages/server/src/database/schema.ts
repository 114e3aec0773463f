import type { ColumnType, Kysely, Transaction } from 'kysely';

import type { Provider, Table } from '@expiry/core';

/** Milliseconds since 1970. pg reads a bigint as a string. */
type Milliseconds = ColumnType<number | string, number, number>;

/** Rows belong to an account's epoch, so none can outlive it into the same user's next account. */
export interface Schema {
  schema_version: { version: number };
  accounts: {
    epoch: string;
    user_id: string;
    provider: Provider;
    created_at: Milliseconds;
    last_stamp: Milliseconds;
    apple_refresh_token: string | null;
  };
  sessions: { token_hash: string; account: string; created_at: Milliseconds };
  records: {
    account: string;
    table_name: Table;
    id: string;
    updated_at: Milliseconds;
    received_at: Milliseconds;
    /** The change exactly as a pull sends it, so that a pull parses nothing. */
    change_json: string;
  };
  photos: { account: string; id: string; content_type: string; bytes: Buffer };
}

export type Write<Result> = (transaction: Transaction<Schema>) => Promise<Result>;

export interface Database {
  read: Kysely<Schema>;
  /** Resolves once the work is on disk. The work may run twice, so it must only touch the database. */
  write<Result>(work: Write<Result>): Promise<Result>;
  close(): Promise<void>;
}
