import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { MINUTE_MS } from '@tonight/rules/durations';
import { sql } from 'kysely';

import { SESSIONS_A_MEMBER } from '../accounts/sessions.js';
import { createClient, eventually } from './support/client.js';
import { serverForFile } from './support/server.js';

describe('signing in and the age gate', () => {
  const server = serverForFile({ env: { RATE_LIMITS: 'on' } });

  async function codeFor(email) {
    await server.stranger.ok.post('/auth/code', { email });
    return server.mailbox.codeFor(email.trim().toLowerCase());
  }
  const signIn = (email, code) => server.stranger.post('/auth/signin', { email, code });
  const otherThan = (code) => (code === '000000' ? '000001' : '000000');
  const gate = (member, birthDate, timezone = 'UTC') =>
    member.post('/age', { birthDate, timezone, acceptsTerms: true });

  it('signs in once with the mailed code, whatever the case and spaces', async () => {
    const code = await codeFor('  Ana@Example.COM ');
    const first = await signIn('ana@example.com', ` ${code.slice(0, 3)} ${code.slice(3)} `);
    assert.equal(first.body.me.step, 'age');
    assert.equal((await signIn('ana@example.com', code)).status, 400);
    assert.equal((await signIn('ANA@example.com', await codeFor('ana@example.com'))).body.me.id, first.body.me.id);
  });

  it('gives known and unknown addresses the same reply, without the code', async () => {
    const { email } = await server.member({ step: 'age' });
    assert.deepEqual(await server.stranger.ok.post('/auth/code', { email }), {});
    assert.deepEqual(await server.stranger.ok.post('/auth/code', { email: 'unknown@example.com' }), {});
  });

  it('allows five tries, even at once', async () => {
    const tryAfterWrong = async (email, wrongTries) => {
      const code = await codeFor(email);
      await Promise.all(Array.from({ length: wrongTries }, () => signIn(email, otherThan(code))));
      return (await signIn(email, code)).status;
    };
    assert.equal(await tryAfterWrong('four@example.com', 4), 200);
    assert.equal(await tryAfterWrong('five@example.com', 5), 400);
  });

  it('lets a code last ten minutes', async () => {
    const code = await codeFor('late@example.com');
    server.clock.advance(10 * MINUTE_MS);
    assert.match((await signIn('late@example.com', code)).body.message, /expired/);
  });

  it('limits codes to one address, and the last one still works', async () => {
    let code;
    for (let sent = 0; sent < 5; sent++) code = await codeFor('eager@example.com');
    assert.equal((await server.stranger.post('/auth/code', { email: 'eager@example.com' })).status, 429);
    assert.equal((await signIn('eager@example.com', code)).status, 200);
  });

  it('says so while the mail server fails, and retries cost neither the last code nor the allowance', async () => {
    const earlier = await codeFor('retry@example.com');
    server.mailbox.failing = true;
    for (let retry = 0; retry < 6; retry++) {
      const { status, body } = await server.stranger.post('/auth/code', { email: 'retry@example.com' });
      assert.deepEqual([status, body.code], [503, 'mail_failed']);
    }
    server.mailbox.failing = false;
    assert.equal((await signIn('retry@example.com', earlier)).status, 200);
    for (let left = 4; left > 0; left--) {
      assert.equal((await signIn('retry@example.com', await codeFor('retry@example.com'))).status, 200);
    }
    assert.equal((await server.stranger.post('/auth/code', { email: 'retry@example.com' })).status, 429);
  });

  it('ends the oldest sign-in, and its socket, when there is one too many', async () => {
    const oldest = await server.member();
    const socket = await oldest.connect();
    server.clock.advance(MINUTE_MS);
    for (let more = 1; more < SESSIONS_A_MEMBER; more++) await server.tokenFor(oldest.email);
    assert.equal((await oldest.get('/me')).status, 200);
    await server.tokenFor(oldest.email);
    assert.equal((await oldest.get('/me')).status, 401);
    await eventually(() => socket.disconnected);
  });

  it('refuses addresses that would smuggle a header or a second recipient', async () => {
    for (const email of ['a@example.com\r\nBcc: b@example.com', 'a@example.com,b@example.com', 'nobody', 7]) {
      assert.equal((await server.stranger.post('/auth/code', { email })).status, 400);
    }
  });

  it('keeps later routes shut until each step is passed', async () => {
    const [atAge, atProfile] = [await server.member({ step: 'age' }), await server.member({ step: 'profile' })];
    assert.equal((await createClient(server.url, 'made-up').get('/feed')).status, 401);
    assert.equal((await atAge.get('/media/photos')).status, 403);
    assert.equal((await atAge.post('/age', { birthDate: '1990-01-01', timezone: 'UTC' })).status, 400);
    assert.equal((await atProfile.get('/feed')).status, 403);
    assert.equal((await atProfile.put('/status', { active: true, lat: 0, lon: 0 })).status, 403);
    assert.equal((await gate(atProfile, '1980-01-01')).status, 409);
  });

  for (const [timezone, offset] of [
    ['Pacific/Auckland', '+13:00'],
    ['America/Los_Angeles', '-08:00'],
  ]) {
    for (const time of ['00:30', '23:30']) {
      it(`judges an 18th birthday by the date in ${timezone} at ${time}`, async () => {
        server.clock.set(`2027-01-06T${time}${offset}`);
        assert.equal((await gate(await server.member({ step: 'age' }), '2009-01-06', timezone)).body.age, 18);
        const { status, body } = await gate(await server.member({ step: 'age' }), '2009-01-07', timezone);
        assert.deepEqual([status, body.message], [403, 'You must be 18+']);
      });
    }
  }

  it('refuses an impossible date without barring anyone', async () => {
    const member = await server.member({ step: 'age' });
    for (const date of ['2001-02-30', '2031-01-01', '1066-10-14', '0000-01-01', '15/06/1965']) {
      assert.equal((await gate(member, date)).status, 400, date);
    }
    assert.equal((await gate(member, '1965-06-15')).body.step, 'profile');
  });

  it('keeps only a hash of someone under 18, and still refuses them after a restart', async () => {
    const member = await server.member({ step: 'age', email: 'young@example.com' });
    assert.equal((await gate(member, '2009-06-01')).status, 403);
    const traces = sql`select from identities where subject = ${member.email} union all select from users where id = ${member.id}`;
    assert.equal((await traces.execute(server.app().db)).rows.length, 0);

    await server.stop();
    await server.resume();
    assert.equal((await gate(member, '2001-06-01')).status, 401);
    const { status, body } = await signIn(member.email, await codeFor(member.email));
    assert.deepEqual([status, body.message], [403, 'You must be 18+']);
  });
});
