import { messageView } from './messageView.js';
import { messagesShownIn, requireChat } from './visibility.js';

const PAGE = 50;

/** The newest messages sent before `cursor`, oldest first. */
export async function readHistory(app, viewerId, chatId, cursor) {
  const chat = await requireChat(app.db, viewerId, chatId);
  const rows = await messagesShownIn(app.db, chat)
    .$if(Boolean(cursor), (query) => query.where('message.sentAt', '<', new Date(Number(cursor))))
    .orderBy('message.sentAt', 'desc')
    .limit(PAGE + 1)
    .execute();
  const page = rows.slice(0, PAGE).reverse();
  return {
    messages: page.map((row) => messageView(app, row)),
    nextCursor: rows.length > PAGE ? String(page[0].sentAt.getTime()) : null,
  };
}
