// Who may see a squad, and whom in it.
import { sql } from 'kysely';

import { notHidden } from '../profiles/people.js';

/** Seats of those who have accepted. */
export const joinedSeats = (db) => db.selectFrom('squadMembers as seat').where('seat.state', '<>', sql.lit('invited'));

/** A subquery of a squad's members. `squadId` may be `sql.ref` to a column. */
export const memberIdsOf = (db, squadId) => joinedSeats(db).select('seat.userId').where('seat.squadId', '=', squadId);

export const partyOfOne = (userId) => sql`(select ${userId}::uuid)`;

/** A condition that holds unless someone in one party is in a block with someone in the other. */
export function noBlockBetween(party, otherParty) {
  // Arrays and `offset 0` hold the planner to looking up each pair. As a join, it reads every block there is.
  return sql`not exists (
    select from hidden_pairs
    where blocked and viewer_id = any (array${party}) and other_id = any (array${otherParty}) offset 0
  )`;
}

/** A condition on a member's id: they may be shown to the viewer. */
export function shownPerson(viewerId, id) {
  return sql`exists (select from listed_members listed where listed.id = ${id} and ${notHidden(viewerId, id)})`;
}

/** A condition on a row named `squad`, for a viewer who is outside it: otherwise it looks like none. */
export function openTo(db, viewerId) {
  const noBlock = noBlockBetween(partyOfOne(viewerId), memberIdsOf(db, sql.ref('squad.id')));
  return sql`(${noBlock} and ${shownPerson(viewerId, sql.ref('squad.ownerId'))})`;
}
