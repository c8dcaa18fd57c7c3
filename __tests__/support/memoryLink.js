import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';

/**
 * An in-memory stand-in for the socket and the server behind it, with the same event names.
 * `refuse(payload)` may give an error to answer with, and `loseAnswers` drops the link after storing.
 */
export class MemoryLink extends EventEmitter {
  connected = false;
  loseAnswers = false;
  refuse = () => undefined;
  /** Every `message:send` that arrived, and the messages that they made. */
  received = [];
  stored = [];

  connect() {
    this.connected = true;
    this.emit('connect');
  }

  timeout() {
    return this;
  }

  async emitWithAck(event, payload) {
    if (event !== 'message:send') return { error: { code: 'not_found', message: 'There is no such event.' } };
    this.received.push(payload);
    const error = this.refuse(payload);
    if (error) return { error };

    let message = this.stored.find(({ clientId }) => clientId === payload.clientId);
    if (!message) this.stored.push((message = { ...payload, id: randomUUID(), state: 'sent' }));
    if (this.loseAnswers) {
      this.connected = false;
      throw new Error('socket has been disconnected');
    }
    this.emit('message:new', message);
    return { message };
  }
}
