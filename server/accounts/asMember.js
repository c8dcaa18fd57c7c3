import { assertInGoodStanding } from './access.js';
import { inTransaction, lockMembers } from '../platform/database/transaction.js';

/** A transaction for a member in good standing. Their lock, and that of `alsoLock`, orders it against blocks. */
export function asMember(app, userId, work, alsoLock = userId) {
  return inTransaction(app, async (tx) => {
    await lockMembers(tx, [userId, alsoLock]);
    await assertInGoodStanding(tx, userId);
    return work(tx);
  });
}
