import { sql } from 'kysely';
import { z } from 'zod';

import { messageReply, messageView } from './messageView.js';
import { chatsOpenTo, messagesShownIn } from './visibility.js';
import { notFound } from '../platform/refusal.js';
import { personReply, personView } from '../profiles/people.js';

const PAGE = 100;
const UNREAD_COUNTED = 100;

export const chatReply = z.strictObject({
  id: z.string(),
  kind: z.enum(['match', 'squad', 'night']),
  title: z.string(),
  matchId: z.string().nullable(),
  person: personReply.nullable(),
  lastMessage: messageReply.nullable(),
  unread: z.int(),
});

const ACTIVE_AT = sql`coalesce(latest.sent_at, chat.joined_at)`;

function chatRows(db, viewerId) {
  const shown = messagesShownIn(db, {
    id: sql.ref('chat.id'),
    kind: sql.ref('chat.kind'),
    viewerId,
    historyAfter: sql.ref('chat.historyAfter'),
  });
  const unread = shown
    .clearSelect()
    .select('message.id')
    .where('message.sentAt', '>', sql.ref('chat.readUntil'))
    .where('message.senderId', '<>', viewerId)
    .limit(UNREAD_COUNTED);
  return chatsOpenTo(db, viewerId)
    .leftJoinLateral(shown.orderBy('message.sentAt', 'desc').limit(1).as('latest'), (join) => join.onTrue())
    .leftJoin('matches', 'matches.chatId', 'chat.id')
    .leftJoin('profiles as other', (join) =>
      join.on('other.userId', '=', sql`case when user_a = ${viewerId} then user_b else user_a end`),
    )
    .selectAll('latest')
    .select(['chat.id as openChatId', 'chat.kind', 'chat.title', 'matches.id as matchId', ACTIVE_AT.as('activeAt')])
    .select(['other.userId as otherId', 'other.name', 'other.photoKeys'])
    .select(sql`(select count(*) from ${unread} as counted)`.as('unread'));
}

function chatView(app, { openChatId, kind, title, matchId, otherId, name, photoKeys, unread, ...latest }) {
  const person = otherId && personView(app, { id: otherId, name, photoKeys });
  const lastMessage = latest.id && messageView(app, latest);
  return { id: openChatId, kind, title: person?.firstName ?? title ?? 'Group', matchId, person, lastMessage, unread };
}

/** Latest message first. `cursor` is the last chat's time and id. */
export async function readInbox(app, viewerId, cursor) {
  const [ms, id] = cursor?.split('_') ?? [];
  const rows = await chatRows(app.db, viewerId)
    .$if(Boolean(cursor), (query) => query.where(sql`(${ACTIVE_AT}, chat.id) < (${new Date(Number(ms))}, ${id})`))
    .orderBy('activeAt', 'desc')
    .orderBy('chat.id', 'desc')
    .limit(PAGE + 1)
    .execute();
  const last = rows[PAGE - 1];
  return {
    chats: rows.slice(0, PAGE).map((row) => chatView(app, row)),
    nextCursor: rows.length > PAGE ? `${last.activeAt.getTime()}_${last.openChatId}` : null,
  };
}

export async function readChat(app, viewerId, chatId) {
  const row = await chatRows(app.db, viewerId).where('chat.id', '=', chatId).executeTakeFirst();
  if (!row) throw notFound('chat');
  return chatView(app, row);
}
