import { sql } from 'kysely';

import { pagedQuery } from './paging.js';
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

const LATEST_FIRST = { place: sql`epoch_ms(created_at)`, idColumn: 'blockedId', direction: 'desc' };

// Otherwise blocking back would show the name and photo of someone who has hidden from the member.
const NOT_IN_REPLY = sql`not exists (
  select from blocks earlier
  where earlier.blocker_id = blocks.blocked_id and earlier.blocked_id = blocks.blocker_id
    and earlier.created_at < blocks.created_at offset 0
)`;

const blockedPage = pagedQuery(LATEST_FIRST, (db, { blockerId }) =>
  db
    .selectFrom('blocks')
    .innerJoin('listedMembers', 'listedMembers.id', 'blocks.blockedId')
    .select(['id', 'name', 'photoKeys'])
    .where('blockerId', '=', blockerId)
    .where('createdAt', '>', sql.lit('epoch'))
    .where(NOT_IN_REPLY),
);

export async function blockedBy(app, blockerId, cursor) {
  const { rows, nextCursor } = await blockedPage(app.db, { blockerId, cursor });
  return { people: rows.map((row) => personView(app, row)), nextCursor };
}
