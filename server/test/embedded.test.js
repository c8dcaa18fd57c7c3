import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { after, describe, it } from 'node:test';

import { eventually } from './support/client.js';
import { spawnServer } from './support/process.js';
import { startTestServer } from './support/start.js';
import { POSTGRES_URL, createStorage, temporaryFolder } from './support/storage.js';

const START_MS = 120_000;

describe('the embedded database', { skip: Boolean(POSTGRES_URL) && 'this run is on PostgreSQL' }, () => {
  const cleanUps = [];
  after(async () => {
    for (const cleanUp of cleanUps.reverse()) await cleanUp();
  });
  function start(env, options) {
    const server = spawnServer(env, options);
    cleanUps.push(() => server.stop('SIGKILL'));
    return server;
  }
  async function storage() {
    const { env, remove } = await createStorage();
    cleanUps.push(remove);
    return env;
  }

  it('opens after a kill during its creation', async () => {
    const DATA_DIR = await temporaryFolder();
    cleanUps.push(() => rm(DATA_DIR, { recursive: true }));
    const killed = start({ DATA_DIR });
    await eventually(() => existsSync(join(DATA_DIR, 'database.new')), START_MS);
    await killed.stop('SIGKILL');

    const server = await start({ DATA_DIR }).ready;
    assert.equal((await server.stranger.get('/health')).status, 200);
    assert.equal(await server.stop(), 0);
  });

  it('turns a second server away, and keeps every acknowledged write through a kill', async () => {
    const env = await storage();
    const first = await start(env).ready;
    const second = start(env);
    assert.equal(await second.exited, 1);
    assert.match(second.output, /Another server is already using/);

    const member = await first.member();
    let acknowledged = 0;
    const writing = (async () => {
      for (;;)
        acknowledged = Number((await member.ok.patch('/profile', { bio: String(acknowledged + 1) })).profile.bio);
    })().catch(() => {});
    await eventually(() => acknowledged > 20, START_MS);
    await first.stop('SIGKILL');
    await writing;

    const restarted = await start(env).ready;
    assert.ok(Number((await restarted.as(member).ok.get('/me')).profile.bio) >= acknowledged);
    await restarted.stop();
  });

  it(
    'syncs its log to disk at each commit',
    { skip: spawnSync('strace', ['true']).status !== 0 && 'needs strace' },
    async () => {
      const env = await storage();
      const trace = join(env.DATA_DIR, 'trace');
      // With -D the server itself is the child, so that signals reach it.
      const wrapper = ['strace', '-D', '-f', '-y', '--seccomp-bpf', '-e', 'trace=fsync', '-o', trace];
      const server = await start(env, { wrapper }).ready;
      const member = await server.member();
      const syncs = async () => (await readFile(trace, 'utf8')).split('pg_wal/').length;

      const before = await syncs();
      for (let write = 0; write < 10; write++) await member.ok.patch('/profile', { bio: String(write) });
      assert.ok((await syncs()) - before >= 10);
      await server.stop();
    },
  );

  it('survives an SQL error, leaves the event loop free, and vacuums', async () => {
    const server = await startTestServer();
    cleanUps.push(server.close);
    const pool = server.app().database.separatePool(1);
    const member = await server.member({ at: { lat: 1, lon: 1 } });
    await assert.rejects(pool.query('select $1::int / 0', [1]), /division by zero/);
    assert.deepEqual(await member.sees(), []);

    const slowQuery = pool.query('select pg_sleep(2)').then(() => 'query');
    assert.equal(await Promise.race([slowQuery, server.stranger.get('/config').then(() => 'request')]), 'request');

    await member.goOff();
    await server.app().jobs.run('vacuum');
    const { rows } = await pool.query("select reltuples from pg_class where relname = 'statuses'");
    assert.equal(rows[0].reltuples, 1);
  });
});
