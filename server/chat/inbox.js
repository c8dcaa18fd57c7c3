import { sql } from 'kysely';
import { z } from 'zod';

import { messageReply, messageView } from './messageView.js';
import { chatOpenTo, messagesShownIn } from './visibility.js';
import { preparedQuery } from '../platform/database/prepared.js';
import { notFound } from '../platform/refusal.js';
import { personReply, personView } from '../profiles/people.js';
import { LAST_ID } from '../safety/paging.js';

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
const TOP = { ms: 1e13, id: LAST_ID };

/** Adds what a reply shows to a query that has a row of `open_chats` named `chat`. */
function withDetails(db, viewerId, chats) {
  const chat = {
    id: sql.ref('chat.id'),
    kind: sql.ref('chat.kind'),
    viewerId,
    historyAfter: sql.ref('chat.historyAfter'),
  };
  const latest = messagesShownIn(db, chat).orderBy('message.sentAt', 'desc').limit(sql.lit(1));
  const unread = messagesShownIn(db, chat, { bySeat: true })
    .clearSelect()
    .select('message.id')
    .where('message.sentAt', '>', sql.ref('chat.readUntil'))
    .where('message.senderId', '<>', viewerId)
    .limit(sql.lit(UNREAD_COUNTED));
  const match = sql`(
    select matches.id, user_id, name, photo_keys[1] as photo_key from matches
    left join profiles on user_id = case when user_a = ${viewerId} then user_b else user_a end
    where chat_id = chat.id limit 1
  )`;
  return chats
    .leftJoinLateral(latest.as('latest'), (join) => join.onTrue())
    .leftJoinLateral(match.as('match'), (join) => join.onTrue())
    .selectAll('latest')
    .select(['chat.id as openChatId', 'chat.kind', 'chat.title', 'match.id as matchId'])
    .select(['match.userId as otherId', 'match.name', 'match.photoKey'])
    .select(sql`(select count(*) from ${unread} as counted)`.as('unread'));
}

function chatView(app, row) {
  const { openChatId, kind, title, matchId, otherId, name, photoKey, unread } = row;
  const person = otherId && personView(app, { id: otherId, name, photoKeys: [photoKey] });
  const lastMessage = row.id && messageView(app, row);
  return { id: openChatId, kind, title: person?.firstName ?? title ?? 'Group', matchId, person, lastMessage, unread };
}

/** One more chat than a page from below the `cursor`, in the order of `stirred_at`, going on from `walked`. */
const stirredRows = preparedQuery((db, { viewerId, cursorAt, cursorId, walkedAt, walkedId }) => {
  // `offset 0` has the seats come in order, so that the rest is looked up only until the page is full.
  const seats = sql`(
    select chat_id, stirred_at from chat_members
    where user_id = ${viewerId} and stirred_at > 'epoch' and left_at is null
      and (stirred_at, chat_id) < (${walkedAt}, ${walkedId})
    order by stirred_at desc, chat_id desc offset 0
  )`;
  const chats = db
    .selectFrom(seats.as('stirred'))
    .crossJoinLateral(chatOpenTo(db, viewerId, sql.ref('stirred.chatId')).as('chat'));
  return withDetails(db, viewerId, chats)
    .select([sql`epoch_ms(${ACTIVE_AT})`.as('activeMs'), sql`epoch_ms(stirred_at)`.as('stirredMs')])
    .where(sql`(${ACTIVE_AT}, chat.id) < (${cursorAt}, ${cursorId})`)
    .orderBy('stirredAt', 'desc')
    .orderBy('stirred.chatId', 'desc')
    .limit(sql.lit(PAGE + 1));
});

const placeOf = (row) => ({ ms: row.activeMs, id: row.openChatId });
const latestFirst = (a, b) => b.ms - a.ms || (a.id < b.id) - (a.id > b.id);

/**
 * Latest message first. `cursor` is the last chat's time and id. A chat whose last message the viewer may not see
 * sinks below its `stirred_at`, so this reads on until no chat that is left could belong on the page.
 */
export async function readInbox(app, viewerId, cursor) {
  const [ms, cursorId] = cursor ? cursor.split('_') : [TOP.ms, TOP.id];
  const below = { viewerId, cursorAt: new Date(Number(ms)), cursorId };
  const rows = [];
  let walked = TOP;
  do {
    const batch = await stirredRows(app.db, { ...below, walkedAt: new Date(walked.ms), walkedId: walked.id });
    rows.push(...batch);
    rows.sort((a, b) => latestFirst(placeOf(a), placeOf(b)));
    walked = batch[PAGE] && { ms: batch[PAGE].stirredMs, id: batch[PAGE].openChatId };
  } while (walked && latestFirst(walked, placeOf(rows[PAGE - 1])) < 0);

  const last = rows[PAGE - 1];
  return {
    chats: rows.slice(0, PAGE).map((row) => chatView(app, row)),
    nextCursor: rows.length > PAGE ? `${last.activeMs}_${last.openChatId}` : null,
  };
}

const chatById = preparedQuery((db, { viewerId, chatId }) =>
  withDetails(db, viewerId, db.selectFrom(chatOpenTo(db, viewerId, chatId).as('chat'))),
);

export async function readChat(app, viewerId, chatId) {
  const [row] = await chatById(app.db, { viewerId, chatId });
  if (!row) throw notFound('chat');
  return chatView(app, row);
}
