import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';

import { MINUTE_MS } from '@tonight/rules/durations';

import { createClient } from './support/client.js';
import { browseProvider, startProvider } from './support/provider.js';
import { serverForFile } from './support/server.js';
import { providerClient } from '../providers/client.js';

const provider = await startProvider();
const server = serverForFile({ env: provider.env });
beforeEach(() => void (provider.claims = { sub: randomUUID() }));
after(provider.close);

async function visit(platform = 'web') {
  const { url, attempt } = await server.stranger.ok.post('/auth/provider', { provider: 'oidc', platform });
  const landing = await browseProvider(url);
  const answer = new URL(landing, server.url).searchParams.get('answer');
  return { url, landing, proof: { provider: 'oidc', attempt, answer } };
}
const prove = (proof) => server.stranger.post('/auth/signin', proof);
const signIn = async () => prove((await visit()).proof);

function changedAnswer(proof, changes) {
  const fields = Object.fromEntries(new URLSearchParams(Buffer.from(proof.answer, 'base64url').toString()));
  return { ...proof, answer: Buffer.from(`${new URLSearchParams({ ...fields, ...changes })}`).toString('base64url') };
}

test('a subject gets one account, on the web and on a phone, and deletes it with no password', async () => {
  const [web, phone] = [await visit('web'), await visit('phone')];
  assert.match(web.landing, /^\/app\/welcome\?answer=/);
  assert.match(phone.landing, /^tonight:\/\/welcome\?answer=/);
  const asked = new URL(web.url).searchParams;
  assert.deepEqual([asked.get('scope'), asked.get('code_challenge_method')], ['openid', 'S256']);

  const [first, second] = [(await prove(web.proof)).body, (await prove(phone.proof)).body];
  assert.deepEqual([first.me.step, second.me.id], ['age', first.me.id]);
  await createClient(server.url, first.token).ok.delete('/me');
  assert.notEqual((await signIn()).body.me.id, first.me.id);
});

test("a provider's email claim opens neither that address's account nor moderation", async () => {
  const mod = await server.member({ email: 'moderator@example.com', step: 'age' });
  provider.claims = { sub: mod.email, email: mod.email, email_verified: true };
  const { token, me } = (await signIn()).body;
  assert.notEqual(me.id, mod.id);
  assert.equal((await createClient(server.url, token).get('/moderation/reports')).status, 403);
});

test('an answer works once, for ten minutes, and only with the attempt that asked for it', async () => {
  const { proof } = await visit();
  assert.equal((await prove(proof)).status, 200);
  assert.equal((await prove(proof)).status, 400);

  const [mine, theirs] = [await visit(), await visit()];
  assert.equal((await prove({ ...mine.proof, answer: theirs.proof.answer })).status, 400);

  // With the state put right, the code still fails on the other attempt's PKCE verifier.
  const another = await visit();
  const state = new URL(another.url).searchParams.get('state');
  assert.equal(
    (await prove({ ...changedAnswer(theirs.proof, { state }), attempt: another.proof.attempt })).status,
    400,
  );

  const late = await visit();
  server.clock.advance(11 * MINUTE_MS);
  assert.match((await prove(late.proof)).body.message, /expired/);
});

test('a token with the wrong nonce, audience, issuer, expiry or signature is refused', async () => {
  for (const wrong of [{ nonce: 'other' }, { aud: 'other' }, { iss: 'https://other.example' }, { exp: 1000 }]) {
    provider.claims = { sub: randomUUID(), ...wrong };
    assert.equal((await signIn()).status, 400, JSON.stringify(wrong));
  }
  provider.claims = { sub: randomUUID() };
  provider.server.service.once('beforeResponse', ({ body }) => {
    body.id_token = body.id_token.replace(/[^.]+$/, body.access_token.split('.')[2]);
  });
  assert.equal((await signIn()).status, 400);
});

test('a cancelled sign-in, a failing provider and a malformed proof each get a sentence', async () => {
  const cancelled = await prove(changedAnswer((await visit()).proof, { error: 'access_denied' }));
  assert.match(cancelled.body.message, /cancelled/);

  provider.server.service.once('beforeResponse', (response) => Object.assign(response, { statusCode: 502, body: {} }));
  assert.equal((await signIn()).body.code, 'provider_failed');
  assert.equal((await signIn()).status, 200);

  assert.match((await prove({ provider: 'oidc' })).body.message, /Start it again/);
  assert.match((await prove({ provider: 'other' })).body.message, /provider's proof/);
  assert.match((await prove({ email: 'a@example.com', code: '12' })).body.message, /6-digit/);
  assert.equal((await prove({ ...(await visit()).proof, answer: '%%%' })).status, 400);
});

test('an under-18 subject stays barred', async () => {
  const young = createClient(server.url, (await signIn()).body.token);
  await young.post('/age', { birthDate: '2012-01-01', timezone: 'Europe/Lisbon', acceptsTerms: true });
  assert.equal((await signIn()).body.message, 'You must be 18+');
});

test('half-made provider settings stop the start with a sentence', () => {
  assert.throws(() => providerClient({ settings: { oidcIssuer: 'https://id.example' } }), /OIDC_CLIENT_ID/);
  assert.throws(() => providerClient({ settings: { oidcIssuer: 'http://id.example', oidcClientId: 'a' } }), /https/);
});
