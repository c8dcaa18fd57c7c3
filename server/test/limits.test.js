import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { describe, it } from 'node:test';

import { io } from 'socket.io-client';

import { Allowance } from '../platform/allowance.js';
import { UPLOADS_A_MEMBER } from '../platform/media/upload.js';
import { EVENTS_A_WINDOW, SOCKETS_A_MEMBER } from '../platform/sockets.js';
import { REQUESTS_A_NETWORK, REQUESTS_A_TOKEN } from '../platform/throttle.js';
import { eventually } from './support/client.js';
import { plainPhoto } from './support/members.js';
import { serverForFile } from './support/server.js';
import { startTlsProxy } from './support/tlsProxy.js';

const LINUX = { skip: process.platform !== 'linux' && 'needs more than one loopback address' };

it('refills an allowance when its window ends', (test) => {
  let now = 0;
  test.mock.method(performance, 'now', () => now);
  const allowance = new Allowance(2, 1000);
  const takenAt = (ms) => ((now = ms), allowance.take());
  assert.deepEqual([0, 1, 2, 999, 1000, 1001, 1002].map(takenAt), [true, true, false, false, true, true, false]);
});

describe('limits', () => {
  const server = serverForFile({ env: { RATE_LIMITS: 'on', TRUST_PROXY: '127.0.0.1' } });
  const statusOf = async (url, remoteAddress, token, more) =>
    (await server.app().inject({ url, remoteAddress, headers: { authorization: `Bearer ${token}`, ...more } }))
      .statusCode;
  function spendAllOf(ip) {
    assert.throws(() => {
      for (let use = 0; use <= REQUESTS_A_NETWORK; use++) server.app().throttle.admit(`Bearer made-up-${use}`, { ip });
    }, /too fast/);
  }

  it('count made-up tokens against their network, and leave the members on it alone', async () => {
    const member = await server.member();
    assert.equal(await statusOf('/me', '192.0.2.1', 'made-up'), 401);
    spendAllOf('192.0.2.1');
    assert.equal(await statusOf('/me', '192.0.2.1', 'made-up'), 429);
    assert.equal(await statusOf('/me', '::ffff:192.0.2.1', 'another'), 429);
    assert.equal(await statusOf('/me', '192.0.2.1', member.token), 200);
    assert.equal(await statusOf('/health', '192.0.2.1'), 200);
    // Only the trusted proxy may name another address.
    assert.equal(await statusOf('/me', '192.0.2.1', 'made-up', { 'x-forwarded-for': '192.0.2.2' }), 429);

    spendAllOf('2001:db8:1:1::1');
    assert.equal(await statusOf('/me', '2001:db8:1:1:ffff::2', 'made-up'), 429);
    assert.equal(await statusOf('/me', '2001:db8:1:2::1', 'made-up'), 401);
  });

  it('stop one busy member, whom a 401 does not refill, and nobody beside them', async () => {
    const [busy, calm] = [await server.member(), await server.member()];
    for (let use = 0; use < REQUESTS_A_TOKEN / 2; use++) server.app().throttle.admit(`Bearer ${busy.token}`);
    assert.equal((await busy.get('/operator/metrics')).status, 401);
    await busy.ok.get('/me');
    assert.throws(() => {
      for (let use = 0; use < REQUESTS_A_TOKEN / 2; use++) server.app().throttle.admit(`Bearer ${busy.token}`);
    }, /too fast/);
    assert.deepEqual([(await busy.get('/me')).status, (await calm.get('/me')).status], [429, 200]);
  });

  it('know the client behind a TLS proxy, whatever it claims, on sockets too', LINUX, async (test) => {
    const proxy = await startTlsProxy(server.url);
    test.after(proxy.close);
    const member = await server.member();
    function connect(localAddress, token) {
      const socket = io(proxy.url, {
        transports: ['websocket'],
        ca: proxy.ca,
        localAddress,
        auth: { token },
        reconnection: false,
        forceNew: true,
      });
      test.after(() => socket.close());
      return new Promise((resolve) =>
        socket.on('connect', () => resolve(200)).on('connect_error', ({ data }) => resolve(data?.status)),
      );
    }
    spendAllOf('127.0.0.2');
    assert.equal((await proxy.get('/me', '127.0.0.2', { 'x-forwarded-for': '192.0.2.9' })).status, 429);
    assert.equal((await proxy.get('/me', '127.0.0.3', { 'x-forwarded-for': '127.0.0.2' })).status, 401);
    const answers = [
      connect('127.0.0.2', 'made-up'),
      connect('127.0.0.3', 'made-up'),
      connect('127.0.0.2', member.token),
    ];
    assert.deepEqual(await Promise.all(answers), [429, 401, 200]);
  });

  it('let a bar full of people sign in from one address, and keep sign-in counts in the database', async () => {
    const askCode = async (email) => (await server.stranger.post('/auth/code', { email })).status;
    const crowd = await Promise.all(Array.from({ length: 60 }, (_, guest) => askCode(`guest${guest}@example.com`)));
    assert.deepEqual(new Set(crowd), new Set([200]));
    for (let more = 0; more < 4; more++) assert.equal(await askCode('guest0@example.com'), 200);
    await server.stop();
    await server.resume();
    assert.deepEqual([await askCode('guest0@example.com'), await askCode('guest1@example.com')], [429, 200]);
  });

  it("bound a member's sockets, their events and their payloads", async () => {
    const member = await server.member();
    const sockets = [];
    while (sockets.length <= SOCKETS_A_MEMBER) sockets.push(await member.connect());
    const [oldest, chatty, wordy, ...rest] = sockets;
    await eventually(() => oldest.disconnected);

    const answers = await Promise.all(
      Array.from({ length: EVENTS_A_WINDOW * 2 + 1 }, () => chatty.emitWithAck('feed:unwatch')),
    );
    assert.deepEqual([answers[0], answers.some(({ error }) => error?.code === 'too_fast')], [{}, true]);
    wordy.emit('feed:unwatch', 'x'.repeat(64_001));
    await eventually(() => wordy.disconnected);
    assert.ok(rest.every((socket) => socket.connected));
  });

  it("bound bodies and a member's uploads under way, and free the places of those that break off", async () => {
    const [member, other, photo] = [await server.member(), await server.member(), await plainPhoto()];
    assert.equal((await member.patch('/profile', { bio: 'x'.repeat(64_000) })).status, 413);

    const headers = { authorization: `Bearer ${member.token}`, 'content-type': 'multipart/form-data; boundary=b' };
    const stalled = Array.from({ length: UPLOADS_A_MEMBER + 1 }, () => {
      const upload = request(`${server.url}/media/photo`, { method: 'POST', headers }).on('error', () => {});
      upload.write('--b\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\nthe first bytes');
      return upload;
    });
    const [refused] = await Promise.any(stalled.map((upload) => once(upload, 'response')));
    assert.equal(refused.statusCode, 429);
    assert.equal((await other.upload('/media/photo', photo)).status, 200);
    for (const upload of stalled) upload.destroy();
    await eventually(async () => (await member.upload('/media/photo', photo)).status === 200);
  });
});
