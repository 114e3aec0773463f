// A device that writes and syncs until it is killed. Each line it prints is a write that committed.
import { readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';

import { ONE } from '@expiry/core';
import { addItem, Database, logUse } from '@expiry/database';
import { connectFile } from '@expiry/database/src/node';

import { createSyncService, SIGNED_OUT } from '../../src';
import { batchFields, itemFields } from './goods';
import { memoryPhotoFiles } from './stores';

const [folder, serverUrl, account] = process.argv.slice(2) as [string, string, string];
const tokenFile = join(folder, 'token');

async function main() {
  const database = await Database.open(connectFile(join(folder, 'device.db')));
  let status = SIGNED_OUT;
  const service = createSyncService({
    database,
    serverUrl,
    keychain: {
      read: () => readFile(tokenFile, 'utf8').catch(() => null),
      save: token =>
        writeFile(`${tokenFile}.new`, token).then(() => rename(`${tokenFile}.new`, tokenFile)),
      clear: () => rm(tokenFile, { force: true }),
    },
    photoFiles: memoryPhotoFiles(),
    onStatus: next => (status = next),
  });
  console.log('ready');

  void (async () => {
    await service.start();
    if (!status.provider) {
      await service.signIn('google', { token: `local:${account}` }, () => {
        throw new Error('The owner changed');
      });
    }
    for (;;) await service.syncNow();
  })();

  for (;;) {
    const itemId = await addItem(database, itemFields('Beans'), batchFields(5));
    console.log(itemId);
    for (let uses = 0; uses < 3; uses++) {
      await setImmediate();
      const outcome = await logUse(database, itemId, ONE);
      if (outcome.status === 'used') console.log(outcome.actionId);
    }
  }
}

void main();
