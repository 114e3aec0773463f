import { describe } from 'node:test';

import { startServer } from '../../src';
import { createClient } from './client';
import { createScratchDatabase, type Engine, ENGINES } from './databases';
import { spawnServer } from './processes';
import { CLIENT_IDS, identityToken, startProviderMock } from './provider-mock';

export function onEachEngine(name: string, suite: (engine: Engine) => void) {
  for (const engine of ENGINES) describe(`${name} on ${engine}`, () => suite(engine));
}

/** The production server in this process, on an empty database, until the test ends. */
export async function serve(t, engine: Engine, settings = {}) {
  const scratch = await createScratchDatabase(engine);
  const mock = await startProviderMock();
  const env = { ...scratch.env, ...CLIENT_IDS, PORT: '0', LOG_LEVEL: 'silent', ...settings };
  const server = await startServer(env, mock.urls);
  t.after(async () => {
    await server.close();
    mock.close();
    await scratch.remove();
  });

  const anonymous = createClient(server.url);
  async function signIn(sub = 'anna', provider = 'google', credentials = {}) {
    const token = await identityToken(provider, { sub });
    const { body } = await anonymous.call('POST', `/auth/${provider}`, { token, ...credentials });
    return { ...createClient(server.url, body.sessionToken), session: body };
  }
  return { server, scratch, provider: mock.state, anonymous, signIn };
}

/** An empty database and a way to run server processes on it, until the test ends. */
export async function prepareProcesses(t, engine: Engine) {
  const scratch = await createScratchDatabase(engine);
  const processes = [];
  t.after(async () => {
    await Promise.all(processes.map(server => server.stop('SIGKILL')));
    await scratch.remove();
  });
  function launch(settings = {}, options = {}) {
    const server = spawnServer({ ...scratch.env, ...settings }, options);
    processes.push(server);
    return server;
  }
  return { scratch, launch };
}

export async function countRows(database) {
  const counts = {};
  for (const table of ['accounts', 'sessions', 'records', 'photos']) {
    counts[table] = (await database.read.selectFrom(table).selectAll().execute()).length;
  }
  return counts;
}
