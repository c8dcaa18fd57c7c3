import { afterCommit, inTransaction, lockMembers } from '../platform/database/transaction.js';
import { invalid, notFound } from '../platform/refusal.js';

/** Gives the sentences, if any, that the blocker should read once. */
export function blockMember(app, blockerId, blockedId) {
  if (blockerId === blockedId) throw invalid("You can't block yourself.", 'userId');
  return inTransaction(app, async (tx) => {
    if ((await lockMembers(tx, [blockerId, blockedId])).length < 2) throw notFound('person');
    const notices = [];
    const added = await tx
      .insertInto('blocks')
      .values({ blockerId, blockedId, createdAt: app.clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .returning('blockedId')
      .executeTakeFirst();
    if (!added) return notices;

    await app.lifecycle.announce('blocked', tx, { blockerId, blockedId, notices });
    afterCommit(tx, () => app.sockets.tell([blockerId], 'person:hidden', { id: blockedId }));
    return notices;
  });
}
