import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { MINUTE_MS } from '@tonight/rules/durations';

import { eventually } from './support/client.js';
import { freshPlace, kmNorthOf } from './support/places.js';
import { serverForFile } from './support/server.js';

describe('live signals', () => {
  const server = serverForFile();

  /** `signals(action)` watches afresh, so no throttle is pending, and says whether the action caused a signal. */
  async function watcherAt(at, withinKm, options) {
    const member = await server.member({ at, ...options });
    const socket = await member.connect();
    async function signals(action) {
      await socket.emitWithAck('feed:watch', { withinKm });
      const before = socket.heard('feed:changed').length;
      await action();
      // A reply follows a catch-up, and an acknowledgement follows whatever that sent.
      await member.get('/feed');
      await server.app().jobs.run('drop people whose time is up');
      await socket.emitWithAck('feed:unwatch');
      return socket.heard('feed:changed').length > before;
    }
    return { member, socket, signals };
  }

  it('come when someone visible arrives, changes, leaves, expires or blocks', async () => {
    const at = freshPlace();
    const { member, signals } = await watcherAt(at, 5);
    const other = await server.member();
    const endsAt = new Date(server.clock.now().getTime() + 5 * MINUTE_MS);
    const actions = [
      () => other.goOn(at),
      () => other.ok.put('/status', { note: 'New' }),
      () => other.ok.put('/status', kmNorthOf(at, 2)),
      () => other.goOff(),
      () => other.goOn(at, { endsAt }),
      () => server.clock.set(endsAt),
      () => other.goOn(at),
      () => other.ok.post('/blocks', { userId: member.id }),
    ];
    for (const action of actions) assert.ok(await signals(action), String(action));
  });

  it("don't come for what the watcher isn't shown", async () => {
    const at = freshPlace();
    const { signals } = await watcherAt(at, 50, { intents: ['friends'] });
    const [near, third] = [await server.member({ at }), await server.member({ at })];
    const actions = [
      () => server.member({ at, intents: ['dating'] }),
      () => server.member({ at: kmNorthOf(at, 8) }),
      () => near.ok.post('/pings', { toId: third.id }),
      () => near.ok.put('/status', { radiusKm: 2, endsAt: '2027-01-07T04:00:00Z' }),
      () => near.goOn(at),
      () => near.grant('gold'),
    ];
    for (const action of actions) assert.equal(await signals(action), false, String(action));
  });

  it('reach only as far as the watch, except for a ping', async () => {
    const at = freshPlace();
    const { member, signals } = await watcherAt(at, 1);
    const far = await server.member({ tier: 'platinum' });
    assert.equal(await signals(() => far.goOn(kmNorthOf(at, 3))), false);
    await far.goOn(kmNorthOf(at, 40));
    assert.ok(await signals(() => far.ok.post('/pings', { toId: member.id })));
  });

  it("don't come while the watcher is off", async () => {
    const at = freshPlace();
    const { member, signals } = await watcherAt(at, 5);
    await member.goOff();
    assert.equal(await signals(() => server.member({ at })), false);
  });

  it('come unasked, carry nothing, and are merged during a burst', async () => {
    const at = freshPlace();
    const { socket } = await watcherAt(at, 5);
    const other = await server.member();
    await socket.emitWithAck('feed:watch', { withinKm: 5 });
    const started = performance.now();
    await other.goOn(at);
    await eventually(() => socket.heard('feed:changed').length === 1);
    for (let change = 0; change < 20; change++) {
      await other.ok.put('/status', { note: `Note ${change}` });
      await other.ok.get('/feed');
    }
    await eventually(() => socket.heard('feed:changed').length > 1);
    assert.ok(socket.heard('feed:changed').length <= 1 + (performance.now() - started) / 1000);
    assert.ok(socket.heard('feed:changed').every((payload) => payload === undefined));
  });

  it('need a good token and a good payload, and end at sign-out', async () => {
    await assert.rejects(server.stranger.connect(), /Sign in/);
    const { member, socket } = await watcherAt(freshPlace(), 5);
    assert.equal((await socket.emitWithAck('feed:watch', { withinKm: 'far' })).error.code, 'invalid');
    await member.ok.post('/auth/signout');
    await eventually(() => socket.disconnected);
  });
});
