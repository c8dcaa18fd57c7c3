import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { eventually } from './support/client.js';
import { matchUp, plainPhoto } from './support/members.js';
import { freshPlace } from './support/places.js';
import { serverForFile } from './support/server.js';

const server = serverForFile();

const crowd = (count, options) => Promise.all(Array.from({ length: count }, () => server.member(options)));
const moderator = () => server.member({ email: 'moderator@example.com', step: 'age' });
const report = (reporter, { id }, rest) =>
  reporter.ok.post('/reports', { targetType: 'profile', targetId: id, reason: 'spam', ...rest });
const queue = async () => (await (await moderator()).ok.get('/moderation/reports')).reports;
const reportsOn = async ({ id }) => (await queue()).filter(({ targetId }) => targetId === id);
const judge = async ({ id }, action) => (await moderator()).post(`/moderation/reports/${id}`, { action });
const standing = async (member) => (await member.get('/me')).status;

async function reportedBy(count, options) {
  const [accused, ...reporters] = await crowd(count + 1, options);
  await Promise.all(reporters.map((reporter) => report(reporter, accused)));
  return { accused, reporters, reports: await reportsOn(accused) };
}

test('the blocked list shows only whom you blocked, and unblocking restores neither pings nor the match', async () => {
  const [ana, ben] = await crowd(2, { at: freshPlace(), name: 'Sam Sample' });
  await matchUp(ana, ben);
  await ana.ok.post('/blocks', { userId: ben.id });
  const { people } = await ana.ok.get('/blocks');
  assert.deepEqual(
    people.map(({ id, firstName }) => [id, firstName]),
    [[ben.id, 'Sam']],
  );
  assert.deepEqual((await ben.ok.get('/blocks')).people, []);

  await ben.ok.delete(`/blocks/${ana.id}`);
  assert.deepEqual(await ben.sees(), []);

  await ana.ok.delete(`/blocks/${ben.id}`);
  assert.deepEqual((await ana.ok.get('/blocks')).people, []);
  assert.deepEqual(await ben.sees(), [ana.id]);
  assert.equal((await ana.ok.get(`/people/${ben.id}`)).ping, 'none');
});

test('blocking back shows nothing of the blocker until they unblock', async () => {
  const [ana, ben] = await crowd(2);
  const listOf = async (member) => (await member.ok.get('/blocks')).people.map(({ id }) => id);
  await ana.ok.post('/blocks', { userId: ben.id });
  server.clock.advance(1000);
  await ben.ok.post('/blocks', { userId: ana.id });
  assert.deepEqual([await listOf(ana), await listOf(ben)], [[ben.id], []]);
  await ana.ok.delete(`/blocks/${ben.id}`);
  assert.deepEqual(await listOf(ben), [ana.id]);
});

test('three different reporters suspend, even at the same moment; one reporter three times does not', async () => {
  const at = freshPlace();
  const [accused, onlooker, ...reporters] = await crowd(5, { at });
  const socket = await accused.connect();
  for (let again = 0; again < 3; again++) await report(reporters[0], accused);
  assert.equal(await standing(accused), 200);
  assert.ok(!(await reporters[0].sees()).includes(accused.id));
  assert.ok((await onlooker.sees()).includes(accused.id));

  await Promise.all(reporters.slice(1).map((reporter) => report(reporter, accused)));
  const { status, body } = await accused.get('/me');
  assert.deepEqual([status, body.code], [403, 'suspended']);
  assert.ok(!(await onlooker.sees()).includes(accused.id));
  assert.equal((await onlooker.get(`/people/${accused.id}`)).status, 404);
  await eventually(() => socket.disconnected);
  await assert.rejects(accused.connect());
});

test('deleting an account and coming back does not make a second reporter', async () => {
  const accused = await server.member();
  for (let round = 0; round < 3; round++) {
    const reporter = await server.member({ email: 'again@example.com' });
    await report(reporter, accused);
    await reporter.ok.delete('/me');
  }
  assert.equal(await standing(accused), 200);
  assert.equal((await reportsOn(accused)).length, 3);
});

test('dismissing to below three lifts an automatic suspension, and the member stays off and hidden from reporters', async () => {
  const at = freshPlace();
  const { accused, reporters, reports } = await reportedBy(4, { at });
  await judge(reports[0], 'dismiss');
  assert.equal(await standing(accused), 403);
  await judge(reports[1], 'dismiss');
  assert.equal((await accused.ok.get('/me')).status.active, false);

  await accused.goOn(at);
  for (const reporter of reporters) assert.ok(!(await reporter.sees()).includes(accused.id));
  const [{ accused: dossier }] = await reportsOn(accused);
  assert.deepEqual(
    dossier.history.map(({ action }) => action),
    ['auto_lift', 'dismiss', 'dismiss', 'auto_suspend'],
  );
  assert.equal(dossier.history[1].moderator, 'moderator@example.com');
  assert.equal(dossier.openReports, 2);
});

