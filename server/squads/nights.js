import { assertMatched, lockedSquad } from './actions.js';
import { tellSquadsChanged } from './announce.js';
import { squadOfCode } from './codes.js';
import { nightView, nightsOpen, nightsReceived, nightsSent } from './nightView.js';
import { dropNight, lockSquads } from './seats.js';
import { memberIdsOf, noBlockBetween, partyOfOne } from './visibility.js';
import { asMember } from '../accounts/asMember.js';
import { createChat } from '../chat/createChat.js';
import { announceChat, currentSeats, removeChatMember } from '../chat/membership.js';
import { lockMembers } from '../platform/database/transaction.js';
import { invalid, notFound } from '../platform/refusal.js';

const one = (nights, id) => nights.where('night.id', '=', id).executeTakeFirst();
const noSuchNight = () => notFound('Squad night');

/** Invites a match (`userId`) or another squad (`inviteCode`). A repeat gives the same invitation. */
export function proposeNight(app, fromId, squadId, { userId, inviteCode }) {
  async function propose(tx) {
    const squad = await lockedSquad(app, tx, fromId, squadId, 'member');
    if (inviteCode === squad.inviteCode) throw invalid("That's this squad's own code.", 'inviteCode');
    if (squad.members.some(({ id, state }) => id === userId && state !== 'invited')) {
      throw invalid("They're already in this squad.", 'userId');
    }
    if (userId) await assertMatched(tx, fromId, userId);
    const invited = inviteCode && (await squadOfCode(tx, fromId, inviteCode));

    const parties = { squadId, fromId, ...(invited ? { toSquadId: invited.id } : { toUserId: userId }) };
    await tx
      .insertInto('squadNights')
      .values({ ...parties, createdAt: app.clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    tellSquadsChanged(app, tx, [fromId, userId ?? invited.ownerId]);
    const sent = nightsSent(tx, fromId).where((night) => night.and(parties));
    return nightView(app, 'sent', await sent.executeTakeFirstOrThrow());
  }
  return asMember(app, fromId, propose, userId);
}

/** Opens a new chat for both sides. An invited match may bring a squad that they own (`bringId`). */
export function acceptNight(app, userId, nightId, bringId) {
  return asMember(app, userId, async (tx) => {
    const invitation = await one(nightsReceived(tx, userId), nightId);
    if (!invitation) throw noSuchNight();
    const { squadId, squadName } = invitation;
    const toSquadId = invitation.toSquadId ?? bringId ?? null;
    if (toSquadId === squadId) throw invalid('Bring a different squad.', 'squadId');
    await lockSquads(tx, [squadId, toSquadId]);
    const brought = toSquadId && (await lockedSquad(app, tx, userId, toSquadId, 'owner'));

    const seats = await memberIdsOf(tx, squadId).union(memberIdsOf(tx, toSquadId)).execute();
    const memberIds = [...new Set([userId, ...seats.map((seat) => seat.userId)])];
    await lockMembers(tx, memberIds);
    const guests = brought ? memberIdsOf(tx, toSquadId) : partyOfOne(userId);
    const stillFine = nightsReceived(tx, userId).where(noBlockBetween(guests, memberIdsOf(tx, squadId)));
    if (!(await one(stillFine, nightId))) throw noSuchNight();

    // A title outlives blocks and deletions, so it names no person.
    const title = brought ? `${squadName} + ${brought.name}` : `${squadName} + 1`;
    const chatId = await createChat(tx, { kind: 'night', title, memberIds, now: app.clock.now() });
    await tx.updateTable('squadNights').set({ chatId, toSquadId }).where('id', '=', nightId).execute();
    await announceChat(app, tx, chatId);
    tellSquadsChanged(app, tx, memberIds);
    return nightView(app, 'open', { id: nightId, chatId, title });
  });
}

/** Declines or withdraws an invitation, or leaves the chat of a night that was accepted. */
export function quitNight(app, userId, nightId) {
  return asMember(app, userId, async (tx) => {
    const row = tx.selectFrom('squadNights').select('squadId').where('id', '=', nightId);
    await lockSquads(tx, row);
    const invitation = (await one(nightsReceived(tx, userId), nightId)) ?? (await one(nightsSent(tx, userId), nightId));
    if (invitation) return dropNight(app, tx, invitation);

    const night = await one(nightsOpen(tx, userId), nightId);
    if (!night) throw noSuchNight();
    await removeChatMember(app, tx, night.chatId, userId);
    tellSquadsChanged(app, tx, [userId]);
    const remaining = await currentSeats(tx).select('userId').where('chatId', '=', night.chatId).executeTakeFirst();
    if (!remaining) await dropNight(app, tx, night);
  });
}
