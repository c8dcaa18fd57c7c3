import * as oidc from 'openid-client';

import { Refusal } from '../platform/refusal.js';
import { StartupProblem } from '../platform/startupProblem.js';

// Discovery, tokens and keys together must still answer before the app's own time-out.
const TIMEOUT_S = 4;
const LOOPBACK = ['127.0.0.1', 'localhost', '[::1]'];

export const providerAway = () =>
  new Refusal(503, 'provider_failed', "We couldn't reach the sign-in provider. Try again, or use your email.");

/** A function that gives the provider's configuration. It asks on first use, so an outage can't stop our start. */
export function providerClient({ settings: { oidcIssuer, oidcClientId, oidcClientSecret }, log }) {
  const issuer = new URL(oidcIssuer);
  const local = LOOPBACK.includes(issuer.hostname);
  if (!oidcClientId) throw new StartupProblem('OIDC_CLIENT_ID must be set along with OIDC_ISSUER.');
  if (!local && issuer.protocol !== 'https:') throw new StartupProblem('OIDC_ISSUER must start with https://.');

  const execute = [oidc.enableNonRepudiationChecks, ...(local ? [oidc.allowInsecureRequests] : [])];
  let discovered;
  return () =>
    (discovered ??= oidc
      .discovery(issuer, oidcClientId, oidcClientSecret, undefined, { execute, timeout: TIMEOUT_S })
      .catch((err) => {
        discovered = undefined;
        log.error({ err }, "The sign-in provider's configuration couldn't be read");
        throw providerAway();
      }));
}
