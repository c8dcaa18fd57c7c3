import { DAY_MS, SECOND_MS } from '@tonight/rules/durations';

import { createStore } from '../utils/store';

const SAVED_AS = 'outbox';
const ANSWER_WAIT_MS = 15 * SECOND_MS;
const FIRST_PAUSE_MS = SECOND_MS;
const LONGEST_PAUSE_MS = 15 * SECOND_MS;
const REFUSED_KEPT_MS = 7 * DAY_MS;
const PASSING_FAULTS = ['unavailable', 'too_fast', 'no_answer'];
const NOT_SAVED = "This device couldn't save your unsent messages. Keep Tonight open until they are sent.";

const isRefused = ({ problem }) => Boolean(problem) && !problem.canRetry;

/**
 * One account's unsent messages. Each chat's go out one at a time, in order, and leave the queue only once the server
 * has answered; their client ids make a resend harmless. A message with a `problem` is passed over.
 *
 * `link` is the socket, and `videos` uploads and erases the file that is kept under a message's client id.
 */
export function createOutbox({ storage, link, videos }) {
  const queue = createStore([]);
  /** By chat id, the message on its way: `{ clientId, cancel }`. */
  const lanes = new Map();
  let listener = null;
  let pauseMs = FIRST_PAUSE_MS;

  const restored = storage
    .getItem(SAVED_AS)
    .catch(() => null)
    .then((saved) => {
      queue.set((saved ?? []).filter((item) => !isRefused(item) || Date.now() - item.queuedAt < REFUSED_KEPT_MS));
    });

  async function save(items) {
    queue.set(items);
    const lasting = items.map(({ progress, ...item }) => item);
    await storage.setItem(SAVED_AS, lasting).catch(() => listener?.onTrouble(NOT_SAVED));
  }
  const changed = (clientId, changes) =>
    queue.get().map((item) => (item.clientId === clientId ? { ...item, ...changes } : item));

  async function remove({ clientId, type }) {
    await save(queue.get().filter((item) => item.clientId !== clientId));
    // A file that stays behind goes at the next start.
    if (type === 'video') await videos.erase(clientId).catch(() => {});
  }

  function setAside({ clientId }, message, canRetry) {
    listener?.onTrouble(message);
    return save(changed(clientId, { problem: { message, canRetry }, videoKey: undefined, progress: undefined }));
  }

  async function upload(item, signal) {
    const onProgress = (progress) => signal.aborted || queue.set(changed(item.clientId, { progress }));
    try {
      const { videoKey } = await videos.upload(item.clientId, { signal, onProgress });
      await save(changed(item.clientId, { videoKey, progress: undefined }));
    } catch (error) {
      if (!signal.aborted) await setAside(item, error.message, !error.refused || error.code === 'too_fast');
    }
  }

  async function post(item, signal) {
    const { chatId, clientId, type, body, videoKey } = item;
    const { message, error } = await link
      .timeout(ANSWER_WAIT_MS)
      .emitWithAck('message:send', { chatId, clientId, type, body, videoKey })
      .catch(() => ({ error: { code: 'no_answer' } }));
    if (signal.aborted) return;
    if (message) {
      pauseMs = FIRST_PAUSE_MS;
      listener.onSent(message);
      await remove(item);
    } else if (!PASSING_FAULTS.includes(error.code)) {
      await setAside(item, error.message, error.code === 'video_gone');
    } else if (link.connected) {
      await new Promise((resolve) => setTimeout(resolve, pauseMs));
      pauseMs = Math.min(2 * pauseMs, LONGEST_PAUSE_MS);
    }
  }

  function flush() {
    if (!listener || !link.connected) return;
    for (const item of queue.get()) {
      if (item.problem || lanes.has(item.chatId)) continue;
      const turn = new AbortController();
      lanes.set(item.chatId, { clientId: item.clientId, cancel: () => turn.abort() });
      const step = item.type === 'video' && !item.videoKey ? upload : post;
      step(item, turn.signal).finally(() => {
        lanes.delete(item.chatId);
        flush();
      });
    }
  }

  async function retryWhere(chosen) {
    await restored;
    const due = (item) => item.problem?.canRetry && chosen(item);
    if (queue.get().some(due)) await save(queue.get().map((item) => (due(item) ? { ...item, problem: null } : item)));
    flush();
  }

  return {
    queue,

    /** Takes `{ chatId, clientId, type }`, with the `body` of a text. */
    async add(outgoing) {
      await restored;
      await save([...queue.get(), { ...outgoing, queuedAt: Date.now() }]);
      flush();
    },

    retry: ({ clientId }) => retryWhere((item) => item.clientId === clientId),

    discard(item) {
      const removal = remove(item);
      if (lanes.get(item.chatId)?.clientId === item.clientId) lanes.get(item.chatId).cancel();
      return removal;
    },

    /** Sends until the returned function is called. Each reconnect gives a failed upload one more try. */
    run({ onSent, onTrouble }) {
      listener = { onSent, onTrouble };
      const resume = () => retryWhere(() => true);
      link.on('connect', resume);
      resume();
      restored.then(() => videos.keepOnly(queue.get().map(({ clientId }) => clientId))).catch(() => {});
      return () => {
        listener = null;
        link.off('connect', resume);
        for (const { cancel } of lanes.values()) cancel();
      };
    },
  };
}
