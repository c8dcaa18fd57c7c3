import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { after, before, describe, it } from 'node:test';

import { backUp, restore } from '../backup/backups.js';
import { openMediaStore } from '../platform/media/openStore.js';
import { readSettings } from '../platform/settings.js';
import { makeClip } from './support/clips.js';
import { plainPhoto } from './support/members.js';
import { startRelay } from './support/relay.js';
import { WITHOUT_SEAWEED, startSeaweed } from './support/seaweed.js';
import { startTestServer } from './support/start.js';
import { POSTGRES_URL, temporaryFolder } from './support/storage.js';

const namesIn = async (store) => (await Readable.from(store.names()).toArray()).sort();

describe('media in S3', { skip: WITHOUT_SEAWEED || (Boolean(POSTGRES_URL) && 'runs on the embedded database') }, () => {
  let seaweed, bucket, relay, server, folder, member;
  before(async () => {
    [seaweed, folder] = await Promise.all([startSeaweed(), temporaryFolder()]);
    bucket = await seaweed.newBucket('media');
    relay = await startRelay(bucket.S3_ENDPOINT);
    server = await startTestServer({ env: { ...bucket, S3_ENDPOINT: relay.url } });
    member = await server.member();
  });
  after(async () => {
    await server?.close();
    await Promise.all([seaweed.stop(), rm(folder, { recursive: true })]);
  });

  it('behaves as the disk store does', async () => {
    for (const env of [{ DATA_DIR: folder }, bucket]) {
      const store = await openMediaStore(readSettings(env));
      assert.equal(await store.sizeOf('abc.jpg'), null);
      await store.put('abc.jpg', Buffer.from('0123456789'));
      assert.equal(await store.sizeOf('abc.jpg'), 10);
      assert.equal(String(await buffer(await store.read('abc.jpg', { start: 2, end: 4 }))), '234');
      assert.ok((await namesIn(store)).includes('abc.jpg'));
      for (const time of ['once', 'twice']) await assert.doesNotReject(store.remove('abc.jpg'), time);
      assert.equal(await store.sizeOf('abc.jpg'), null);
    }
  });

  it('serves photos and videos by signed link only, with nothing on the local disk', async () => {
    const { videoKey } = (await member.upload('/media/video', await makeClip(2))).body;
    const link = new URL(server.app().media.linkTo(videoKey), server.url);
    const part = await fetch(link, { headers: { range: 'bytes=4-7' } });
    assert.deepEqual([part.status, await part.text()], [206, 'ftyp']);
    assert.equal((await fetch(`${bucket.S3_ENDPOINT}/media/${videoKey}`)).status, 403);
    assert.equal(existsSync(join(server.app().settings.dataDir, 'media')), false);
  });

  it('fails plainly while the store is away, and recovers by itself', async () => {
    const { url } = (await member.upload('/media/photo', await plainPhoto())).body;
    relay.cut();
    const failures = [
      await member.get(url),
      await member.upload('/media/photo', await plainPhoto()),
      await member.upload('/media/video', await makeClip(1)),
    ];
    for (const { status, body } of failures) assert.deepEqual([status, body.code], [503, 'unavailable']);
    await member.goOn({ lat: 1, lon: 1 });
    assert.deepEqual(await member.sees(), []);

    await relay.mend();
    assert.equal((await member.get(url)).status, 200);
    assert.equal((await member.upload('/media/photo', await plainPhoto())).status, 200);
  });

  it('is backed up, and restored into another bucket', async () => {
    const { settings, media } = server.app();
    await server.stop();
    await backUp(settings, join(folder, 'backup'));
    const elsewhere = readSettings({ ...(await seaweed.newBucket('second')), DATA_DIR: join(folder, 'restored') });
    await restore(elsewhere, join(folder, 'backup'));

    const [copy, names] = [await openMediaStore(elsewhere), await namesIn(media)];
    assert.ok(names.length >= 5);
    assert.deepEqual(await namesIn(copy), names);
    for (const name of names)
      assert.deepEqual(await buffer(await copy.read(name)), await buffer(await media.read(name)));
  });
});
