import assert from 'node:assert/strict';
import { it } from 'node:test';

import { createClient, idsOf } from './support/client';
import { onEachEngine, prepareProcesses } from './support/harness';
import { events } from './support/samples';

onEachEngine('two instances', engine => {
  it('start together on an empty database, and a paging reader misses no push', async t => {
    const { scratch, launch } = await prepareProcesses(t, engine);
    const servers = [1, 2].map(() => launch({}, { script: 'test/support/cued-main.ts' }));
    await Promise.all(servers.map(server => server.printed(/Waiting/)));
    for (const server of servers) process.kill(server.pid, 'SIGUSR2');
    const urls = await Promise.all(servers.map(server => server.url()));
    const [token] = await scratch.createSessions(['anna']);
    const clients = urls.map(url => createClient(url, token));

    const pushed = [];
    let isWriting = true;
    const writers = [...clients, ...clients].map(async client => {
      for (let round = 0; round < 50; round++) {
        const changes = events(round % 25 === 10 ? 900 : 1 + (round % 7));
        assert.equal((await client.push(changes)).status, 200);
        pushed.push(...changes);
      }
    });
    const read = async () => {
      const pages = [];
      for (let isLast = false; !isLast;) {
        isLast = !isWriting;
        pages.push(...(await clients[pages.length % 2].pages(pages.at(-1)?.cursor)));
      }
      return pages.flatMap(page => page.changes);
    };
    const [seen] = await Promise.all([
      read(),
      Promise.all(writers).finally(() => (isWriting = false)),
    ]);
    assert.deepEqual(idsOf(seen), idsOf(pushed));

    await clients[0].call('POST', '/auth/sign-out');
    assert.equal((await clients[1].pull()).status, 401);
  });
});
