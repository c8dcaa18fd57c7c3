import { MINUTE_MS } from '@tonight/rules/durations';
import { ageGateSchema, codeRequestSchema, proofSchema } from '@tonight/rules/schemas/account';
import { z } from 'zod';

import { passAgeGate } from './ageGate.js';
import { mailCode, redeemCode } from './emailCodes.js';
import { emailIdentity, signIn } from './identities.js';
import { meReply, readMe } from './me.js';
import { inTransaction, lockMembers } from '../platform/database/transaction.js';
import { offerProvider } from '../providers/offer.js';
import { switchOff } from '../status/switchOff.js';

const signInReply = z.object({ token: z.string(), me: meReply });

export default async function accountRoutes(app) {
  const proveByProvider = offerProvider(app);
  async function proveByEmail(proof) {
    await redeemCode(app, proof);
    return emailIdentity(proof.email);
  }

  app.post(
    '/auth/code',
    {
      config: { access: 'open' },
      schema: { body: codeRequestSchema, response: { 200: z.object({ code: z.string().optional() }) } },
    },
    async (request) => {
      const code = await mailCode(app, request.body.email, request.ip);
      return app.settings.demo ? { code } : {};
    },
  );

  app.post(
    '/auth/signin',
    { config: { access: 'open' }, schema: { body: proofSchema, response: { 200: signInReply } } },
    async ({ body }) => {
      const identity = await (body.provider === 'oidc' ? proveByProvider(body) : proveByEmail(body));
      const { userId, token } = await signIn(app, identity);
      return { token, me: await readMe(app, userId) };
    },
  );

  app.post('/auth/signout', { config: { access: 'anyAccount' } }, async ({ member }) => {
    await inTransaction(app, async (tx) => {
      await lockMembers(tx, [member.id]);
      await tx.deleteFrom('sessions').where('tokenHash', '=', member.tokenHash).execute();
      await switchOff(tx, [member.id]);
    });
    app.sockets.disconnectSession(member.tokenHash);
    app.sockets.tell([member.id], 'me:changed');
    return {};
  });

  app.post(
    '/age',
    { config: { access: 'signedIn' }, schema: { body: ageGateSchema, response: { 200: meReply } } },
    async ({ member, body }) => {
      await passAgeGate(app, member.id, body);
      return readMe(app, member.id);
    },
  );

  app.get('/me', { config: { access: 'signedIn' }, schema: { response: { 200: meReply } } }, (request, reply) => {
    reply.header('server-time', app.clock.now().toISOString());
    return readMe(app, request.member.id);
  });

  app.jobs.every(10 * MINUTE_MS, 'forget expired sign-ins', async () => {
    for (const table of ['signInCodes', 'providerAttempts', 'sessions']) {
      await app.db.deleteFrom(table).where('expiresAt', '<=', app.clock.now()).execute();
    }
  });
}
