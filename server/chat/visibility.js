// Who may see what in a chat. Every read, write and event goes through these and the `open_chats` view.
import { sql } from 'kysely';

import { preparedQuery } from '../platform/database/prepared.js';
import { notFound } from '../platform/refusal.js';
import { notHidden } from '../profiles/people.js';

const MESSAGE_COLUMNS = [
  'id',
  'clientId',
  'chatId',
  'senderId',
  'type',
  'body',
  'videoKey',
  'durationS',
  'sentAt',
  'state',
];

export const chatsOpenTo = (db, viewerId) => db.selectFrom('openChats as chat').where('chat.viewerId', '=', viewerId);

/** A subquery of one of those. Its limit keeps it a look-up by key when `chatId` is `sql.ref` to a column. */
export const chatOpenTo = (db, viewerId, chatId) =>
  chatsOpenTo(db, viewerId).selectAll().where('chat.id', '=', chatId).limit(sql.lit(1));

/** The rows of `open_chats` for one chat. `chatId` is an id, or an expression that gives one. */
export const viewersOf = (db, chatId) => db.selectFrom(sql`chat_viewers(${chatId})`.as('chat'));

const viewerRow = preparedQuery((db, { viewerId, chatId }) =>
  viewersOf(db, chatId).select(['id', 'viewerId', 'kind', 'historyAfter']).where('viewerId', '=', viewerId),
);

/** The viewer's row of `open_chats`. Throws the same 404 for a chat that is hidden as for none. */
export async function requireChat(db, viewerId, chatId) {
  const [chat] = await viewerRow(db, { viewerId, chatId });
  if (!chat) throw notFound('chat');
  return chat;
}

/**
 * The messages that a viewer may see, each with `senderName`. Takes a row of `open_chats`, or `sql.ref`s to one.
 * The sender is looked up message by message, so that a page stops as soon as it is full, however long the chat.
 * `bySeat` looks up each of the chat's members once instead, which is less work for a long run of messages.
 */
export function messagesShownIn(db, { id, kind, viewerId, historyAfter }, { bySeat = false } = {}) {
  const shown = (userId) =>
    sql`(select true from listed_members where id = ${userId} and ${notHidden(viewerId, userId)})`;
  const shownSeats = sql`select user_id from chat_members sender where chat_id = ${id} and ${shown(sql.ref('sender.userId'))}`;
  const senderShown = bySeat ? sql`message.sender_id = any (array(${shownSeats}))` : shown(sql.ref('message.senderId'));
  const reported = sql`select target_id from reports where reporter_id = ${viewerId} and target_type = 'message'`;
  return (
    db
      .selectFrom('messages as message')
      .where('message.chatId', '=', id)
      .where('message.sentAt', '>', historyAfter)
      // A match's chat is open only while both may be shown.
      .where(sql`(${kind} = 'match' or ${senderShown})`)
      .where('message.id', '<>', sql`all (array(${reported}))`)
      .select(MESSAGE_COLUMNS)
      .select(sql`(select name from profiles where user_id = message.sender_id)`.as('senderName'))
  );
}

const audienceRows = preparedQuery((db, { chatId, senderId, sentAt }) =>
  viewersOf(db, chatId)
    .select('viewerId')
    .where('historyAfter', '<', sentAt)
    .where(notHidden(sql.ref('chat.viewerId'), senderId)),
);

/** The ids of everyone who is to hear of a message, its sender included. */
export async function audienceOf(db, message) {
  const seats = await audienceRows(db, message);
  return seats.map(({ viewerId }) => viewerId);
}
