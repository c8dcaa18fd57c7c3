/**
 * The local version: with no push vendor, a notification starts inside the open app, and a closed app hears nothing.
 * A notification is `{ kind: 'ping', person }`, `{ kind: 'match', person, chatId }` or `{ kind: 'message', message }`.
 */
const handlers = new Set();

export const PushService = {
  /** A vendor's version would send the device's token to the server here. */
  async register() {
    if (__DEV__ && process.env.NODE_ENV !== 'test') console.info('Registered for in-app notifications');
  },

  /** Returns a function that stops it. */
  onNotification(handler) {
    handlers.add(handler);
    return () => void handlers.delete(handler);
  },

  /** Fires a notification: the socket's news, or a test's. */
  deliver(notification) {
    for (const handler of [...handlers]) handler(notification);
  },
};
