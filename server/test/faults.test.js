import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { cp, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, it } from 'node:test';

import { sql } from 'kysely';

import { eventually } from './support/client.js';
import { startCluster } from './support/cluster.js';
import { plainPhoto } from './support/members.js';
import { spawnServer } from './support/process.js';
import { startTestServer } from './support/start.js';
import { POSTGRES_URL, createStorage, temporaryFolder } from './support/storage.js';
import { keepWriting, pairOn } from './support/writer.js';

/** Gives a function that notes a clean-up. They run in reverse, since a server must stop before its storage goes. */
function cleanUpsOf(test) {
  const cleanUps = [];
  test.after(async () => {
    for (const cleanUp of cleanUps.reverse()) await cleanUp();
  });
  return (cleanUp) => cleanUps.push(cleanUp);
}

function start(env, later) {
  const server = spawnServer(env);
  later(() => server.stop('SIGKILL'));
  return server.ready;
}

describe('faults lose nothing that was acknowledged', () => {
  const onPostgres = { skip: !POSTGRES_URL && 'belongs to the run on PostgreSQL' };
  const onEmbedded = { skip: Boolean(POSTGRES_URL) && 'belongs to the run on the embedded database' };

  it('when PostgreSQL crashes under load, and then the server is killed', onPostgres, async (test) => {
    const later = cleanUpsOf(test);
    const [cluster, DATA_DIR] = [await startCluster(), await temporaryFolder()];
    later(() => Promise.all([cluster.stop(), rm(DATA_DIR, { recursive: true })]));
    const env = { DATA_DIR, DATABASE_URL: cluster.url };
    const server = await start(env, later);
    const { ana, bea, chatId } = await pairOn(server);
    const writer = keepWriting(ana, chatId);
    later(writer.stop);

    await writer.progress();
    await cluster.crash();
    for (const path of ['/feed', '/health']) assert.equal((await bea.get(path)).status, 503);
    await cluster.resume();
    await writer.progress();
    await eventually(async () => (await bea.get('/feed')).status === 200);
    assert.deepEqual(await bea.sees(), [ana.id]);

    await server.stop('SIGKILL');
    await writer.stop();
    await writer.assertNothingLost((await start(env, later)).as(bea));
  });

  it('when the disk fills under the embedded database', onEmbedded, async (test) => {
    const later = cleanUpsOf(test);
    const [storage, DATA_DIR] = [await createStorage(), await temporaryFolder()];
    later(() => Promise.all([storage.remove(), rm(DATA_DIR, { recursive: true })]));
    if (spawnSync('mount', ['-t', 'tmpfs', '-o', 'size=100m', 'tmpfs', DATA_DIR]).status !== 0) {
      return test.skip('needs the right to mount a tmpfs');
    }
    later(() => spawnSync('umount', [DATA_DIR]));
    await cp(storage.env.DATA_DIR, DATA_DIR, { recursive: true });
    const server = await startTestServer({ env: { DATA_DIR }, now: null });
    later(server.close);
    const { ana, bea, chatId } = await pairOn(server);
    const writer = keepWriting(ana, chatId);
    later(writer.stop);

    await writer.progress();
    const ballast = join(DATA_DIR, 'ballast');
    await assert.rejects(writeFile(ballast, Buffer.alloc(100 * 2 ** 20)), { code: 'ENOSPC' });
    // Its log now needs a new file, which makes PostgreSQL abort. The writers may be refused before they log anything.
    await sql`select pg_switch_wal(), pg_logical_emit_message(true, 'test', 'filler')`
      .execute(server.app().db)
      .catch(() => {});
    await eventually(() => writer.refusals.length && server.logs.join().includes('will start again'), 90_000);
    assert.equal((await bea.upload('/media/photo', await plainPhoto())).status, 503);

    await rm(ballast);
    await writer.progress();
    await writer.stop();
    assert.equal((await bea.upload('/media/photo', await plainPhoto())).status, 200);
    assert.deepEqual(await bea.sees(), [ana.id]);
    await writer.assertNothingLost(bea);
  });
});
