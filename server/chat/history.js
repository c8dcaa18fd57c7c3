import { sql } from 'kysely';

import { messageView } from './messageView.js';
import { messagesShownIn, requireChat } from './visibility.js';
import { preparedQuery } from '../platform/database/prepared.js';

const PAGE = 50;

const pageRows = preparedQuery((db, slots) =>
  messagesShownIn(db, slots)
    .where('message.sentAt', '<', slots.before)
    .orderBy('message.sentAt', 'desc')
    .limit(sql.lit(PAGE + 1)),
);

/** The newest messages sent before `cursor`, oldest first. */
export async function readHistory(app, viewerId, chatId, cursor) {
  const chat = await requireChat(app.db, viewerId, chatId);
  const rows = await pageRows(app.db, { ...chat, before: cursor ? new Date(Number(cursor)) : 'infinity' });
  const page = rows.slice(0, PAGE).reverse();
  return {
    messages: page.map((row) => messageView(app, row)),
    nextCursor: rows.length > PAGE ? String(page[0].sentAt.getTime()) : null,
  };
}
