import { signedOut } from '../accounts/access.js';
import { barIdentities } from '../accounts/identities.js';
import { inTransaction, lockMembers } from '../platform/database/transaction.js';
import { withdraw } from '../safety/withdraw.js';

const ERASE_BATCH = 20;

/** Hides the member and frees their identity at once. `eraseClosedAccounts` does the rest. */
export function closeAccount(app, userId) {
  return inTransaction(app, async (tx) => {
    const user = await tx
      .updateTable('users')
      .set({ deletedAt: app.clock.now() })
      .where('id', '=', userId)
      .where('deletedAt', 'is', null)
      .returning('suspendedAt')
      .executeTakeFirst();
    if (!user) throw signedOut();

    if (user.suspendedAt) await barIdentities(app, tx, userId, 'suspended');
    for (const table of ['identities', 'sessions']) await tx.deleteFrom(table).where('userId', '=', userId).execute();
    await withdraw(app, tx, userId);
    await app.lifecycle.announce('deleted', tx, { userId });
  });
}

async function erase(app, tx, userId) {
  // Another process may have got there first.
  if (!(await lockMembers(tx, [userId])).length) return;
  await app.lifecycle.announce('erasing', tx, { userId });
  await tx.deleteFrom('users').where('id', '=', userId).execute();
}

/** One account that can't be erased must not hold up the others, so each is tried, in no fixed order. */
export async function eraseClosedAccounts(app) {
  const due = await app.db
    .selectFrom('users')
    .select('id')
    .where('deletedAt', 'is not', null)
    .orderBy(({ fn }) => fn('random'))
    .limit(ERASE_BATCH)
    .execute();
  let failure;
  for (const { id } of due) await inTransaction(app, (tx) => erase(app, tx, id)).catch((error) => (failure = error));
  if (failure) throw failure;
  return due.length === ERASE_BATCH;
}
