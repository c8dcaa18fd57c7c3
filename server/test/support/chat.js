import { randomUUID } from 'node:crypto';

import { matchUp } from './members.js';
import { freshPlace } from './places.js';
import { createChat } from '../../chat/createChat.js';

export const textMessage = (chatId, body) => ({ chatId, clientId: randomUUID(), type: 'text', body });

/** Gives a member an open `socket`, and `say(chatId, body)`, which gives the acknowledgement. */
export async function online(member) {
  const socket = await member.connect();
  return Object.assign(member, {
    socket,
    say: (chatId, body) => socket.emitWithAck('message:send', textMessage(chatId, body)),
    /** The texts on the newest page. */
    reads: async (chatId) => (await member.ok.get(`/chats/${chatId}/messages`)).messages.map(({ body }) => body),
    chatIds: async () => (await member.ok.get('/chats')).chats.map(({ id }) => id),
    /** Whatever the server had told this socket before has arrived once this returns. */
    caughtUp: () => socket.emitWithAck('no-such-event'),
  });
}

/** Ana and Bea, matched far from everyone else, with their sockets open. */
export async function matchedPair(server, at = freshPlace()) {
  const [ana, bea] = await Promise.all(['Ana Sample', 'Bea Sample'].map((name) => server.member({ name, at })));
  const { id: matchId, chatId } = await matchUp(ana, bea);
  await Promise.all([ana, bea].map(online));
  return { ana, bea, matchId, chatId, at };
}

/** Ana, Bea and Cat in one group chat, with their sockets open. */
export async function groupOfThree(server) {
  const members = await Promise.all(['Ana', 'Bea', 'Cat'].map((name) => server.member({ name }).then(online)));
  const memberIds = members.map(({ id }) => id);
  const chatId = await createChat(server.app().db, {
    kind: 'night',
    title: 'Friday',
    memberIds,
    now: server.clock.now(),
  });
  const [ana, bea, cat] = members;
  return { ana, bea, cat, chatId };
}
