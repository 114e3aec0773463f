import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';

import { onEachEngine, serve } from './support/harness';
import { change, jpeg } from './support/samples';

function form(...entries) {
  const data = new FormData();
  for (const [name, value] of entries) data.append(name, value);
  return data;
}

onEachEngine('photos', engine => {
  it('has none for a record that names one early, then keeps the first upload', async t => {
    const anna = await (await serve(t, engine)).signIn();
    const [id, photo] = [randomUUID(), jpeg()];
    assert.equal(
      (await anna.push([change('items', { photoRemoteId: id })])).body.accepted.length,
      1,
    );
    assert.equal((await anna.download(id)).status, 404);

    for (const bytes of [photo, photo, jpeg()]) {
      assert.deepEqual((await anna.upload(id, bytes)).body, { photoRemoteId: id });
    }
    const { body, headers } = await anna.download(id);
    assert.deepEqual(body, photo);
    assert.equal(headers.get('x-content-type-options'), 'nosniff');
  });

  it('takes the id after the file too', async t => {
    const anna = await (await serve(t, engine)).signIn();
    const [id, photo] = [randomUUID(), jpeg(500_000)];
    await anna.call('POST', '/photos', form(['file', new Blob([photo])], ['id', id]));
    assert.deepEqual((await anna.download(id)).body, photo);
  });

  it('goes by the bytes and not by the declared type', async t => {
    const anna = await (await serve(t, engine)).signIn();
    const starts = {
      'image/jpeg': '\xff\xd8\xff\xe0',
      'image/png': '\x89PNG\r\n\x1a\n',
      'image/webp': 'RIFF\0\0\0\0WEBPVP8 ',
    };
    for (const [type, start] of Object.entries(starts)) {
      const id = randomUUID();
      await anna.upload(id, Buffer.from(start, 'latin1'));
      assert.equal((await anna.download(id)).headers.get('content-type'), type);
    }
    for (const text of ['', '<svg/>', '<html>']) {
      assert.equal((await anna.upload(randomUUID(), Buffer.from(text))).status, 415);
    }
  });

  it('refuses a form that lacks a part or has too many', async t => {
    const anna = await (await serve(t, engine)).signIn();
    const id = ['id', randomUUID()];
    const file = ['file', new Blob([jpeg()])];
    const forms = [[id], [file], [['id', 'x'], file], [id, ['file', 'text']], [id, file, file]];
    for (const entries of forms) {
      assert.equal((await anna.call('POST', '/photos', form(...entries))).status, 400);
    }
    assert.equal((await anna.call('POST', '/photos', {})).status, 415);
    assert.equal((await anna.download(id[1])).status, 404);
  });
});
