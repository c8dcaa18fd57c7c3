import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { sql } from 'kysely';

import { pruneChangeLog } from '../feed/changeLog.js';
import { eventually } from './support/client.js';
import { freshPlace } from './support/places.js';
import { serverForFile } from './support/server.js';

describe('the change log', () => {
  const server = serverForFile();
  const logged = async () => (await server.app().db.selectFrom('memberChanges').select('userId').execute()).length;

  it('keeps recent rows, drops old ones, and loses no change by it', async () => {
    const at = freshPlace();
    const [viewer, other] = [await server.member({ at }), await server.member({ at })];
    assert.deepEqual(await viewer.sees(), [other.id]);
    await server.app().jobs.run('prune the change log');
    assert.ok((await logged()) > 0);

    await other.goOff();
    // Rows wait for any transaction that is older than they are.
    await eventually(async () => !(await pruneChangeLog(server.app().db, 0)) && (await logged()) === 0);
    assert.deepEqual(await viewer.sees(), []);
  });

  it('is passed over for a reload when more than 50,000 members have changed at once', async () => {
    const at = freshPlace();
    const [viewer, other] = [await server.member({ at }), await server.member({ at })];
    assert.deepEqual(await viewer.sees(), [other.id]);
    const { db, feed } = server.app();
    const before = feed.people;

    await sql`
      with switched_off as (delete from statuses where user_id = ${other.id})
      insert into member_changes (user_id) select gen_random_uuid() from generate_series(1, 50000)`.execute(db);
    assert.deepEqual(await viewer.sees(), []);
    assert.notEqual(feed.people, before);
  });
});
