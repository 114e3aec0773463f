import type { PushReply } from '@expiry/core';
import {
  countFailedPush,
  readPending,
  readQueueHead,
  requeueSome,
  settleQueueHead,
} from '@expiry/database/src/sync';

import type { Context, LocalContext } from './context';
import { isTooLarge, rejectionOf } from './failures';

// Half of what the server takes, which keeps a body under the usual proxy limit of 1 MB.
const RECORDS_PER_PUSH = 1000;

/** After a change of owner, queues every record on the device. */
export async function finishRequeue({ database, advance }: LocalContext): Promise<void> {
  while ((await requeueSome(database)) !== null) advance({ phase: 'push', done: 0, total: null });
}

export async function pushQueue({ database, api, advance }: Context): Promise<void> {
  const { count: total, lastChangeId } = await readPending(database);
  let most = RECORDS_PER_PUSH;
  let done = 0;
  for (let lastId = 0; lastId < lastChangeId;) {
    const entries = await readQueueHead(database, most);
    const last = entries.at(-1);
    if (!last) return;
    // A reply names records, not versions, so only the latest version of each is sent.
    const sent = [...new Map(entries.map(entry => [entry.recordId, entry])).values()];

    let rejected: PushReply['rejected'];
    try {
      rejected = await api.push(sent);
    } catch (error) {
      const reason = rejectionOf(error);
      if (sent.length > 1 && (reason !== null || isTooLarge(error))) {
        // Halving finds either a size that passes or the one record at fault.
        most = Math.ceil(entries.length / 2);
        continue;
      }
      if (reason === null) {
        await countFailedPush(database, last.id);
        throw error;
      }
      rejected = [{ recordId: last.recordId, reason }];
      most = RECORDS_PER_PUSH;
    }
    await settleQueueHead(database, last.id, sent, rejected);
    lastId = last.id;
    done += entries.length;
    advance({ phase: 'push', done, total: Math.max(done, total) });
  }
}
