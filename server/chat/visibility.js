// Who may see what in a chat. Every read, write and event goes through these and the `open_chats` view.
import { sql } from 'kysely';

import { notFound } from '../platform/refusal.js';
import { notHidden } from '../profiles/people.js';

export const chatsOpenTo = (db, viewerId) => db.selectFrom('openChats as chat').where('chat.viewerId', '=', viewerId);

/** The rows of `open_chats` for one chat. `chatId` is an id, or an expression that gives one. */
export const viewersOf = (db, chatId) => db.selectFrom(sql`chat_viewers(${chatId})`.as('chat'));

/** The viewer's row of `open_chats`. Throws the same 404 for a chat that is hidden as for none. */
export async function requireChat(db, viewerId, chatId) {
  const chat = await viewersOf(db, chatId).selectAll().where('viewerId', '=', viewerId).executeTakeFirst();
  if (!chat) throw notFound('chat');
  return chat;
}

/**
 * The messages that a viewer may see, each with `senderName`. Takes a row of `open_chats`, or `sql.ref`s to one.
 * The sender is looked up message by message, so that a page stops as soon as it is full, however long the chat.
 */
export function messagesShownIn(db, { id, kind, viewerId, historyAfter }) {
  const senderShown = sql`(
    select true from listed_members where id = message.sender_id and ${notHidden(viewerId, sql.ref('message.senderId'))}
  )`;
  return (
    db
      .selectFrom('messages as message')
      .where('message.chatId', '=', id)
      .where('message.sentAt', '>', historyAfter)
      // A match's chat is open only while both may be shown.
      .where(sql`(${kind} = 'match' or ${senderShown})`)
      .where(
        sql`not exists (
        select from reports where reporter_id = ${viewerId} and target_type = 'message' and target_id = message.id
      )`,
      )
      .selectAll('message')
      .select(sql`(select name from profiles where user_id = message.sender_id)`.as('senderName'))
  );
}

/** The ids of everyone who is to hear of a message, its sender included. */
export async function audienceOf(db, { chatId, senderId, sentAt }) {
  const seats = await viewersOf(db, chatId)
    .select('viewerId')
    .where('historyAfter', '<', sentAt)
    .where(notHidden(sql.ref('chat.viewerId'), senderId))
    .execute();
  return seats.map(({ viewerId }) => viewerId);
}
