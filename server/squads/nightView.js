import { sql } from 'kysely';
import { z } from 'zod';

import { joinedSeats, memberIdsOf, noBlockBetween, openTo, partyOfOne, shownPerson } from './visibility.js';
import { chatOpenTo } from '../chat/visibility.js';
import { preparedQuery } from '../platform/database/prepared.js';
import { personReply, personView } from '../profiles/people.js';

const MOST_LISTED = 100;

export const nightReply = z.strictObject({
  id: z.string(),
  state: z.enum(['received', 'sent', 'open']),
  title: z.string(),
  person: personReply.nullable(),
  chatId: z.string().nullable(),
  mayBringSquad: z.boolean(),
});

const nights = (db) =>
  db
    .selectFrom('squadNights as night')
    .innerJoin('squads as inviting', 'inviting.id', 'night.squadId')
    .select(['night.id', 'night.squadId', 'night.fromId', 'night.toUserId', 'night.toSquadId', 'night.chatId'])
    .select('inviting.name as squadName')
    .orderBy('night.createdAt', 'desc')
    .limit(sql.lit(MOST_LISTED));

const withPerson = (query, column) =>
  query
    .leftJoin('listedMembers as person', 'person.id', column)
    .select(['person.id as personId', 'person.name', 'person.photoKeys']);

/** Invitations for the viewer to answer. One that would bring a blocked pair together is never shown. */
export function nightsReceived(db, viewerId) {
  const owned = db.selectFrom('squads').select('id').where('ownerId', '=', viewerId);
  const invited = sql`(${partyOfOne(viewerId)} union all ${memberIdsOf(db, sql.ref('night.toSquadId'))})`;
  return withPerson(nights(db), 'night.fromId')
    .where('night.chatId', 'is', null)
    .where(sql`(night.to_user_id = ${viewerId} or night.to_squad_id = any (array${owned}))`)
    .where(shownPerson(viewerId, sql.ref('night.fromId')))
    .where(noBlockBetween(invited, memberIdsOf(db, sql.ref('night.squadId'))));
}

/** Only the sender sees an open invitation, since it names their match. */
export function nightsSent(db, viewerId) {
  return withPerson(nights(db), 'night.toUserId')
    .leftJoin('squads as squad', 'squad.id', 'night.toSquadId')
    .select('squad.name as invitedName')
    .where('night.chatId', 'is', null)
    .where('night.fromId', '=', viewerId)
    .where(sql`(${shownPerson(viewerId, sql.ref('night.toUserId'))} or ${openTo(db, viewerId)})`);
}

/** A seat in a night's chat comes through a squad or an invitation, so the viewer's other chats need not be read. */
export function nightsOpen(db, viewerId) {
  const own = sql`array${joinedSeats(db).select('seat.squadId').where('seat.userId', '=', viewerId)}`;
  return nights(db)
    .crossJoinLateral(chatOpenTo(db, viewerId, sql.ref('night.chatId')).as('opened'))
    .select('opened.title')
    .where('night.chatId', 'is not', null)
    .where(sql`(night.to_user_id = ${viewerId} or night.squad_id = any (${own}) or night.to_squad_id = any (${own}))`);
}

export function nightView(app, state, night) {
  const { id, chatId, title, squadName, invitedName, toSquadId, personId, name, photoKeys } = night;
  const person = personId ? personView(app, { id: personId, name, photoKeys }) : null;
  const pending = state === 'sent' ? `${squadName} + ${invitedName ?? person.firstName}` : squadName;
  return { id, state, title: title ?? pending, person, chatId, mayBringSquad: state === 'received' && !toSquadId };
}

const LISTS = Object.entries({ received: nightsReceived, open: nightsOpen, sent: nightsSent }).map(([state, query]) => [
  state,
  preparedQuery((db, { viewerId }) => query(db, viewerId)),
]);

export async function listNights(app, viewerId) {
  const read = async ([state, rowsOf]) => (await rowsOf(app.db, { viewerId })).map((row) => nightView(app, state, row));
  return (await Promise.all(LISTS.map(read))).flat();
}
