import assert from 'node:assert/strict';
import { rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { it } from 'node:test';

import { matchedPair } from './support/chat.js';
import { createClient } from './support/client.js';
import { runScript } from './support/commands.js';
import { plainPhoto } from './support/members.js';
import { startTestServer } from './support/start.js';
import { POSTGRES_URL, createStorage } from './support/storage.js';

it('restores members, chats, the feed, photos and the secret from a backup, and never overwrites', async (test) => {
  const [original, spare] = await Promise.all([startTestServer(), createStorage()]);
  let restored;
  test.after(async () => {
    await Promise.all([original.close(), restored?.close()]);
    await spare.remove();
  });
  const { dataDir, databaseUrl = '' } = original.app().settings;
  const from = { DATA_DIR: dataDir, DATABASE_URL: databaseUrl };
  const to = { ...spare.env, DATA_DIR: join(spare.env.DATA_DIR, 'restored') };
  const folder = join(spare.env.DATA_DIR, 'backup');
  async function assertRefused(name, env, sentence) {
    const { failed, output } = await runScript(name, env, folder);
    assert.ok(failed);
    assert.match(output, sentence);
  }

  const { ana, bea, chatId } = await matchedPair(original);
  await ana.say(chatId, 'See you at nine');
  const { url: photoUrl } = (await ana.upload('/media/photo', await plainPhoto())).body;
  const { body: photo } = await ana.get(photoUrl);
  if (!POSTGRES_URL) {
    await assertRefused('backup', from, /^Stop the server first/);
    await original.stop();
  }
  assert.match((await runScript('backup', from, folder)).output, /6 media files and the secret/);
  assert.equal((await stat(folder)).mode & 0o077, 0);

  await Promise.all([
    assertRefused('backup', from, /isn't empty/),
    assertRefused('restore', from, /never overwrites/),
    assertRefused('restore', { ...to, SECRET_KEY: 'another-secret-that-is-long-enough' }, /isn't the backup's/),
  ]);
  assert.match((await runScript('restore', to, folder)).output, /^Copied/);

  restored = await startTestServer({ env: to });
  const beaAgain = createClient(restored.url, bea.token);
  const seen = async () => (await beaAgain.ok.get('/feed')).people.map(({ id }) => id);
  assert.equal((await beaAgain.ok.get(`/chats/${chatId}/messages`)).messages[0].body, 'See you at nine');
  // The old link opens only under the old secret.
  assert.deepEqual((await beaAgain.get(photoUrl)).body, photo);
  assert.deepEqual(await seen(), [ana.id]);
  await createClient(restored.url, ana.token).ok.put('/status', { active: false });
  assert.deepEqual(await seen(), []);

  await rm(join(folder, 'media'), { recursive: true });
  await assertRefused('restore', to, /Files are missing/);
});
