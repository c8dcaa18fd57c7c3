import assert from 'node:assert/strict';

import { textMessage } from './chat.js';
import { eventually } from './client.js';
import { matchUp } from './members.js';
import { freshPlace } from './places.js';
import { daytimeZone } from './process.js';

/** Two matched members of a spawned server. */
export async function pairOn(server) {
  const options = { at: freshPlace(), timezone: daytimeZone() };
  const [ana, bea] = [await server.member(options), await server.member(options)];
  return { ana, bea, chatId: (await matchUp(ana, bea)).chatId };
}

/** Sends messages from several sockets until `stop()`, reconnecting as the app does, and notes each outcome. */
export function keepWriting(member, chatId, lanes = 3) {
  const writer = { acknowledged: [], refusals: [] };
  let stopped = false;
  async function lane() {
    while (!stopped) {
      const socket = await eventually(() => stopped || member.connect().catch(() => null), 120_000);
      while (!stopped && socket.connected) {
        const { message, error } = await socket
          .emitWithAck('message:send', textMessage(chatId, 'Hello'))
          .catch(() => ({}));
        if (message) writer.acknowledged.push(message.id);
        if (error) writer.refusals.push(error.code);
      }
      socket.close?.();
    }
  }
  const running = Promise.all(Array.from({ length: lanes }, lane));

  return Object.assign(writer, {
    /** Resolves once this many more are acknowledged. */
    progress(count = 20) {
      const goal = writer.acknowledged.length + count;
      return eventually(() => writer.acknowledged.length >= goal, 90_000);
    },
    stop() {
      stopped = true;
      return running;
    },
    async assertNothingLost(reader) {
      const stored = new Set();
      for (let query = ''; query !== null;) {
        const { messages, nextCursor } = await reader.ok.get(`/chats/${chatId}/messages${query}`);
        for (const { id } of messages) stored.add(id);
        query = nextCursor && `?cursor=${nextCursor}`;
      }
      assert.deepEqual(
        writer.acknowledged.filter((id) => !stored.has(id)),
        [],
      );
      assert.deepEqual(
        writer.refusals.filter((code) => code !== 'unavailable'),
        [],
      );
    },
  });
}
