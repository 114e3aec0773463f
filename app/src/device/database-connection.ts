import { openAsync } from '@op-engineering/op-sqlite';

import type { Connection, SqlValue } from '@expiry/database';

/** Only the preview can meet this: a browser gives its SQLite files to one tab at a time. */
export class DatabaseInUseError extends Error {}

export async function openConnection(name: string): Promise<Connection> {
  const database = await openAsync({ name });
  return {
    async sql<Row>(statement: string, values?: SqlValue[]) {
      return (await database.execute(statement, values)).rows as Row[];
    },
    close: () => database.closeAsync(),
  };
}
