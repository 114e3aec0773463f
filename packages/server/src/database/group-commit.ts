import type { Kysely } from 'kysely';

import type { Database, Schema, Write } from './schema';

interface QueuedWrite {
  work: Write<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

/** Writes that arrive in one turn of the event loop share a transaction, and so one disk flush. */
export function groupCommits(kysely: Kysely<Schema>): Database['write'] {
  const queue: QueuedWrite[] = [];

  async function commit(group: QueuedWrite[]): Promise<void> {
    try {
      const results = await kysely.transaction().execute(async transaction => {
        const finished = [];
        for (const { work } of group) finished.push(await work(transaction));
        return finished;
      });
      group.forEach((write, index) => write.resolve(results[index]));
    } catch (error) {
      if (group.length === 1) return group[0]?.reject(error);
      // One failing write must not take the others with it.
      for (const write of group) await commit([write]);
    }
  }

  return <Result>(work: Write<Result>) =>
    new Promise<Result>((resolve, reject) => {
      if (queue.push({ work, resolve, reject }) === 1) setImmediate(() => commit(queue.splice(0)));
    });
}
