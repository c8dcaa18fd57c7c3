import { HOUR_MS, MINUTE_MS } from '@tonight/rules/durations';
import { outgoingMessageSchema } from '@tonight/rules/schemas/chat';
import { idField, instantField } from '@tonight/rules/schemas/fields';
import { z } from 'zod';

import { readHistory } from './history.js';
import { chatReply, readChat, readInbox } from './inbox.js';
import { eraseClosedChats } from './membership.js';
import { messageReply } from './messageView.js';
import { confirmDelivery, moveReadMark } from './receipts.js';
import { guardChats } from './safety.js';
import { postMessage } from './send.js';

const MESSAGES = { name: 'messages', max: 120, windowMs: MINUTE_MS };

const params = z.object({ id: idField });
const paged = (shape) => z.object({ cursor: z.string().regex(shape, "That cursor isn't valid.").optional() });
const pageOf = (list) => ({ 200: z.object({ ...list, nextCursor: z.string().nullable() }) });
const receiptSchema = z.object({
  id: idField,
  state: z.literal('delivered', { error: 'A message can only be marked as delivered.' }),
});

export default async function chatRoutes(app) {
  app.get(
    '/chats',
    {
      schema: {
        querystring: paged(/^(\d{1,13}_[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12})?$/),
        response: pageOf({ chats: z.array(chatReply) }),
      },
    },
    ({ member, query }) => readInbox(app, member.id, query.cursor),
  );

  app.get('/chats/:id', { schema: { params, response: { 200: chatReply } } }, (request) =>
    readChat(app, request.member.id, request.params.id),
  );

  app.get(
    '/chats/:id/messages',
    { schema: { params, querystring: paged(/^\d{0,13}$/), response: pageOf({ messages: z.array(messageReply) }) } },
    (request) => readHistory(app, request.member.id, request.params.id, request.query.cursor),
  );

  app.post(
    '/chats/:id/read',
    { schema: { params, body: z.object({ until: instantField('The time') }), response: { 200: z.object({}) } } },
    async (request) => {
      await moveReadMark(app, request.member.id, request.params.id, request.body.until);
      return {};
    },
  );

  app.sockets.on('message:send', outgoingMessageSchema, async (outgoing, { data: { memberId } }) => {
    await app.limit(MESSAGES, memberId);
    return { message: await postMessage(app, memberId, outgoing) };
  });
  app.sockets.on('message:state', receiptSchema, ({ id }, { data }) => confirmDelivery(app, data.memberId, id));

  guardChats(app);
  app.jobs.every(HOUR_MS, 'erase closed chats', () => eraseClosedChats(app));
}