test("a moderator's suspension outlasts dismissals, until a moderator reinstates", async () => {
  const { accused, reports } = await reportedBy(3);
  await judge(reports[0], 'suspend');
  for (const rest of reports.slice(1)) await judge(rest, 'dismiss');
  assert.match((await accused.get('/me')).body.message, /A moderator suspended/);

  const mod = await moderator();
  const { people } = await mod.ok.get('/moderation/suspensions');
  assert.equal(people.find(({ id }) => id === accused.id).suspendedBy, 'moderator');
  await mod.ok.delete(`/moderation/suspensions/${accused.id}`);
  assert.equal(await standing(accused), 200);
  assert.equal((await mod.delete(`/moderation/suspensions/${accused.id}`)).status, 409);
});

test('a report keeps its evidence after the profile changes, and is decided once', async () => {
  const [accused, reporter] = await crowd(2, { bio: '<b>rude</b>' });
  await accused.ok.post('/blocks', { userId: reporter.id });
  await report(reporter, accused, { note: 'See the bio' });
  await accused.ok.patch('/profile', { bio: 'polite' });

  const [filed] = await reportsOn(accused);
  assert.deepEqual([filed.evidence.text.bio, filed.note], ['<b>rude</b>', 'See the bio']);
  assert.equal((await server.stranger.get(filed.evidence.photoUrls[0])).status, 200);
  const verdicts = await Promise.all([judge(filed, 'dismiss'), judge(filed, 'dismiss')]);
  assert.deepEqual(verdicts.map(({ status }) => status).sort(), [200, 409]);
});

test('removing a profile sends its owner back to setup, and a second report spares the new one', async () => {
  const { accused, reports } = await reportedBy(2, { at: freshPlace() });
  const { profile } = await accused.ok.get('/me');
  await judge(reports[0], 'remove');
  const me = await accused.ok.get('/me');
  assert.deepEqual([me.step, me.status.active], ['profile', false]);
  assert.ok(server.mailbox.messages.some(({ to, raw }) => to.includes(accused.email) && /was removed/.test(raw)));

  const { name, intents, gender, city, timezone } = profile;
  const setUp = (photoKeys) => accused.post('/profile', { name, bio: '', intents, gender, city, timezone, photoKeys });
  assert.equal((await setUp(profile.photoKeys)).status, 400);
  await setUp([(await accused.upload('/media/photo', await plainPhoto())).body.photoKey]);
  await judge(reports[1], 'remove');
  assert.equal((await accused.ok.get('/me')).step, 'ready');
});

test('upheld reports keep an automatic suspension until the last is decided', async () => {
  const { accused, reports } = await reportedBy(3);
  for (const upheld of reports) {
    assert.equal(await standing(accused), 403);
    await judge(upheld, 'remove');
  }
  assert.equal(await standing(accused), 200);
});

test('the queue puts suspended and underage cases first, and otherwise the oldest', async () => {
  const [reporter, older, newer, minor] = await crowd(4);
  await report(reporter, older);
  server.clock.advance(1000);
  await report(reporter, newer);
  await report(reporter, minor, { reason: 'underage' });
  server.clock.advance(1000);
  const { accused } = await reportedBy(3);
  const expected = [minor.id, accused.id, older.id, newer.id];
  const order = new Set((await queue()).map(({ targetId }) => targetId).filter((id) => expected.includes(id)));
  assert.deepEqual([...order], expected);
});

test('only moderators moderate, and never a report about themselves', async () => {
  const { reporters, reports, accused } = await reportedBy(1);
  const calls = [
    ['GET', '/moderation/reports'],
    ['GET', '/moderation/suspensions'],
    ['POST', `/moderation/reports/${reports[0].id}`, { action: 'suspend' }],
    ['DELETE', `/moderation/suspensions/${accused.id}`],
  ];
  for (const call of calls) {
    assert.equal((await reporters[0].request(...call)).status, 403);
    assert.equal((await server.stranger.request(...call)).status, 401);
  }
  assert.equal((await judge(reports[0], 'ban')).status, 400);
  assert.equal((await judge({ id: randomUUID() }, 'dismiss')).status, 404);

  const mod = await server.member({ email: 'moderator@example.com' });
  await report(reporters[0], mod);
  assert.deepEqual(await reportsOn(mod), []);
  const own = await server.app().db.selectFrom('reports').select('id').where('accusedId', '=', mod.id).execute();
  assert.equal((await judge(own[0], 'dismiss')).status, 404);
});
