import { sql } from 'kysely';

import { messageView } from './messageView.js';
import { audienceOf, requireChat } from './visibility.js';
import { assertInGoodStanding } from '../accounts/access.js';
import { afterCommit, inTransaction, lockMembers } from '../platform/database/transaction.js';
import { Refusal, invalid } from '../platform/refusal.js';
import { sendableVideo } from '../videos/library.js';

const SENDER_NAME = sql`(select name from profiles where user_id = sender_id)`.as('senderName');

function store(tx, message, now) {
  // The chat's row stays locked until the commit, so messages become visible in the order of their times.
  const takeTime = (db) =>
    db
      .updateTable('chats')
      .set({ lastSentAt: sql`greatest(${now}, last_sent_at + interval '1 millisecond')` })
      .where('id', '=', message.chatId)
      .returning('lastSentAt');
  return tx
    .with('slot', takeTime)
    .insertInto('messages')
    .values({ ...message, sentAt: sql`(select last_sent_at from slot)` })
    .returningAll()
    .returning(SENDER_NAME)
    .executeTakeFirst();
}

/** Stores a message and tells its audience. The same `clientId` again gives the stored one, and tells nobody. */
export function postMessage(app, senderId, { videoKey, ...outgoing }) {
  const { chatId, clientId } = outgoing;
  return inTransaction(app, async (tx) => {
    // A block, an unmatch and a suspension lock the sender too, so none can slip in after the checks.
    await lockMembers(tx, [senderId]);
    await requireChat(tx, senderId, chatId).catch(async (error) => {
      if (error instanceof Refusal) await assertInGoodStanding(tx, senderId);
      throw error;
    });

    const earlier = await tx
      .selectFrom('messages')
      .selectAll()
      .select(SENDER_NAME)
      .where('senderId', '=', senderId)
      .where('clientId', '=', clientId)
      .executeTakeFirst();
    if (earlier && earlier.chatId !== chatId) throw invalid('Each message needs a client id of its own.', 'clientId');
    if (earlier) return messageView(app, earlier);

    const video = videoKey && (await sendableVideo(app, tx, senderId, videoKey));
    const row = await store(tx, { ...outgoing, ...video, senderId }, app.clock.now());
    const message = messageView(app, row);
    const audience = await audienceOf(tx, row);
    afterCommit(tx, () => app.sockets.tell(audience, 'message:new', message));
    return message;
  });
}
