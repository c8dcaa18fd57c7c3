import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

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
});
