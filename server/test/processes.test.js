import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';

import pg from 'pg';

import { eventually } from './support/client.js';
import { freshPlace } from './support/places.js';
import { daytimeZone, spawnServer } from './support/process.js';
import { POSTGRES_URL, createStorage, queryOnce } from './support/storage.js';

const TRIES = 500;

describe('several processes on one PostgreSQL', { skip: !POSTGRES_URL && 'needs TEST_DATABASE_URL' }, () => {
  let storage, one, two;
  const sql = (statement, values) => queryOnce(storage.env.DATABASE_URL, statement, values);
  const sees = async (member) => (await member.ok.get('/feed?radiusKm=50')).people;

  /** A viewer who calls the second process, and others who call the first. */
  async function gathering(others) {
    const at = freshPlace();
    const members = [];
    for (let made = 0; made <= others; made++) members.push(await one.member({ at, timezone: daytimeZone() }));
    return { at, self: members[0], viewer: two.as(members[0]), others: members.slice(1) };
  }

  before(async () => {
    storage = await createStorage();
    // Together, on an empty database and an empty folder, so that migrations and the secret race.
    [one, two] = [spawnServer(storage.env), spawnServer(storage.env)];
    await Promise.all([one.ready, two.ready]);
  });
  after(async () => {
    assert.deepEqual(await Promise.all([one.stop(), two.stop()]), [0, 0]);
    await storage.remove();
  });

  it(`give no stale reply in ${TRIES} tries, with commits landing out of order`, async () => {
    const { at, viewer, others } = await gathering(2);
    const [quick, slow] = others;
    const held = new pg.Client(storage.env.DATABASE_URL);
    await held.connect();
    const noteOf = (cards, { id }) => cards.find((card) => card.id === id)?.note;

    for (let attempt = 0; attempt < TRIES; attempt++) {
      // This transaction is logged first and commits last.
      await held.query('begin');
      await held.query('update statuses set note = $1 where user_id = $2', [`slow ${attempt}`, slow.id]);
      const note = attempt % 2 ? `quick ${attempt}` : undefined;
      await (note ? quick.goOn(at, { note }) : quick.goOff());

      const during = await sees(viewer);
      assert.equal(noteOf(during, quick), note);
      assert.notEqual(noteOf(during, slow), `slow ${attempt}`);
      // A read that is already under way must not be the one that answers the next.
      const underWay = sees(viewer);
      await held.query('commit');
      assert.equal(noteOf(await sees(viewer), slow), `slow ${attempt}`);
      await underWay;
    }
    await held.end();
  });

  it("show each other's tiers, pings, blocks and sign-outs in the next reply, and share sockets and photos", async () => {
    const { self, viewer, others } = await gathering(2);
    const socket = await viewer.connect();
    await socket.emitWithAck('feed:watch', { withinKm: 5 });

    await self.grant('platinum');
    assert.equal((await viewer.ok.get('/feed?radiusKm=50')).radiusKm, 50);
    await others[0].ok.post('/pings', { toId: self.id });
    const [card] = (await viewer.ok.get('/pings')).people;
    assert.deepEqual([card.id, (await self.get(card.photoUrl)).status], [others[0].id, 200]);
    await self.ok.post('/pings', { toId: others[0].id });
    await eventually(() => socket.heard('match:new').length && socket.heard('feed:changed').length);

    await others[1].ok.post('/blocks', { userId: self.id });
    assert.deepEqual(
      (await sees(viewer)).map(({ id, ping }) => [id, ping]),
      [[others[0].id, 'matched']],
    );
    await self.ok.post('/auth/signout');
    assert.equal((await viewer.get('/feed')).status, 401);
    await eventually(() => socket.disconnected);
  });

  it('reload after falling behind the pruning', async () => {
    const { viewer, others } = await gathering(1);
    assert.equal((await sees(viewer)).length, 1);
    two.child.kill('SIGSTOP');
    await others[0].goOff();
    await sql(
      `with gone as (delete from member_changes returning xid) update member_changes_pruned set through = (select max(xid) from gone)`,
    );
    two.child.kill('SIGCONT');
    assert.deepEqual(await sees(viewer), []);
  });

  it('reload when the tables are restored under them', async () => {
    const { viewer, others } = await gathering(1);
    assert.equal((await sees(viewer)).length, 1);
    // A restore fires no triggers, and can bring transaction ids from another server's future.
    await sql(`
      set session_replication_role = replica;
      create temporary table backup as select * from statuses where user_id <> '${others[0].id}';
      truncate statuses;
      insert into statuses select * from backup;
      update member_changes_pruned set through = '999999999999'`);
    assert.deepEqual(await sees(viewer), []);
    await others[0].goOn(freshPlace());
    assert.deepEqual(await sees(viewer), []);
  });

  it('fail plainly without the database, and recover by themselves', async () => {
    const { viewer, others } = await gathering(1);
    const socket = await viewer.connect();
    const name = new URL(storage.env.DATABASE_URL).pathname.slice(1);
    const admit = (allowed) => queryOnce(POSTGRES_URL, `alter database ${name} allow_connections ${allowed}`);
    await admit(false);
    await queryOnce(POSTGRES_URL, 'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1', [
      name,
    ]);
    for (const path of ['/feed', '/me', '/health']) {
      const { status, body } = await viewer.get(path);
      assert.deepEqual([status, body.code], [503, 'unavailable']);
    }

    await admit(true);
    // It may have missed events, so it is sent off to reconnect and catch up.
    await eventually(() => socket.disconnected);
    await others[0].goOff();
    assert.deepEqual(await sees(viewer), []);
  });
});
