import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { subscribe } from 'node:diagnostics_channel';
import { test } from 'node:test';

import { HOUR_MS } from '@tonight/rules/durations';

import { matchedPair, online, textMessage } from './support/chat.js';
import { eventually } from './support/client.js';
import { serverForFile } from './support/server.js';

// Every route that the server registers, so that a new one can't be left out.
const routes = [];
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url }) => void routes.push(...[method].flat().map((one) => `${one} ${url}`))),
);
const server = serverForFile({ env: { BILLING: 'local' } });

const OPEN =
  /^(GET \/(app.*|health|config|openapi\.json|legal\/.*|media\/:name|models.*|auth\/provider\/return)?|POST \/auth\/(code|signin|provider))$/;
const OPEN_TO_SUSPENDED = ['POST /auth/signout', 'DELETE /me'];
const guarded = () => routes.filter((route) => !OPEN.test(route) && !/^(HEAD|OPTIONS)/.test(route));

const anyIds = (route) => route.replace(/:\w+/g, randomUUID()).split(' ');

/** Ana and Bea, matched, with a message, a plan, a squad and a Squad night invitation of Ana's between them. */
async function sharedEvening() {
  const { ana, bea, chatId, matchId, at } = await matchedPair(server);
  const { message } = await ana.say(chatId, 'Hello');
  const startsAt = new Date(server.clock.now().getTime() + HOUR_MS);
  const draft = { title: 'Jazz', category: 'music', placeName: 'Bar', ...at, startsAt, capacity: 4 };
  const plan = await ana.ok.post('/plans', draft);
  const squad = await ana.ok.post('/squads', { name: 'Friday' });
  const night = await ana.ok.post(`/squads/${squad.id}/nights`, { userId: bea.id });
  await bea.ok.post(`/plans/${plan.id}/join`);
  await bea.ok.post('/squads/join', { inviteCode: squad.inviteCode });

  const ids = { people: ana.id, matches: matchId, chats: chatId, plans: plan.id, squads: squad.id, nights: night.id };
  const bodies = {
    'POST /chats/:id/read': { until: startsAt },
    'PUT /plans/:id': draft,
    'PUT /squads/:id/state': { state: 'ready' },
    'POST /squads/:id/invite': { userId: ana.id },
    'POST /squads/:id/nights': { userId: ana.id },
    'POST /pings': { toId: ana.id },
    'POST /squads/join': { inviteCode: squad.inviteCode },
  };
  /** Every call that names Ana or something of hers, as `[route, method, path, body]`. */
  const callsOnAna = guarded()
    .filter((route) => (route.includes(':id') && !route.includes('/moderation/')) || route in bodies)
    .map((route) => {
      const [method, path] = route.split(' ');
      return [route, method, path.replace(':id', ids[path.split('/')[1]]).replace(':userId', ana.id), bodies[route]];
    });
  const lists = ['/feed', '/pings', '/chats', `/plans?near=${at.lat},${at.lon}`, '/plans/mine', '/squads'];
  return { ana, bea, chatId, message, callsOnAna, lists };
}

async function assertAllGet(client, tried, status) {
  assert.ok(tried.length > 40);
  for (const route of tried) assert.equal((await client.request(...anyIds(route))).status, status, route);
}

async function assertShutOut(member, { ana, chatId, message, callsOnAna }) {
  assert.ok(callsOnAna.length > 12);
  for (const [route, ...call] of callsOnAna) assert.equal((await member.request(...call)).status, 404, route);
  assert.equal((await member.socket.emitWithAck('message:send', textMessage(chatId, 'Hey'))).error.code, 'not_found');
  await member.socket.emitWithAck('message:state', { id: message.id, state: 'delivered' });
  await ana.caughtUp();
  assert.deepEqual(ana.socket.heard('message:state'), []);
}

async function assertUnlisted(viewer, { id }, lists) {
  for (const list of lists) assert.ok(!JSON.stringify(await viewer.ok.get(list)).includes(id), list);
}

test('without a token, only the open routes answer, and no socket opens', async () => {
  await assertAllGet(server.stranger, guarded(), 401);
  await assert.rejects(server.stranger.connect());
});

test("a member far away can't reach another's profile, chat or squad", async () => {
  const evening = await sharedEvening();
  // A plan is public to members, and a squad's code is its key.
  const callsOnAna = evening.callsOnAna.filter(([route]) => !/\/plans|\/squads\/join/.test(route));
  const outsider = await online(await server.member({ at: { lat: 70, lon: 20 } }));
  await assertShutOut(outsider, { ...evening, callsOnAna });
});

for (const direction of ['blocked by', 'who blocked']) {
  test(`a member ${direction} another reaches nothing of theirs`, async () => {
    const evening = await sharedEvening();
    const { ana, bea, lists } = evening;
    const [blocker, blocked] = direction === 'blocked by' ? [ana, bea] : [bea, ana];
    await blocker.ok.post('/blocks', { userId: blocked.id });
    await assertShutOut(bea, evening);
    await assertUnlisted(bea, ana, lists);
    await assertUnlisted(ana, bea, lists);
  });
}

test('a suspended member gets 403 everywhere but on the ways out, and is in no list', async () => {
  const { ana, bea, lists } = await sharedEvening();
  for (let reporters = 0; reporters < 3; reporters++) {
    await (await server.member()).ok.post('/reports', { targetType: 'profile', targetId: ana.id, reason: 'spam' });
  }
  const closed = guarded().filter((route) => !OPEN_TO_SUSPENDED.includes(route) && !route.includes('/operator/'));
  await assertAllGet(ana, closed, 403);
  await eventually(() => ana.socket.disconnected);
  await assert.rejects(ana.connect());
  await assertUnlisted(bea, ana, lists);
});

test('a deleted member gets 401 everywhere, and is in no list', async () => {
  const { ana, bea, lists } = await sharedEvening();
  await ana.ok.delete('/me');
  await assertAllGet(ana, guarded(), 401);
  await eventually(() => ana.socket.disconnected);
  await assert.rejects(ana.connect());
  await assertUnlisted(bea, ana, lists);
});

test('a member whose profile was removed is in no list, and breaks no screen of those who knew them', async () => {
  const { ana, bea, lists, callsOnAna } = await sharedEvening();
  await (await server.member()).ok.post('/reports', { targetType: 'profile', targetId: ana.id, reason: 'spam' });
  const moderator = await server.member({ email: 'moderator@example.com', step: 'age' });
  const { reports } = await moderator.ok.get('/moderation/reports');
  const { id } = reports.find(({ targetId }) => targetId === ana.id);
  await moderator.ok.post(`/moderation/reports/${id}`, { action: 'remove' });

  await assertUnlisted(bea, ana, lists);
  const readsFirst = callsOnAna.toSorted(([, a], [, b]) => (b === 'GET') - (a === 'GET'));
  for (const [route, ...call] of readsFirst) assert.ok((await bea.request(...call)).status < 500, route);
});
