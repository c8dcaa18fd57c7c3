import { sql } from 'kysely';

import { messagesShownIn, requireChat, viewersOf } from './visibility.js';
import { notFound } from '../platform/refusal.js';

const RECEIPT_BATCH = 500;

/** Marks a message as delivered, with the earlier ones that this member was sent, and tells each sender. */
export async function confirmDelivery(app, viewerId, messageId) {
  const { db } = app;
  const message = db.selectFrom('messages').where('messages.id', '=', messageId);
  const target = await viewersOf(db, message.select('chatId'))
    .selectAll()
    .select(message.select('sentAt').as('sentAt'))
    .where('viewerId', '=', viewerId)
    .executeTakeFirst();
  if (!target) throw notFound('message');

  const waiting = messagesShownIn(db, target)
    .clearSelect()
    .select('message.id')
    .where('message.state', '=', sql.lit('sent'))
    .where('message.senderId', '<>', viewerId)
    .where('message.sentAt', '<=', target.sentAt)
    .orderBy('message.sentAt', 'desc')
    .limit(RECEIPT_BATCH);
  const delivered = await db
    .updateTable('messages')
    .set({ state: 'delivered' })
    .where('id', 'in', waiting)
    .where('state', '=', 'sent')
    .returning(['id', 'senderId', 'state'])
    .execute();
  for (const { senderId, ...receipt } of delivered) app.sockets.tell([senderId], 'message:state', receipt);
}

/** Moves the member's unread mark forward. Nobody else learns of it. */
export async function moveReadMark(app, viewerId, chatId, until) {
  await requireChat(app.db, viewerId, chatId);
  const latest = sql`(select last_sent_at from chats where id = ${chatId})`;
  await app.db
    .updateTable('chatMembers')
    .set({ readUntil: sql`greatest(read_until, least(${new Date(until)}, ${latest}))` })
    .where('chatId', '=', chatId)
    .where('userId', '=', viewerId)
    .execute();
}
