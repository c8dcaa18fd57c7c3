import { sql } from 'kysely';

import { joinedSeats } from './visibility.js';
import { preparedQuery } from '../platform/database/prepared.js';
import { afterCommit } from '../platform/database/transaction.js';
import { notHidden } from '../profiles/people.js';

/** Has these members' apps read their squads again. It says nothing of why. */
export function tellSquadsChanged(app, tx, memberIds) {
  afterCommit(tx, () => app.sockets.tell(memberIds.filter(Boolean), 'squad:changed'));
}

const listenerRows = preparedQuery((db, { squadId, subjectId }) =>
  joinedSeats(db)
    .select('userId')
    .where('squadId', '=', squadId)
    .where(notHidden(sql.ref('seat.userId'), subjectId)),
);

/** Who is to hear of something about `subjectId`: the squad's members, less any from whom that person is hidden. */
export async function listenersOf(tx, squadId, subjectId) {
  const seats = await listenerRows(tx, { squadId, subjectId });
  return seats.map(({ userId }) => userId);
}

export async function announceSquad(app, tx, squadId, subjectId) {
  tellSquadsChanged(app, tx, [subjectId, ...(await listenersOf(tx, squadId, subjectId))]);
}
