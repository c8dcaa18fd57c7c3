import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { Agent, request } from 'node:http';
import { connect } from 'node:net';
import { after, before, describe, it } from 'node:test';

import { sql } from 'kysely';

import { environmentSchema, productionWarnings, readSettings } from '../platform/settings.js';
import { matchedPair } from './support/chat.js';
import { createClient, eventually } from './support/client.js';
import { startMailbox } from './support/mailbox.js';
import { OPERATOR_TOKEN } from './support/members.js';
import { startRelay } from './support/relay.js';
import { startTestServer } from './support/start.js';

describe('settings', () => {
  const production = { NODE_ENV: 'production', SMTP_URL: 'smtps://mail.example.com' };
  const bucket = { S3_BUCKET: 'media', S3_ACCESS_KEY_ID: 'key', S3_SECRET_ACCESS_KEY: 'secret' };

  it('that are unsafe or half given are refused', () => {
    for (const [env, sentence] of [
      [{ TRUST_PROXY: 'true' }, /TRUST_PROXY must be/],
      [{ TRUST_PROXY: '1' }, /TRUST_PROXY must be/],
      [{ S3_BUCKET: 'media' }, /S3_ACCESS_KEY_ID must be set/],
      [{ ...production, PUBLIC_URL: 'http://example.com' }, /PUBLIC_URL must start with https/],
      [{ ...production, WEB_ORIGINS: 'http://example.com' }, /WEB_ORIGINS must/],
      [{ ...production, ...bucket, DATABASE_URL: 'postgres:///tonight' }, /SECRET_KEY must be set/],
      [{ ...production, SECRET_KEY: OPERATOR_TOKEN, OPERATOR_TOKEN }, /must differ/],
    ]) {
      assert.throws(() => readSettings(env), sentence);
    }
    assert.match(productionWarnings(readSettings(production)).join(), /TRUST_PROXY.*MODERATOR.*CONTACT.*MAIL_FROM/);
  });

  it('are all in the manual', async () => {
    const manual = await readFile(new URL('../../docs/operating.md', import.meta.url), 'utf8');
    for (const name of Object.keys(environmentSchema.shape)) assert.ok(manual.includes(`\`${name}\``), name);
  });
});

describe('a running server', () => {
  let mailbox, relay, server;
  before(async () => {
    mailbox = await startMailbox();
    relay = await startRelay(mailbox.url);
    server = await startTestServer({ env: { SMTP_URL: relay.url, LOG_LEVEL: 'debug' } });
  });
  after(() => Promise.all([server.close(), mailbox.close()]));

  it('says so while the mail server is away, and recovers by itself', async () => {
    const askCode = () => server.stranger.post('/auth/code', { email: 'private.person@example.com' });
    relay.cut();
    const { status, body } = await askCode();
    assert.deepEqual([status, body.code], [503, 'mail_failed']);
    await relay.mend();
    assert.equal((await askCode()).status, 200);
    assert.match(mailbox.codeFor('private.person@example.com'), /^\d{6}$/);
  });

  it('logs JSON, with nothing personal even at debug level', async () => {
    const { ana, chatId } = await matchedPair(server, { lat: 38.71391, lon: -9.13942 });
    await ana.say(chatId, 'Meet me at nine');
    await ana.get('/plans?near=38.71391,-9.13942');
    await ana.get((await ana.ok.get('/feed')).people[0].photoUrl);
    await sql`select ${'Meet me at nine'}::uuid`
      .execute(server.app().db)
      .catch((err) => server.app().log.error({ err }, 'Failed'));

    assert.ok(server.logs.map((line) => JSON.parse(line)).some(({ route }) => route === 'GET /plans'));
    for (const secret of [
      ana.email,
      ana.token,
      ana.id,
      'private.person',
      'Ana Sample',
      'Meet me',
      '38.71',
      '&s=',
      '127.0.0.1"',
    ]) {
      assert.ok(!server.logs.join().includes(secret), secret);
    }
  });

  it('shows metrics by route to the operator alone', async () => {
    const member = await server.member();
    await member.get(`/people/${member.id}`);
    assert.equal((await member.get('/operator/metrics')).status, 401);
    const metrics = String(await createClient(server.url, OPERATOR_TOKEN).ok.get('/operator/metrics'));
    assert.match(metrics, /^tonight_request_seconds_count\{route="GET \/people\/:id",status="\d+"\} 1$/m);
    assert.match(metrics, /^tonight_request_seconds_bucket\{route="GET \/people\/:id",status="\d+",le="\+Inf"\} 1$/m);
    assert.match(metrics, /^process_resident_memory_bytes \d+$/m);
    assert.match(metrics, /^tonight_sockets \d+$/m);
    assert.ok(!metrics.includes(member.id));
  });

  it('sends security headers, and takes an empty body of any type as none', async () => {
    const [api, page] = [
      (await server.stranger.get('/me')).headers,
      (await server.stranger.get('/legal/terms')).headers,
    ];
    assert.deepEqual([api.get('cache-control'), api.get('x-content-type-options')], ['no-store', 'nosniff']);
    assert.match(page.get('content-security-policy'), /frame-ancestors 'none'/);
    assert.match(page.get('strict-transport-security'), /max-age/);

    const authorization = `Bearer ${(await server.member({ step: 'age' })).token}`;
    const signOut = (form) =>
      fetch(`${server.url}/auth/signout`, {
        method: 'POST',
        headers: { authorization },
        body: new URLSearchParams(form),
      });
    assert.deepEqual([(await signOut('a=1')).status, (await signOut('')).status], [415, 200]);
  });

  it('describes its routes from their schemas', async () => {
    const { paths } = await server.stranger.ok.get('/openapi.json');
    assert.deepEqual(paths['/pings'].post.requestBody.content['application/json'].schema.required, ['toId']);
    assert.ok(paths['/feed'].get.responses[200].content['application/json'].schema.properties.people);
    assert.ok(paths['/media/video'].post.requestBody.content['multipart/form-data']);
    assert.deepEqual([paths['/health'].get.security, paths['/me'].get.security], [[], [{ session: [] }]]);
  });

  it('finishes a request under way on closing, and drops idle connections while it waits', async () => {
    const { token } = await server.member();
    const silent = connect(new URL(server.url).port, '127.0.0.1');
    await once(silent, 'connect');
    const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json', expect: '100-continue' };
    const [first, second] = [1, 2].map(() =>
      request(`${server.url}/profile`, { method: 'PATCH', headers, agent: new Agent({ keepAlive: true }) }),
    );
    await Promise.all([first, second].map((pending) => once(pending, 'continue')));

    const closing = server.app().close();
    await eventually(() => silent.destroyed);
    // The first is kept alive, and must be dropped while the second is still allowed to finish.
    for (const pending of [first, second]) {
      const { socket } = pending;
      const [reply] = await once(pending.end('{"bio":"Last words"}'), 'response');
      assert.equal(reply.resume().statusCode, 200);
      await eventually(() => socket.destroyed);
    }
    await closing;
  });
});
