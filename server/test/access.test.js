import assert from 'node:assert/strict';
import { subscribe } from 'node:diagnostics_channel';
import { describe, it } from 'node:test';

import { online } from './support/chat.js';
import { eventually } from './support/client.js';
import { matchUp } from './support/members.js';
import { freshPlace } from './support/places.js';
import { hostPlan, planDetails } from './support/plans.js';
import { EVENTS, ROUTES, callRoute, nobodysThings } from './support/routeTable.js';
import { serverForFile } from './support/server.js';

const LISTS_OF_THE_HIDDEN = ['GET /blocks', 'GET /matches/past'];

const served = new Set();
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url }) => method !== 'HEAD' && served.add(`${method} ${url}`)),
);
const routesOf = (...kinds) => Object.keys(ROUTES).filter((route) => kinds.includes(ROUTES[route].kind));
const answerOf = ({ status, body }) => ({ status, body });

describe('every route and socket event', () => {
  const server = serverForFile();

  /** An owner, and an insider who is their match, plan guest and squad mate. */
  async function scene() {
    const at = freshPlace();
    const [owner, insider, friend] = await Promise.all([1, 2, 3].map(() => server.member({ at }).then(online)));
    const match = await matchUp(owner, insider);
    await matchUp(owner, friend);
    const { message } = await owner.say(match.chatId, 'Hi');
    await insider.say(match.chatId, 'Hi');
    const plan = await hostPlan(server, owner, at, { guests: [insider] });
    const { id: squad, inviteCode } = await owner.ok.post('/squads', { name: 'Friday' });
    await insider.ok.post('/squads/join', { inviteCode });
    const night = await owner.ok.post(`/squads/${squad}/nights`, { userId: friend.id });
    const things = { person: owner.id, chat: match.chatId, message: message.id, match: match.id, plan: plan.id };
    return {
      owner,
      insider,
      things: { ...things, squad, inviteCode, night: night.id, planDetails: planDetails(server, at) },
    };
  }

  /** The owner's things answer just as things that don't exist do, and nothing of the caller's own mentions them. */
  async function assertShutOut(caller, things) {
    for (const route of routesOf('theirs')) {
      const answer = answerOf(await callRoute(caller, route, things));
      assert.equal(answer.status, 404, route);
      assert.deepEqual(answer, answerOf(await callRoute(caller, route, nobodysThings(things))), route);
    }
    for (const [event, { kind, body }] of Object.entries(EVENTS)) {
      const answer = await caller.socket.emitWithAck(event, body?.(things));
      assert.deepEqual(answer, await caller.socket.emitWithAck(event, body?.(nobodysThings(things))), event);
      if (kind === 'own') assert.deepEqual(answer, {}, event);
    }
    for (const route of routesOf('own')) {
      const { status, body } = await callRoute(caller, route, things);
      assert.ok(
        status < 500 && (LISTS_OF_THE_HIDDEN.includes(route) || !JSON.stringify(body).includes(things.person)),
        route,
      );
    }
    for (const route of routesOf('moderator'))
      assert.equal((await callRoute(caller, route, things)).status, 403, route);
    for (const route of routesOf('operator')) assert.equal((await callRoute(caller, route, things)).status, 401, route);
    for (const route of routesOf('safety')) assert.equal((await callRoute(caller, route, things)).status, 200, route);
  }

  async function assertAllRefused(caller, things, status, kinds = ['own', 'theirs', 'safety', 'moderator']) {
    for (const route of routesOf(...kinds))
      assert.equal((await callRoute(caller, route, things)).status, status, route);
    await assert.rejects(caller.connect(), ({ data }) => data.status === status);
    if (caller.socket) await eventually(() => caller.socket.disconnected);
  }

  async function assertGoneFor(owner, { id }, things) {
    assert.equal((await owner.get(`/people/${id}`)).status, 404);
    assert.equal((await owner.post('/pings', { toId: id })).status, 404);
    assert.equal((await owner.say(things.chat, 'Still there?')).error.code, 'not_found');
    for (const route of routesOf('own', 'theirs').filter(
      (name) => name.startsWith('GET') && !LISTS_OF_THE_HIDDEN.includes(name),
    )) {
      assert.ok(!JSON.stringify((await callRoute(owner, route, things)).body).includes(id), route);
    }
  }

  it('is in the table', () => {
    const listed = Object.keys(ROUTES).map((route) => route.split('?')[0]);
    assert.deepEqual(
      [...served].filter((route) => !listed.includes(route)),
      [],
    );
  });

  it('shows an insider the things that the rest are refused', async () => {
    const { insider, things } = await scene();
    for (const route of routesOf('theirs').filter((name) => name.startsWith('GET'))) {
      assert.equal((await callRoute(insider, route, things)).status, 200, route);
    }
  });

  it('is closed without a token', async () => {
    await assertAllRefused(server.stranger, (await scene()).things, 401, [
      'own',
      'leaving',
      'theirs',
      'safety',
      'moderator',
      'operator',
    ]);
  });

  it('gives a stranger nothing private', async () => {
    const { owner, things } = await scene();
    // A plan is public, and a squad's code is its invitation, so the stranger has neither.
    const { plan, inviteCode } = nobodysThings(things);
    const stranger = await server.member({ at: freshPlace() }).then(online);
    await assertShutOut(stranger, { ...things, plan, inviteCode });
    for (const route of ['PUT /plans/:id', 'POST /plans/:id/cancel']) {
      assert.ok([403, 404].includes((await callRoute(stranger, route, things)).status), route);
    }
    assert.equal((await owner.ok.get(`/plans/${things.plan}`)).state, 'open');
  });

  for (const blocker of ['owner', 'insider']) {
    it(`gives nothing across a block by the ${blocker}`, async () => {
      const { owner, insider, things } = await scene();
      const [from, to] = blocker === 'owner' ? [owner, insider] : [insider, owner];
      await from.ok.post('/blocks', { userId: to.id });
      await assertGoneFor(owner, insider, things);
      await assertShutOut(insider, things);
    });
  }

  it('hides a member whose profile a moderator removed, and breaks nothing for those who knew them', async () => {
    const { owner, insider, things } = await scene();
    await (await server.member()).ok.post('/reports', { targetType: 'profile', targetId: owner.id, reason: 'spam' });
    const moderator = await server.member({ email: 'moderator@example.com', step: 'age' });
    const { reports } = await moderator.ok.get('/moderation/reports');
    const { id } = reports.find(({ targetId }) => targetId === owner.id);
    await moderator.ok.post(`/moderation/reports/${id}`, { action: 'remove' });

    await assertGoneFor(insider, owner, things);
    for (const route of routesOf('theirs')) assert.ok((await callRoute(insider, route, things)).status < 500, route);
  });

  it('refuses a suspended member everything but leaving', async () => {
    const { owner, insider, things } = await scene();
    const report = { targetType: 'profile', targetId: insider.id, reason: 'threats' };
    for (let reporters = 0; reporters < 3; reporters++) await (await server.member()).ok.post('/reports', report);
    await assertAllRefused(insider, things, 403);
    await assertGoneFor(owner, insider, things);
    assert.equal((await insider.delete('/me')).status, 200);
  });

  it('refuses a deleted member everything', async () => {
    const { owner, insider, things } = await scene();
    await insider.ok.delete('/me');
    await assertAllRefused(insider, things, 401, ['own', 'leaving', 'theirs', 'safety', 'moderator']);
    await assertGoneFor(owner, insider, things);
  });
});
