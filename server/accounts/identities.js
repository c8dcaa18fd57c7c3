import { PHRASES } from '@tonight/rules/phrases';
import { sql } from 'kysely';

import { suspended } from './access.js';
import { issueToken, makeRoomForSession } from './sessions.js';
import { inTransaction } from '../platform/database/transaction.js';
import { Refusal } from '../platform/refusal.js';

export const underage = () => new Refusal(403, 'underage', PHRASES.underage);
export const emailIdentity = (email) => ({ issuer: 'email', subject: email });

const identityHashOf = (app, { issuer, subject }) => app.secrets.hash('identity', JSON.stringify([issuer, subject]));

/** Signs in an identity that has been proved, making its account the first time. */
export function signIn(app, identity) {
  const now = app.clock.now();
  const identityHash = identityHashOf(app, identity);
  return inTransaction(app, async (tx) => {
    // A first sign-in has no row to lock yet.
    await sql`select pg_advisory_xact_lock(hashtextextended(${identityHash}, 0))`.execute(tx);
    const known = await tx
      .selectFrom('identities')
      .select('userId as id')
      .where((where) => where.and(identity))
      .executeTakeFirst();
    // Read second, so that a suspended member's deletion, landing between the two reads, shows in one of them.
    const bar = await tx.selectFrom('barredIdentities').selectAll().where('identityHash', '=', identityHash).execute();
    if (bar.length) throw bar[0].reason === 'underage' ? underage() : suspended();

    const user = known ?? (await tx.insertInto('users').values({ createdAt: now }).returning('id').executeTakeFirst());
    if (!known) {
      await tx
        .insertInto('identities')
        .values({ ...identity, userId: user.id })
        .execute();
    }
    await makeRoomForSession(app, tx, user.id);
    return { userId: user.id, token: await issueToken(tx, user.id, now) };
  });
}

/** Keeps a keyed hash of each of the member's identities, so that none of them can sign in again. */
export async function barIdentities(app, tx, userId, reason) {
  for (const identity of await tx.selectFrom('identities').selectAll().where('userId', '=', userId).execute()) {
    await tx
      .insertInto('barredIdentities')
      .values({ identityHash: identityHashOf(app, identity), reason })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}
