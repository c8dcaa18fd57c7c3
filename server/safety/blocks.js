import { sql } from 'kysely';

import { readPage } from './paging.js';
import { afterCommit, inTransaction, lockMembers } from '../platform/database/transaction.js';
import { invalid, notFound } from '../platform/refusal.js';
import { personView } from '../profiles/people.js';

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

/** Restores neither pings nor the match. Unblocking someone who isn't blocked changes nothing. */
export async function liftBlock(app, blockerId, blockedId) {
  await app.db
    .deleteFrom('blocks')
    .where((where) => where.and({ blockerId, blockedId }))
    .execute();
}

export async function blockedBy(app, blockerId, cursor) {
  const query = app.db
    .selectFrom('blocks')
    .innerJoin('listedMembers', 'listedMembers.id', 'blocks.blockedId')
    .select(['id', 'name', 'photoKeys'])
    .where('blockerId', '=', blockerId);
  const order = { place: sql`epoch_ms(created_at)`, idColumn: 'id', direction: 'desc' };
  const { rows, nextCursor } = await readPage(query, { ...order, cursor });
  return { people: rows.map((row) => personView(app, row)), nextCursor };
}
