import { DAY_MS } from '@tonight/rules/durations';

const PREFIX = 'unsent:';
// Release 1.0 kept the whole queue as one list under this key.
const WHOLE_QUEUE = 'outbox';
const REFUSED_KEPT_MS = 7 * DAY_MS;

const isSpent = ({ problem, queuedAt }) => problem && !problem.canRetry && Date.now() - queuedAt >= REFUSED_KEPT_MS;

/** The unsent messages on the device. Each has its own key, since browser tabs share one storage. */
export function savedOutbox(storage) {
  const put = ({ progress, ...item }) => storage.setItem(PREFIX + item.clientId, item);
  const erase = ({ clientId }) => storage.removeItem(PREFIX + clientId);

  async function read() {
    const earlier = await storage.getItem(WHOLE_QUEUE);
    if (earlier) {
      await Promise.all(earlier.map(put));
      await storage.removeItem(WHOLE_QUEUE);
    }
    const items = await storage.itemsUnder(PREFIX);
    await Promise.all(items.filter(isSpent).map(erase));
    return items.filter((item) => !isSpent(item));
  }

  return { read, put, erase };
}
