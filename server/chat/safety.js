import { closeChat, currentSeats, tellChatChanged } from './membership.js';
import { audienceOf, chatsOpenTo } from './visibility.js';
import { afterCommit } from '../platform/database/transaction.js';

const chatIdsOf = (db, userId) => currentSeats(db).select('chatId').where('userId', '=', userId);

/** Anyone who was in the chat when it was sent may report a message, whatever has happened since. */
async function messageEvidence(tx, reporterId, messageId) {
  const message = await tx
    .selectFrom('messages')
    .innerJoin('chatMembers as seat', 'seat.chatId', 'messages.chatId')
    .select(['senderId', 'type', 'body', 'videoKey', 'durationS', 'sentAt'])
    .where('messages.id', '=', messageId)
    .where('seat.userId', '=', reporterId)
    .whereRef('sentAt', '>', 'seat.historyAfter')
    .executeTakeFirst();
  if (!message) return undefined;
  const { senderId, ...evidence } = message;
  return { accusedId: senderId, evidence };
}

async function shareGroupChat(db, viewerId, otherId) {
  const shared = chatsOpenTo(db, viewerId).where('kind', '<>', 'match').where('id', 'in', chatIdsOf(db, otherId));
  return Boolean(await shared.select('id').limit(1).executeTakeFirst());
}

/** What blocks, reports, moderation and the end of a match or an account do to chats. */
export function guardChats(app) {
  const { lifecycle } = app;
  app.reportTargets.message = messageEvidence;
  app.acquaintances.push(shareGroupChat);

  async function refreshShared(tx, [a, b], memberIds) {
    for (const { chatId } of await chatIdsOf(tx, a).where('chatId', 'in', chatIdsOf(tx, b)).execute()) {
      tellChatChanged(app, tx, chatId, memberIds);
    }
  }
  async function refreshChatsOf(tx, { userId }) {
    const chats = currentSeats(tx)
      .select(['chatId', ({ fn }) => fn.agg('array_agg', ['userId']).as('memberIds')])
      .where('chatId', 'in', chatIdsOf(tx, userId))
      .groupBy('chatId');
    for (const { chatId, memberIds } of await chats.execute()) tellChatChanged(app, tx, chatId, memberIds);
  }
  const withdraw = (tx, memberIds, id) => afterCommit(tx, () => app.sockets.tell(memberIds, 'message:removed', { id }));

  lifecycle.on('matchEnded', (tx, { chatId }) => closeChat(app, tx, chatId));
  lifecycle.on('blocked', (tx, { blockerId, blockedId }) => {
    const pair = [blockerId, blockedId];
    return refreshShared(tx, pair, pair);
  });
  lifecycle.on('reported', async (tx, { reporterId, accusedId, targetType, targetId }) => {
    if (targetType === 'message') withdraw(tx, [reporterId], targetId);
    if (targetType === 'profile') await refreshShared(tx, [reporterId, accusedId], [reporterId]);
  });
  lifecycle.on('contentRemoved', async (tx, { targetType, targetId }) => {
    if (targetType === 'profile') await refreshChatsOf(tx, { userId: targetId });
    if (targetType !== 'message') return;
    const message = await tx.deleteFrom('messages').where('id', '=', targetId).returningAll().executeTakeFirst();
    if (message) withdraw(tx, await audienceOf(tx, message), targetId);
  });
  for (const event of ['suspended', 'reinstated', 'deleted']) lifecycle.on(event, refreshChatsOf);
  lifecycle.on('erasing', async (tx, { userId }) => {
    const everIn = tx.selectFrom('chatMembers').select('chatId').where('userId', '=', userId);
    await tx.deleteFrom('chats').where('kind', '=', 'match').where('id', 'in', everIn).execute();
  });
}
