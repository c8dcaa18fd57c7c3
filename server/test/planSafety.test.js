import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { online } from './support/chat.js';
import { eventually } from './support/client.js';
import { freshPlace } from './support/places.js';
import { hostPlan, membersNamed, namesOf, statusOf, titlesNear } from './support/plans.js';
import { serverForFile } from './support/server.js';
import { inTransaction } from '../platform/database/transaction.js';

const server = serverForFile();

const people = (names, options) => membersNamed(server, names, options);
const announce = (event, facts) =>
  inTransaction(server.app(), (tx) => server.app().lifecycle.announce(event, tx, facts));

async function assertHidden(member, { path, lat, lon }) {
  const missing = await member.get(`/plans/${randomUUID()}`);
  for (const reply of [
    member.get(path),
    ...['join', 'leave', 'cancel'].map((action) => member.post(`${path}/${action}`)),
  ]) {
    assert.deepEqual([(await reply).status, (await reply).body], [404, missing.body]);
  }
  assert.deepEqual([await titlesNear(member, { lat, lon }), (await member.ok.get('/plans/mine')).plans], [[], []]);
}

test('a block between host and guest, from either side, frees the seat and hides the plan', async () => {
  const [host, ana, bea] = await people('Host Ana Bea');
  const plan = await hostPlan(server, host, freshPlace(), { guests: [ana, bea] });
  assert.deepEqual((await host.ok.post('/blocks', { userId: ana.id })).notices, []);
  await bea.ok.post('/blocks', { userId: host.id });
  assert.equal((await host.ok.get(plan.path)).spotsLeft, 3);
  for (const guest of [ana, bea]) await assertHidden(guest, plan);
});

test('neither of a blocked pair sees a plan that the other has joined', async () => {
  const [host, ana, bea, cat] = await people('Host Ana Bea Cat');
  await ana.ok.post('/blocks', { userId: bea.id });
  await cat.ok.post('/blocks', { userId: ana.id });
  const plan = await hostPlan(server, host, freshPlace(), { guests: [ana] });
  for (const outsider of [bea, cat]) await assertHidden(outsider, plan);
});

test('two guests stay, hidden from each other, and only the first to block is told', async () => {
  const [host, ana, bea] = await people('Host Ana Bea');
  const plan = await hostPlan(server, host, freshPlace(), { guests: [ana, bea] });
  assert.match((await ana.ok.post('/blocks', { userId: bea.id })).notices.join(), /Rooftop drinks/);
  assert.deepEqual((await ana.ok.post('/blocks', { userId: bea.id })).notices, []);
  assert.deepEqual((await bea.ok.post('/blocks', { userId: ana.id })).notices, []);
  const seen = await bea.ok.get(plan.path);
  assert.deepEqual([namesOf(seen.attendees), seen.spotsLeft], [['Host', 'Bea'], 1]);

  await online(bea);
  await ana.ok.post(`${plan.path}/leave`);
  await bea.caughtUp();
  assert.deepEqual(bea.socket.heard('plan:changed'), []);
  await assertHidden(ana, plan);
});

test('sharing a plan opens a profile; looking at one does not', async () => {
  const [host, ana, bea] = await people('Host Ana Bea');
  await hostPlan(server, host, freshPlace(), { guests: [ana] });
  assert.deepEqual(
    await Promise.all([ana, bea].map((viewer) => statusOf(viewer.get(`/people/${host.id}`)))),
    [200, 404],
  );
});

test('a report hides the plan and frees the seat; three suspend the host, which hides it from all', async () => {
  const [host, ana, bea, cat, dee] = await people('Host Ana Bea Cat Dee');
  const plan = await hostPlan(server, host, freshPlace(), { guests: [ana, dee] });
  const report = (member) => member.ok.post('/reports', { targetType: 'plan', targetId: plan.id, reason: 'spam' });
  await report(ana);
  await assertHidden(ana, plan);
  assert.deepEqual(namesOf((await host.ok.get(plan.path)).attendees), ['Host', 'Dee']);

  await bea.ok.post('/blocks', { userId: host.id });
  for (const member of [bea, cat]) await report(member);
  await assertHidden(dee, plan);
});

test("a deleted member's plans are cancelled and their seats freed, as are a suspended member's", async () => {
  const [host, ana, bea, cat] = await people('Host Ana Bea Cat');
  const plan = await hostPlan(server, host, freshPlace(), { guests: [ana, bea, cat] });
  await ana.ok.delete('/me');
  await announce('suspended', { userId: cat.id });
  assert.equal((await host.ok.get(plan.path)).spotsLeft, 2);

  await online(bea);
  await host.ok.delete('/me');
  await eventually(() => bea.socket.heard('plan:changed').some(({ change }) => change === 'cancelled'));
  await assertHidden(bea, plan);
});

test('a plan that a moderator removes is gone for everyone', async () => {
  const [host, ana] = await people('Host Ana');
  const plan = await hostPlan(server, host, freshPlace(), { guests: [ana] });
  await announce('contentRemoved', { targetType: 'plan', targetId: plan.id });
  for (const member of [host, ana]) await assertHidden(member, plan);
});
