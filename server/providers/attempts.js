// The authorization code flow with PKCE, state and nonce. Our server is the OpenID client, so the app needs no
// provider's SDK and the web page talks to no other origin.
import { MINUTE_MS } from '@tonight/rules/durations';
import * as oidc from 'openid-client';

import { providerAway } from './client.js';
import { hashOfToken } from '../accounts/sessions.js';
import { invalid } from '../platform/refusal.js';

const ATTEMPT_MS = 10 * MINUTE_MS;

/** Gives the provider's page to open, and the secret without which its answer is useless. */
export async function beginAttempt(app, provider, { platform, returnUrl }) {
  const attempt = oidc.randomState();
  const [state, nonce, codeVerifier] = [
    `${platform}.${oidc.randomState()}`,
    oidc.randomNonce(),
    oidc.randomPKCECodeVerifier(),
  ];
  const url = oidc.buildAuthorizationUrl(provider, {
    redirect_uri: returnUrl,
    scope: 'openid',
    state,
    nonce,
    code_challenge: await oidc.calculatePKCECodeChallenge(codeVerifier),
    code_challenge_method: 'S256',
  });
  const expiresAt = new Date(app.clock.now().getTime() + ATTEMPT_MS);
  await app.db
    .insertInto('providerAttempts')
    .values({ attemptHash: hashOfToken(attempt), state, nonce, codeVerifier, returnUrl, expiresAt })
    .execute();
  return { url: url.href, attempt };
}

function refusalOf(error, log) {
  if (error.error === 'access_denied') return invalid('The sign-in was cancelled. Try again, or use your email.');
  log.warn({ code: error.code, problem: error.error ?? error.message }, 'A provider sign-in failed');
  // A failed fetch is a TypeError.
  if (error instanceof TypeError || ['OAUTH_TIMEOUT', 'OAUTH_RESPONSE_IS_NOT_CONFORM'].includes(error.code)) {
    return providerAway();
  }
  return invalid("The provider didn't confirm that sign-in. Try again, or use your email.");
}

/** Uses the attempt up, and gives the identity that the provider vouches for. */
export async function finishAttempt(app, provider, { attempt, answer }) {
  const begun = await app.db
    .deleteFrom('providerAttempts')
    .where('attemptHash', '=', hashOfToken(attempt))
    .where('expiresAt', '>', app.clock.now())
    .returningAll()
    .executeTakeFirst();
  if (!begun) throw invalid('That sign-in has expired. Start it again.');

  const returnedTo = Object.assign(new URL(begun.returnUrl), { search: Buffer.from(answer, 'base64url').toString() });
  const checks = { expectedState: begun.state, expectedNonce: begun.nonce, pkceCodeVerifier: begun.codeVerifier };
  const tokens = await oidc.authorizationCodeGrant(provider, returnedTo, checks).catch((error) => {
    throw refusalOf(error, app.log);
  });
  const { iss, sub } = tokens.claims();
  return { issuer: iss, subject: sub };
}
