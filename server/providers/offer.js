import { PHONE_RETURN_URL } from '@tonight/rules/providers';
import { providerStartSchema } from '@tonight/rules/schemas/account';
import { z } from 'zod';

import { beginAttempt, finishAttempt } from './attempts.js';
import { providerClient } from './client.js';
import { fromOneNetwork } from '../accounts/networkLimit.js';
import { invalid } from '../platform/refusal.js';

const config = { access: 'open' };
const RETURN_PATH = '/auth/provider/return';
const ATTEMPTS_FROM_ONE_NETWORK = fromOneNetwork('provider sign-ins from a network');

function noProvider() {
  throw invalid("Provider sign-in isn't set up here. Use your email.", 'provider');
}

/** Adds the routes that lead to the provider and back. Gives the function that checks a provider's proof. */
export function offerProvider(app) {
  const provider = app.settings.oidcIssuer ? providerClient(app) : noProvider;

  app.post(
    '/auth/provider',
    {
      config,
      schema: { body: providerStartSchema, response: { 200: z.object({ url: z.string(), attempt: z.string() }) } },
    },
    async ({ body, ip, protocol, host }) => {
      await app.limit(ATTEMPTS_FROM_ONE_NETWORK, ip);
      // A forged host gets nowhere, since the provider accepts only the address registered with it.
      const returnUrl = URL.parse(RETURN_PATH, app.settings.publicUrl ?? `${protocol}://${host}`)?.href;
      if (!returnUrl) throw invalid("That request can't be read.");
      return beginAttempt(app, await provider(), { platform: body.platform, returnUrl });
    },
  );

  // Hands the provider's answer on to the app, at one of two fixed addresses.
  app.get(RETURN_PATH, { config }, (request, reply) => {
    const answer = new URL(request.url, 'http://tonight').searchParams;
    const destination = answer.get('state')?.startsWith('phone.') ? PHONE_RETURN_URL : '/app/welcome';
    return reply.redirect(`${destination}?answer=${Buffer.from(answer.toString()).toString('base64url')}`);
  });

  return async (proof) => finishAttempt(app, await provider(), proof);
}
