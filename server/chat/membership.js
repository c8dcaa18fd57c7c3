import { DAY_MS } from '@tonight/rules/durations';

import { afterCommit } from '../platform/database/transaction.js';

export const CLOSED_KEPT_MS = 30 * DAY_MS;
const ERASE_BATCH = 20;

export const currentSeats = (db) =>
  db
    .selectFrom('chatMembers')
    .innerJoin('chats', 'chats.id', 'chatId')
    .where('leftAt', 'is', null)
    .where('closedAt', 'is', null);

/** Has these members' apps read the chat again. It says nothing of why. */
export function tellChatChanged(app, tx, chatId, memberIds) {
  afterCommit(tx, () => app.sockets.tell(memberIds, 'chat:changed', { id: chatId }));
}

/** The same, for everyone in the chat. */
export async function announceChat(app, tx, chatId) {
  const seats = await currentSeats(tx).select('userId').where('chatId', '=', chatId).execute();
  const memberIds = seats.map(({ userId }) => userId);
  tellChatChanged(app, tx, chatId, memberIds);
}

/** A newcomer, or someone who comes back, sees no earlier history. Adding a current member changes nothing. */
export async function addChatMember(app, tx, chatId, userId) {
  const chat = tx.selectFrom('chats').select('lastSentAt').where('id', '=', chatId);
  const { lastSentAt } = await chat.forNoKeyUpdate().executeTakeFirstOrThrow();
  const seat = { joinedAt: app.clock.now(), historyAfter: lastSentAt, leftAt: null };
  await tx
    .insertInto('chatMembers')
    .values({ chatId, userId, ...seat })
    .onConflict((conflict) =>
      conflict.columns(['chatId', 'userId']).doUpdateSet(seat).where('chatMembers.leftAt', 'is not', null),
    )
    .execute();
  tellChatChanged(app, tx, chatId, [userId]);
}

export async function removeChatMember(app, tx, chatId, userId) {
  await tx
    .updateTable('chatMembers')
    .set({ leftAt: app.clock.now() })
    .where('chatId', '=', chatId)
    .where('userId', '=', userId)
    .execute();
  tellChatChanged(app, tx, chatId, [userId]);
}

/** Takes the chat from everyone at once. Its messages can be reported until `eraseClosedChats` gets to them. */
export async function closeChat(app, tx, chatId) {
  await announceChat(app, tx, chatId);
  await tx
    .updateTable('chats')
    .set({ closedAt: app.clock.now() })
    .where('id', '=', chatId)
    .where('closedAt', 'is', null)
    .execute();
}

export async function eraseClosedChats(app) {
  const due = app.db
    .selectFrom('chats')
    .select('id')
    .where('closedAt', '<', new Date(app.clock.now() - CLOSED_KEPT_MS))
    .limit(ERASE_BATCH);
  const erased = await app.db.deleteFrom('chats').where('id', 'in', due).returning('id').execute();
  return erased.length === ERASE_BATCH;
}
