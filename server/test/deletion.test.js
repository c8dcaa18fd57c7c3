import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HOUR_MS } from '@tonight/rules/durations';
import { sql } from 'kysely';

import { matchedPair, textMessage } from './support/chat.js';
import { eventually } from './support/client.js';
import { makeClip } from './support/clips.js';
import { matchUp } from './support/members.js';
import { freshPlace } from './support/places.js';
import { serverForFile } from './support/server.js';

const server = serverForFile();

const moderator = () => server.member({ email: 'moderator@example.com', step: 'age' });
const report = (reporter, { id }, note) =>
  reporter.ok.post('/reports', { targetType: 'profile', targetId: id, reason: 'spam', note });

async function runErasure() {
  for (const job of ['erase deleted accounts', 'erase unused photos', 'erase unused videos'])
    await server.app().jobs.run(job);
}

/** The tables in which any of these texts still stands. The feed's change log holds bare ids, for minutes. */
async function tablesHolding(...texts) {
  const { db } = server.app();
  const tables = await sql`select tablename from pg_tables where schemaname = 'public'`.execute(db);
  const holding = [];
  for (const { tablename } of tables.rows.filter((table) => table.tablename !== 'member_changes')) {
    const found = await sql`select 1 from ${sql.table(tablename)} whole where whole::text ~ ${texts.join('|')}`.execute(
      db,
    );
    if (found.rows.length) holding.push(tablename);
  }
  return holding;
}

test('deleting hides the member, ends every sign-in and frees the address at once', async () => {
  const at = freshPlace();
  const [ana, ben] = [await server.member({ at }), await server.member({ at })];
  const otherPhone = await server.member({ email: ana.email, step: 'age' });
  const socket = await otherPhone.connect();
  await matchUp(ana, ben);

  assert.equal((await ana.ok.delete('/me')).id, ana.id);
  assert.deepEqual(await ben.sees(), []);
  assert.equal((await ben.get(`/people/${ana.id}`)).status, 404);
  for (const phone of [ana, otherPhone]) assert.equal((await phone.get('/me')).status, 401);
  await eventually(() => socket.disconnected);

  const returned = await server.member({ email: ana.email, step: 'age' });
  assert.notEqual(returned.id, ana.id);
  await runErasure();
  assert.equal((await returned.ok.get('/me')).step, 'age');
});

test('the job leaves nothing of the member in any table, nor their photos', async () => {
  const at = freshPlace();
  const ana = await server.member({ at, name: 'Quillon', bio: 'Zither player', tier: 'gold' });
  const [ben, cat] = [await server.member({ at }), await server.member({ at })];
  await matchUp(ana, ben);
  await cat.ok.post('/blocks', { userId: ana.id });
  await report(cat, ana);
  await report(ana, cat, 'Xylophone');
  const mod = await moderator();
  for (const { id } of (await mod.ok.get('/moderation/reports')).reports) {
    await mod.ok.post(`/moderation/reports/${id}`, { action: 'dismiss' });
  }
  const { profile } = await ana.ok.get('/me');
  const traces = [ana.id, ana.email, 'Quillon', 'Zither', 'Xylophone', ...profile.photoKeys];
  assert.ok((await tablesHolding(...traces)).includes('profiles'));

  await ana.ok.delete('/me');
  await runErasure();
  assert.deepEqual(await tablesHolding(...traces), []);
  assert.equal((await server.stranger.get(profile.photoUrls[0])).status, 404);
});

test('evidence in an open report outlives the account, until the report is decided', async () => {
  const [ana, ben] = [await server.member({ bio: 'Ocarina' }), await server.member()];
  await report(ben, ana);
  await ana.ok.delete('/me');
  await runErasure();

  const mod = await moderator();
  const filed = (await mod.ok.get('/moderation/reports')).reports.find(({ targetId }) => targetId === ana.id);
  assert.deepEqual([filed.accused, filed.evidence.text.bio], [null, 'Ocarina']);
  assert.equal((await server.stranger.get(filed.evidence.photoUrls[0])).status, 200);

  await mod.ok.post(`/moderation/reports/${filed.id}`, { action: 'remove' });
  await runErasure();
  assert.deepEqual(await tablesHolding(ana.id, 'Ocarina'), []);
  assert.equal((await server.stranger.get(filed.evidence.photoUrls[0])).status, 404);
});

test("a suspended member can delete the account, but can't start again", async () => {
  const ana = await server.member();
  for (let reporters = 0; reporters < 3; reporters++) await report(await server.member(), ana);
  await ana.ok.delete('/me');
  await runErasure();
  assert.deepEqual(await tablesHolding(ana.email), []);

  await server.stranger.ok.post('/auth/code', { email: ana.email });
  const proof = { email: ana.email, code: server.mailbox.codeFor(ana.email) };
  const { status, body } = await server.stranger.post('/auth/signin', proof);
  assert.deepEqual([status, body.code], [403, 'suspended']);
});

test('an account can be deleted halfway through sign-up', async () => {
  for (const step of ['age', 'profile']) {
    const newcomer = await server.member({ step });
    await newcomer.ok.delete('/me');
    await runErasure();
    assert.deepEqual(await tablesHolding(newcomer.id, newcomer.email), []);
  }
});

test("a member's messages, videos, plans and squads go too", async () => {
  const { ana, bea, chatId, at } = await matchedPair(server);
  const { videoKey } = (await ana.upload('/media/video', await makeClip(1))).body;
  await ana.socket.emitWithAck('message:send', { ...textMessage(chatId), type: 'video', videoKey });
  await ana.say(chatId, 'Theremin');
  const startsAt = new Date(server.clock.now().getTime() + HOUR_MS);
  const draft = { title: 'Dulcimer', category: 'music', placeName: 'Bar', ...at, startsAt, capacity: 2 };
  await bea.ok.post(`/plans/${(await ana.ok.post('/plans', draft)).id}/join`);
  const squad = await ana.ok.post('/squads', { name: 'Friday' });
  await bea.ok.post('/squads/join', { inviteCode: squad.inviteCode });
  await ana.say(squad.chatId, 'Sackbut');

  await ana.ok.delete('/me');
  assert.deepEqual(await bea.chatIds(), [squad.chatId]);
  assert.deepEqual(await bea.reads(squad.chatId), []);
  await runErasure();
  assert.deepEqual(await tablesHolding(ana.id, videoKey, 'Theremin', 'Dulcimer', 'Sackbut'), []);
  assert.equal(await server.app().media.sizeOf(videoKey), null);
});
