import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';

import { fromOneNetwork } from '../accounts/networkLimit.js';
import { startMailbox } from './support/mailbox.js';
import { spawnServer } from './support/process.js';
import { POSTGRES_URL, createStorage } from './support/storage.js';

describe('sign-in limits across two processes', { skip: !POSTGRES_URL && 'needs TEST_DATABASE_URL' }, () => {
  let storage, mailbox, servers;
  before(async () => {
    [storage, mailbox] = await Promise.all([createStorage(), startMailbox()]);
    const env = { ...storage.env, SMTP_URL: mailbox.url, RATE_LIMITS: 'on', TRUST_PROXY: '127.0.0.1' };
    servers = await Promise.all([spawnServer(env).ready, spawnServer(env).ready]);
  });
  after(async () => {
    await Promise.all(servers.map((server) => server.stop()));
    await Promise.all([storage.remove(), mailbox.close()]);
  });

  /** Calls the two processes by turns, as a proxy would, for someone on `network`. Gives the status. */
  async function post(turn, path, body, network = '192.0.2.1') {
    const response = await fetch(servers[turn % 2].url + path, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-forwarded-for': network },
      body: JSON.stringify(body),
    });
    await response.text();
    return response.status;
  }
  const atOnce = (count, call) => Promise.all(Array.from({ length: count }, (_, turn) => call(turn)));
  const successes = (statuses) => statuses.filter((status) => status === 200).length;

  it('send one address five codes in all, from whatever networks', async () => {
    const email = 'eager@example.com';
    const statuses = await atOnce(12, (turn) => post(turn, '/auth/code', { email }, `198.51.100.${turn}`));
    assert.deepEqual([successes(statuses), mailbox.messages.filter(({ to }) => to[0] === email).length], [5, 5]);
  });

  it('allow a code five tries in all, and one use', async () => {
    async function usesAfter(wrongTries, email) {
      await post(0, '/auth/code', { email });
      const code = mailbox.codeFor(email);
      const wrong = code === '000000' ? '000001' : '000000';
      await atOnce(wrongTries, (turn) => post(turn, '/auth/signin', { email, code: wrong }));
      return successes(await atOnce(4, (turn) => post(turn, '/auth/signin', { email, code })));
    }
    assert.equal(await usesAfter(0, 'none@example.com'), 1);
    assert.equal(await usesAfter(4, 'four@example.com'), 1);
    assert.equal(await usesAfter(5, 'five@example.com'), 0);
  });

  it('let 200 people in one bar sign in, and stop that network alone at its limit', async () => {
    const [bar, guests] = ['203.0.113.7', 200];
    const askCode = (turn, email, network = bar) => post(turn, '/auth/code', { email }, network);
    async function signIn(turn, email) {
      await askCode(turn, email);
      return post(turn + 1, '/auth/signin', { email, code: mailbox.codeFor(email) }, bar);
    }
    for (let first = 0; first < guests; first += 25) {
      assert.equal(successes(await atOnce(25, (turn) => signIn(turn, `guest${first + turn}@example.com`))), 25);
    }

    // Refused requests count too, and they send no mail.
    await atOnce(fromOneNetwork().max - guests - 1, (turn) => askCode(turn, 'pest@example.com'));
    assert.deepEqual([await askCode(0, 'last@example.com'), await askCode(1, 'late@example.com')], [200, 429]);
    assert.equal(await askCode(1, 'late@example.com', '203.0.113.8'), 200);
  });
});
