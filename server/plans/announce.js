import { sql } from 'kysely';

import { preparedQuery } from '../platform/database/prepared.js';
import { afterCommit } from '../platform/database/transaction.js';
import { notHidden } from '../profiles/people.js';

const listenerRows = preparedQuery((db, { id, by }) =>
  db
    .selectFrom('planMembers as seat')
    .select('userId')
    .where('planId', '=', id)
    .where('userId', '<>', by)
    .where(notHidden(sql.ref('seat.userId'), by)),
);

/**
 * Tells a plan's members to read it again. With a `change` ('edited' or 'cancelled') their apps say so.
 * Nobody hears of what they did themselves, or of what someone hidden from them did.
 */
export async function announcePlan(app, tx, { id, title }, { by, change }) {
  const members = await listenerRows(tx, { id, by });
  const memberIds = members.map(({ userId }) => userId);
  afterCommit(tx, () => app.sockets.tell(memberIds, 'plan:changed', change ? { id, change, title } : { id }));
}
