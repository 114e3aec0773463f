import { countUnmerged, mergeSome, readCursor, savePage } from '@expiry/database/src/sync';

import type { Context, LocalContext } from './context';
import { readChanges } from './read-changes';

/** Saves every new page to the inbox. */
export async function pullPages({ database, api, now, advance }: Context): Promise<void> {
  function request(since: string | null) {
    const sentAt = now();
    const reply = api.pull(since).then(page => ({
      ...page,
      clockOffset: Date.parse(page.serverTime) - (sentAt + now()) / 2,
    }));
    // It may fail while the page before it is being saved, and is awaited only afterwards.
    reply.catch(() => undefined);
    return reply;
  }

  let next: ReturnType<typeof request> | null = request(await readCursor(database));
  let done = 0;
  while (next) {
    const { changes, cursor, hasMore, clockOffset }: Awaited<ReturnType<typeof request>> =
      await next;
    next = hasMore ? request(cursor) : null;
    await savePage(database, { ...readChanges(changes), cursor, clockOffset });
    done += changes.length;
    advance({ phase: 'pull', done, total: null });
  }
}

/** Empties the inbox into the inventory. Gives whether any record was news to this device. */
export async function mergeInbox({ database, advance }: LocalContext): Promise<boolean> {
  const total = await countUnmerged(database);
  let anyNews = false;
  for (let done = 0; done < total;) {
    const { merged, hadNews } = await mergeSome(database);
    if (merged === 0) break;
    done += merged;
    anyNews ||= hadNews;
    advance({ phase: 'pull', done, total });
  }
  return anyNews;
}
