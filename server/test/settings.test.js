import assert from 'node:assert/strict';
import { it } from 'node:test';

import { readSettings } from '../platform/settings.js';
import { spawnServer } from './support/process.js';
import { createStorage } from './support/storage.js';

it('has safe defaults, and takes an empty value as unset', () => {
  const { host, port, billing, rateLimits, operatorToken, moderatorEmails } = readSettings({ PORT: '', BILLING: ' ' });
  assert.deepEqual(
    [host, port, billing, rateLimits, operatorToken, moderatorEmails],
    ['127.0.0.1', 3000, 'off', 'on', undefined, []],
  );
});

it('reads moderators whatever the case and spaces', () => {
  assert.deepEqual(readSettings({ MODERATOR_EMAILS: ' A@example.com, b@example.com,' }).moderatorEmails, [
    'a@example.com',
    'b@example.com',
  ]);
});

it('names every bad setting, and shows no value', () => {
  assert.throws(
    () => readSettings({ PORT: 'eighty', SECRET_KEY: 'hunter2', DATABASE_URL: 'mysql://x', BILLING: 'yes' }),
    ({ message }) =>
      ['PORT', 'SECRET_KEY', 'DATABASE_URL', 'BILLING'].every((name) => message.includes(name)) &&
      !message.includes('hunter2'),
  );
});

it('refuses unsafe settings in production', () => {
  assert.throws(
    () => readSettings({ NODE_ENV: 'production', BILLING: 'local', RATE_LIMITS: 'off' }),
    /SMTP_URL.*BILLING.*RATE_LIMITS/s,
  );
});

it("stops with a sentence, not a stack, when the database can't be reached", async (test) => {
  const { env, remove } = await createStorage();
  test.after(remove);
  const server = spawnServer({ ...env, DATABASE_URL: `postgres:///tonight?host=${env.DATA_DIR}` });
  assert.equal(await server.exited, 1);
  assert.match(server.output, /^The database can't be opened: .*\n$/);
});

it("stops with a sentence when DATA_DIR can't be written to", async () => {
  const server = spawnServer({ DATA_DIR: import.meta.filename });
  assert.equal(await server.exited, 1);
  assert.match(server.output, /^\S.* can write to \(EEXIST\)\. Check DATA_DIR\.\n$/);
});
