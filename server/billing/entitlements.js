import { TIERS, tierAt } from '@tonight/rules/tiers';

import { inTransaction, lockMembers } from '../platform/database/transaction.js';
import { settleLapsedTrip } from '../travel/lapse.js';

/**
 * Gives the member `tier` from `source` until `expiresAt`. With `exclusive`, and for Silver, whatever else that
 * source gave ends.
 * What an earlier expiry took away, a trip or a wide radius, stays away.
 */
export async function grantTier(app, userId, { tier, expiresAt, source, exclusive = false }) {
  await inTransaction(app, async (tx) => {
    const now = app.clock.now();
    await lockMembers(tx, [userId]);
    await settleLapsedTrip(tx, userId, now);
    const account = await tx.selectFrom('accounts').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();
    const radiusKm = TIERS[tierAt(account, now)].maxRadiusKm;
    await tx
      .updateTable('statuses')
      .set({ radiusKm })
      .where('userId', '=', userId)
      .where('radiusKm', '>', radiusKm)
      .execute();

    if (exclusive || tier === 'silver') {
      await tx.deleteFrom('entitlements').where('userId', '=', userId).where('source', '=', source).execute();
    }
    if (tier !== 'silver') {
      await tx
        .insertInto('entitlements')
        .values({ userId, tier, source, expiresAt })
        .onConflict((conflict) => conflict.columns(['userId', 'tier', 'source']).doUpdateSet({ expiresAt }))
        .execute();
    }
  });
  app.sockets.tell([userId], 'me:changed');
}

/** What a signed-in member holds now. For a Silver member, `expired` is the paid tier that ran out last. */
export function readEntitlement(member) {
  const { tier, goldUntil, platinumUntil } = member;
  const lastHeld = platinumUntil && platinumUntil >= goldUntil ? 'platinum' : goldUntil && 'gold';
  return {
    tier,
    expiresAt: member[`${tier}Until`]?.toISOString() ?? null,
    expired: tier === 'silver' ? lastHeld : null,
  };
}
