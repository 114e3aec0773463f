import assert from 'node:assert/strict';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { it } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

import { build } from 'esbuild';

import { startServer } from '../src';
import { createClient } from './support/client';
import { onEachEngine, prepareProcesses } from './support/harness';
import { events } from './support/samples';

onEachEngine('the server process', engine => {
  it('finishes a push under way on SIGTERM, and has logged no secret', async t => {
    const { scratch, launch } = await prepareProcesses(t, engine);
    const [token] = await scratch.createSessions(['anna']);
    const server = launch();
    const url = await server.url();
    assert.match(url, /^http:\/\/127\.0\.0\.1:/);
    const anna = createClient(url, token);
    await anna.call('POST', '/auth/apple?secret-query', { token: 'secret-token' });
    await anna.call('POST', '/auth/apple', '{"token": secret-token');

    const headers = {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    };
    const push = request(`${url}/sync/push`, { method: 'POST', headers });
    await once(push, 'continue');
    const exited = server.stop();
    while (await anna.call('GET', '/health').catch(() => false)) await setTimeout(10);
    const [response] = await once(push.end(JSON.stringify(events(3))), 'response');
    assert.deepEqual([response.resume().statusCode, await exited], [200, 0]);

    const log = server.output.stdout + server.output.stderr;
    assert.match(log, /"route":"\/sync\/push","status":200/);
    assert.ok(!log.includes('secret') && !log.includes(token));
  });
});

it("keeps its data in the user's data folder", { skip: process.platform !== 'linux' }, async t => {
  const { scratch, launch } = await prepareProcesses(t, 'SQLite');
  await launch({ DATA_DIR: '', HOME: scratch.env.DATA_DIR }).url();
  assert.ok(existsSync(join(scratch.env.DATA_DIR, '.local/share/expiry-tracker/server.db')));
});

it('exits with one line when it cannot start', async t => {
  const { launch } = await prepareProcesses(t, 'SQLite');
  const server = launch({ PORT: 'eighty' });
  assert.equal(await server.exited, 1);
  assert.equal(
    server.output.stderr,
    'The server cannot start. PORT: Must be a whole number from 0 to 65535\n',
  );
});

it('names the setting that is wrong', async t => {
  const { scratch } = await prepareProcesses(t, 'SQLite');
  const apple = { APPLE_CLIENT_ID: 'a', APPLE_TEAM_ID: 't', APPLE_KEY_ID: 'k' };
  const cases = [
    [{ DATABASE_URL: 'mysql://' }, /DATABASE_URL: Must start with postgres/],
    [{ TRUST_PROXY: 'true' }, /TRUST_PROXY.*IP addresses/],
    [{ ACCOUNT_RATE_LIMIT: '0' }, /ACCOUNT_RATE_LIMIT/],
    [{ DATA_DIR: fileURLToPath(import.meta.url) }, /Cannot open .*server\.db/],
    [apple, /needs all of/],
    [{ ...apple, APPLE_PRIVATE_KEY: 'x' }, /APPLE_PRIVATE_KEY: Must be/],
  ];
  for (const [settings, message] of cases) {
    await assert.rejects(startServer({ ...scratch.env, PORT: '0', ...settings }), message);
  }
});

it('has neither local sign-in nor the switch in its production code', async () => {
  const bundle = async entry => {
    const entryPoints = [fileURLToPath(new URL(`../src/${entry}`, import.meta.url))];
    const options = { bundle: true, packages: 'external', format: 'esm', write: false };
    return (await build({ entryPoints, ...options })).outputFiles[0].text;
  };
  const [production, standIn] = [await bundle('main.ts'), await bundle('stand-in.ts')];
  for (const text of ['local:', '/switch']) {
    assert.deepEqual([production.includes(text), standIn.includes(text)], [false, true]);
  }
});
