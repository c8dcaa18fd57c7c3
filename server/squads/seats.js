// Taking and giving up a place in a squad. The caller holds the squad's lock.
import { SQUAD_LIMITS } from '@tonight/rules/squads';

import { announceSquad, tellSquadsChanged } from './announce.js';
import { joinedSeats } from './visibility.js';
import { addChatMember, closeChat, currentSeats, removeChatMember } from '../chat/membership.js';
import { Refusal } from '../platform/refusal.js';

const countOf = async (rows) => (await rows.select(({ fn }) => fn.countAll().as('n')).executeTakeFirstOrThrow()).n;

export function lockSquads(tx, squadIds) {
  return tx.selectFrom('squads').selectAll().where('id', 'in', squadIds).orderBy('id').forNoKeyUpdate().execute();
}

const nightsOf = (db, squadId) =>
  db
    .selectFrom('squadNights')
    .selectAll()
    .where((night) => night.or([night('squadId', '=', squadId), night('toSquadId', '=', squadId)]));

export async function assertRoomFor(tx, squadId, userId) {
  const others = tx.selectFrom('squadMembers').where('squadId', '=', squadId).where('userId', '<>', userId);
  if ((await countOf(others)) >= SQUAD_LIMITS.members) {
    throw new Refusal(409, 'squad_full', `A squad holds up to ${SQUAD_LIMITS.members} people, invitations included.`);
  }
}

/** Makes someone a full member, whether or not they were invited. */
export async function admit(app, tx, { id: squadId, chatId }, userId) {
  if ((await countOf(joinedSeats(tx).where('userId', '=', userId))) >= SQUAD_LIMITS.squadsEach) {
    throw new Refusal(
      409,
      'too_many_squads',
      `You can be in up to ${SQUAD_LIMITS.squadsEach} squads. Leave one first.`,
    );
  }
  await assertRoomFor(tx, squadId, userId);
  const seat = { state: 'in', invitedBy: null, joinedAt: app.clock.now() };
  await tx
    .insertInto('squadMembers')
    .values({ squadId, userId, ...seat })
    .onConflict((conflict) => conflict.columns(['squadId', 'userId']).doUpdateSet(seat))
    .execute();
  await addChatMember(app, tx, chatId, userId);
  await announceSquad(app, tx, squadId, userId);
}

/** Ends a Squad night, or the invitation to one, for everyone. */
export async function dropNight(app, tx, { id, chatId, fromId, toUserId, toSquadId }) {
  const seats = chatId ? await currentSeats(tx).select('userId').where('chatId', '=', chatId).execute() : [];
  const invited = await tx.selectFrom('squads').select('ownerId').where('id', '=', toSquadId).executeTakeFirst();
  tellSquadsChanged(app, tx, chatId ? seats.map(({ userId }) => userId) : [fromId, toUserId, invited?.ownerId]);
  if (chatId) await closeChat(app, tx, chatId);
  await tx.deleteFrom('squadNights').where('id', '=', id).execute();
}

async function disband(app, tx, { id, chatId }) {
  for (const night of await nightsOf(tx, id).execute()) await dropNight(app, tx, night);
  await closeChat(app, tx, chatId);
  await tx.deleteFrom('squads').where('id', '=', id).execute();
}

/**
 * Takes someone out of a squad and its chats, along with the invitations that they sent for it. An owner's squad
 * passes to its longest-standing member, and the last one out ends it.
 */
export async function dismiss(app, tx, squad, userId) {
  const gone = await tx
    .deleteFrom('squadMembers')
    .where('squadId', '=', squad.id)
    .where((seat) => seat.or([seat('userId', '=', userId), seat('invitedBy', '=', userId)]))
    .returning(['userId', 'state'])
    .execute();
  for (const seat of gone) await announceSquad(app, tx, squad.id, seat.userId);
  if (gone.every(({ state }) => state === 'invited')) return;

  await removeChatMember(app, tx, squad.chatId, userId);
  for (const night of await nightsOf(tx, squad.id).execute()) {
    if (night.chatId) await removeChatMember(app, tx, night.chatId, userId);
    else if (night.fromId === userId) await dropNight(app, tx, night);
  }
  if (squad.ownerId !== userId) return;

  const heir = await joinedSeats(tx)
    .innerJoin('users', 'users.id', 'seat.userId')
    .select('userId')
    .where('squadId', '=', squad.id)
    .orderBy('suspendedAt', (order) => order.nullsFirst())
    .orderBy('joinedAt')
    .executeTakeFirst();
  if (!heir) return disband(app, tx, squad);
  await tx.updateTable('squads').set({ ownerId: heir.userId }).where('id', '=', squad.id).execute();
  await announceSquad(app, tx, squad.id, heir.userId);
}
