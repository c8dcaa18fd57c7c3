import { ARRIVAL_STATES } from '@tonight/rules/squads';
import { sql } from 'kysely';
import { z } from 'zod';

import { openTo } from './visibility.js';
import { preparedQuery } from '../platform/database/prepared.js';
import { notFound } from '../platform/refusal.js';
import { notHidden, personReply, personView } from '../profiles/people.js';

const MOST_LISTED = 100;

export const squadReply = z.strictObject({
  id: z.string(),
  name: z.string(),
  role: z.enum(['owner', 'member', 'invited']),
  inviteCode: z.string().nullable(),
  chatId: z.string().nullable(),
  members: z.array(personReply.extend({ state: z.enum([...ARRIVAL_STATES, 'invited']), owner: z.boolean() })),
});

/** The squads that the viewer is in or is invited to, each with the members whom they may see. */
function squadRows(db, viewerId, now) {
  const members = sql`(
    select json_agg(json_build_object(
      'id', listed.id, 'name', listed.name, 'photoKeys', listed.photo_keys[1:1],
      'state', case when seat.state_until <= ${now} then 'in' else seat.state end
    ) order by seat.state = 'invited', seat.joined_at)
    from squad_members seat join listed_members listed on listed.id = seat.user_id
    where seat.squad_id = squad.id and ${notHidden(viewerId, sql.ref('seat.userId'))}
  )`;
  return db
    .selectFrom('squads as squad')
    .innerJoin('squadMembers as own', 'own.squadId', 'squad.id')
    .select(['squad.id', 'squad.name', 'ownerId', 'inviteCode', 'chatId'])
    .select(['own.state as ownState', members.as('members')])
    .where('own.userId', '=', viewerId)
    .where(sql`(own.state <> 'invited' or ${openTo(db, viewerId)})`);
}

function squadView(app, viewerId, { id, name, ownerId, inviteCode, chatId, ownState, members }) {
  const invited = ownState === 'invited';
  return {
    id,
    name,
    role: invited ? 'invited' : ownerId === viewerId ? 'owner' : 'member',
    inviteCode: invited ? null : inviteCode,
    chatId: invited ? null : chatId,
    members: members.map((member) =>
      Object.assign(personView(app, member), { state: member.state, owner: member.id === ownerId }),
    ),
  };
}

const squadById = preparedQuery((db, { viewerId, now, id }) => squadRows(db, viewerId, now).where('squad.id', '=', id));

const listedRows = preparedQuery((db, { viewerId, now }) =>
  squadRows(db, viewerId, now)
    .orderBy(sql`own.state = 'invited'`)
    .orderBy('own.joinedAt', 'desc')
    .limit(sql.lit(MOST_LISTED)),
);

/** Throws the same 404 for a squad that is hidden as for none. */
export async function readSquad(app, db, viewerId, id) {
  const [row] = await squadById(db, { viewerId, now: app.clock.now(), id });
  if (!row) throw notFound('squad');
  return squadView(app, viewerId, row);
}

export async function listSquads(app, viewerId) {
  const rows = await listedRows(app.db, { viewerId, now: app.clock.now() });
  return rows.map((row) => squadView(app, viewerId, row));
}
