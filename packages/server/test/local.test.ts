import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import { get } from 'node:http';
import { join } from 'node:path';
import { it } from 'node:test';
import { setTimeout } from 'node:timers/promises';

import { startLocalServer } from '../src/local';
import { createClient } from './support/client';
import { prepareProcesses } from './support/harness';
import { events } from './support/samples';

async function start(t, options = {}) {
  const server = await startLocalServer({ port: 0, databaseFile: ':memory:', ...options });
  t.after(server.close);
  return server;
}

async function signIn(url, provider = 'google') {
  const { body } = await createClient(url).call('POST', `/auth/${provider}`, {
    token: 'local:anna',
  });
  return createClient(url, body.sessionToken);
}

it('accepts only local tokens, for both providers', async t => {
  const { url } = await start(t);
  for (const provider of ['apple', 'google']) {
    assert.equal((await (await signIn(url, provider)).pull()).status, 200);
    for (const token of ['anna', 'local:', 'local:\0']) {
      assert.equal(
        (await createClient(url).call('POST', `/auth/${provider}`, { token })).status,
        401,
      );
    }
  }
});

it('fails, refuses and delays as the switch says', async t => {
  const server = await start(t, { withSwitch: true });
  const anna = await signIn(server.url);
  for (const [fault, status] of [
    [{ mode: 'fail' }, 503],
    [{ mode: 'refuse' }, 401],
    [{}, 200],
  ]) {
    server.setFault(fault);
    assert.equal((await anna.push(events(1))).status, status);
  }
  assert.equal((await anna.pullAll()).length, 1);

  server.setFault({ delayMs: 600_000 });
  const delayed = anna.pull();
  assert.equal(await Promise.race([delayed, setTimeout(200, 'waiting')]), 'waiting');
  await server.close();
  assert.equal((await delayed).status, 503);
});

it('runs as the stand-in program, with the switch over HTTP', async t => {
  const { launch } = await prepareProcesses(t, 'SQLite');
  const standIn = launch({}, { script: 'src/stand-in.ts' });
  const anna = await signIn(await standIn.url());
  assert.equal((await anna.call('PUT', '/switch', { mode: 'explode' })).status, 400);
  await anna.call('PUT', '/switch', { mode: 'fail' });
  assert.deepEqual((await anna.call('GET', '/switch')).body, { delayMs: 0, mode: 'fail' });
  assert.equal((await anna.pull()).status, 503);
  await anna.call('PUT', '/switch', {});
  assert.deepEqual([(await anna.pull()).status, await standIn.stop('SIGINT')], [200, 0]);
});

it('serves the preview, keeps data on disk and has no switch by default', async t => {
  const { DATA_DIR } = (await prepareProcesses(t, 'SQLite')).scratch.env;
  const options = {
    databaseFile: join(DATA_DIR, 'new/preview.db'),
    staticDir: join(DATA_DIR, 'site'),
  };
  mkdirSync(options.staticDir);
  writeFileSync(join(options.staticDir, 'index.html'), '<h1>Preview</h1>');
  const first = await start(t, options);
  const anna = await signIn(first.url);
  const { body, headers } = await anna.call('GET', '/');
  assert.equal(body.toString(), '<h1>Preview</h1>');
  assert.deepEqual(
    [headers.get('cache-control'), headers.get('x-ratelimit-limit')],
    ['no-store', null],
  );
  assert.equal((await anna.call('PUT', '/switch', {})).status, 404);
  assert.throws(() => first.setFault({}), /without the switch/);

  const changes = events(1);
  await anna.push(changes);
  await first.close();
  assert.deepEqual(
    await createClient((await start(t, options)).url, anna.token).pullAll(),
    changes,
  );
});

it('answers only to loopback names, and to no other origin', async t => {
  const { url } = await start(t, { withSwitch: true });
  const hosts = { 'localhost:1': 200, '[::1]': 200, 'shop.example': 403, 'localhost.example': 403 };
  for (const path of ['/health', '/switch']) {
    for (const [host, status] of Object.entries(hosts)) {
      const headers = { host, origin: 'https://shop.example' };
      const [response] = await once(get(url + path, { headers }), 'response');
      assert.equal(response.resume().statusCode, status, host);
      assert.equal(response.headers['access-control-allow-origin'], undefined);
    }
  }
});
