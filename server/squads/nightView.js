import { sql } from 'kysely';
import { z } from 'zod';

import { memberIdsOf, noBlockBetween, openTo, partyOfOne, shownPerson } from './visibility.js';
import { chatsOpenTo } from '../chat/visibility.js';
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
    .selectAll('night')
    .select('inviting.name as squadName')
    .orderBy('night.createdAt', 'desc')
    .limit(MOST_LISTED);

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

export function nightsOpen(db, viewerId) {
  return nights(db)
    .innerJoin(chatsOpenTo(db, viewerId).select(['id', 'title']).as('opened'), 'opened.id', 'night.chatId')
    .select('opened.title');
}

export function nightView(app, state, night) {
  const { id, chatId, title, squadName, invitedName, toSquadId, personId, name, photoKeys } = night;
  const person = personId ? personView(app, { id: personId, name, photoKeys }) : null;
  const pending = state === 'sent' ? `${squadName} + ${invitedName ?? person.firstName}` : squadName;
  return { id, state, title: title ?? pending, person, chatId, mayBringSquad: state === 'received' && !toSquadId };
}

export async function listNights(app, viewerId) {
  const lists = Object.entries({ received: nightsReceived, open: nightsOpen, sent: nightsSent });
  const read = async ([state, query]) =>
    (await query(app.db, viewerId).execute()).map((row) => nightView(app, state, row));
  return (await Promise.all(lists.map(read))).flat();
}
