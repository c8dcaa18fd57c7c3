import { nextNightEnd } from '@tonight/rules/night';

import { announceSquad, listenersOf } from './announce.js';
import { replaceCode, squadOfCode, unusedCode } from './codes.js';
import { admit, assertRoomFor, dismiss, lockSquads } from './seats.js';
import { readSquad } from './squadView.js';
import { joinedSeats } from './visibility.js';
import { asMember } from '../accounts/asMember.js';
import { createChat } from '../chat/createChat.js';
import { openMatch } from '../pings/matches.js';
import { afterCommit } from '../platform/database/transaction.js';
import { Refusal, invalid, notFound } from '../platform/refusal.js';
import { listedMemberFor } from '../profiles/people.js';

const ROLE_REFUSALS = {
  member: new Refusal(403, 'not_joined', 'Accept the invitation first.'),
  owner: new Refusal(403, 'not_owner', "Only the squad's owner can do that."),
};
const RANKS = ['invited', 'member', 'owner'];

/** Locks a squad in which the member holds at least `role`. Gives its row, with their own role. */
export async function lockedSquad(app, tx, userId, squadId, role) {
  const [row] = await lockSquads(tx, [squadId]);
  const squad = await readSquad(app, tx, userId, squadId);
  if (RANKS.indexOf(squad.role) < RANKS.indexOf(role)) throw ROLE_REFUSALS[role];
  return { ...row, role: squad.role, members: squad.members };
}

export async function assertMatched(tx, userId, otherId) {
  if (!(await openMatch(tx, userId, otherId)) || !(await listedMemberFor(tx, userId, otherId))) throw notFound('match');
}

/** Runs `work(tx, squad)` and gives the squad as it then is. */
function changeSquad(app, { userId, squadId, role, otherId }, work) {
  const change = async (tx) => {
    await work(tx, await lockedSquad(app, tx, userId, squadId, role));
    return readSquad(app, tx, userId, squadId);
  };
  return asMember(app, userId, change, otherId);
}

export function createSquad(app, ownerId, name) {
  return asMember(app, ownerId, async (tx) => {
    const now = app.clock.now();
    const chatId = await createChat(tx, { kind: 'squad', title: name, memberIds: [ownerId], now });
    const squad = await tx
      .insertInto('squads')
      .values({ name, ownerId, chatId, inviteCode: await unusedCode(tx), createdAt: now })
      .returningAll()
      .executeTakeFirstOrThrow();
    await admit(app, tx, squad, ownerId);
    return readSquad(app, tx, ownerId, squad.id);
  });
}

export function joinByCode(app, userId, code) {
  return asMember(app, userId, async (tx) => {
    const own = await joinedSeats(tx)
      .innerJoin('squads', 'squads.id', 'seat.squadId')
      .select('squads.id')
      .where('userId', '=', userId)
      .where('inviteCode', '=', code)
      .executeTakeFirst();
    const squad = own ?? (await squadOfCode(tx, userId, code));
    if (!own) await admit(app, tx, squad, userId);
    return readSquad(app, tx, userId, squad.id);
  });
}

/** Setting a state also accepts an invitation. */
export function setArrival(app, { id: userId, timezone }, squadId, state) {
  return changeSquad(app, { userId, squadId, role: 'invited' }, async (tx, squad) => {
    if (squad.role === 'invited') await admit(app, tx, squad, userId);
    await tx
      .updateTable('squadMembers')
      .set({ state, stateUntil: nextNightEnd(app.clock.now(), timezone) })
      .where('squadId', '=', squadId)
      .where('userId', '=', userId)
      .execute();
    const listeners = await listenersOf(tx, squadId, userId);
    afterCommit(tx, () => app.sockets.tell(listeners, 'squad:state', { squadId, userId, state }));
  });
}

/** Succeeds even if the match is in a block with another member. They then never see it, and nobody learns of the block. */
export function inviteMatch(app, userId, squadId, otherId) {
  return changeSquad(app, { userId, squadId, role: 'member', otherId }, async (tx) => {
    await assertMatched(tx, userId, otherId);
    await assertRoomFor(tx, squadId, otherId);
    await tx
      .insertInto('squadMembers')
      .values({ squadId, userId: otherId, state: 'invited', invitedBy: userId, joinedAt: app.clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await announceSquad(app, tx, squadId, otherId);
  });
}

export function renewCode(app, userId, squadId) {
  return changeSquad(app, { userId, squadId, role: 'owner' }, async (tx) => {
    await replaceCode(tx, squadId);
    await announceSquad(app, tx, squadId, userId);
  });
}

export function removeFromSquad(app, userId, squadId, otherId) {
  return changeSquad(app, { userId, squadId, role: 'owner' }, async (tx, squad) => {
    if (otherId === userId) throw invalid('To remove yourself, leave the squad.', 'userId');
    const member = squad.members.find(({ id }) => id === otherId);
    if (!member) throw notFound('person');
    await dismiss(app, tx, squad, otherId);
    // They know the old code, and could walk back in with it.
    if (member.state !== 'invited') await replaceCode(tx, squadId);
    await announceSquad(app, tx, squadId, userId);
  });
}

export function leaveSquad(app, userId, squadId) {
  return asMember(app, userId, async (tx) =>
    dismiss(app, tx, await lockedSquad(app, tx, userId, squadId, 'invited'), userId),
  );
}
