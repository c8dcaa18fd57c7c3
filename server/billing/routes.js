import { DAY_MS } from '@tonight/rules/durations';
import { TEST_PURCHASE_DAYS } from '@tonight/rules/purchases';
import { emailField, instantField } from '@tonight/rules/schemas/fields';
import { TIERS } from '@tonight/rules/tiers';
import { z } from 'zod';

import { grantTier, readEntitlement } from './entitlements.js';
import { emailIdentity } from '../accounts/identities.js';
import { meReply, readMe } from '../accounts/me.js';
import { Refusal } from '../platform/refusal.js';

const TEST_PURCHASE_MS = TEST_PURCHASE_DAYS * DAY_MS;
const tierField = z.enum(Object.keys(TIERS), { error: 'The tier must be silver, gold or platinum.' });

const grantSchema = z.object({ email: emailField, tier: tierField, expiresAt: instantField('The expiry') });

const entitlementReply = z.object({ tier: tierField, expiresAt: z.string().nullable(), expired: tierField.nullable() });

export default async function billingRoutes(app) {
  app.get('/billing/entitlement', { schema: { response: { 200: entitlementReply } } }, async ({ member }) =>
    readEntitlement(member),
  );

  app.post(
    '/billing/purchase',
    { schema: { body: z.object({ tier: tierField }), response: { 200: meReply } } },
    async ({ member, body: { tier } }) => {
      if (app.settings.billing !== 'local') throw new Refusal(403, 'billing_off', "Purchases aren't set up here.");
      const expiresAt = new Date(app.clock.now().getTime() + TEST_PURCHASE_MS);
      await grantTier(app, member.id, { tier, expiresAt, source: 'local', exclusive: true });
      return readMe(app, member.id);
    },
  );

  app.post(
    '/operator/entitlements',
    { config: { access: 'operator' }, schema: { body: grantSchema } },
    async ({ body }) => {
      const identity = await app.db
        .selectFrom('identities')
        .select('userId')
        .where((where) => where.and(emailIdentity(body.email)))
        .executeTakeFirst();
      if (!identity) throw new Refusal(404, 'not_found', 'Nobody has signed in with that address.');
      await grantTier(app, identity.userId, {
        tier: body.tier,
        expiresAt: new Date(body.expiresAt),
        source: 'operator',
      });
      const { tier, tierEndsAt } = await readMe(app, identity.userId);
      return { tier, tierEndsAt };
    },
  );
}
