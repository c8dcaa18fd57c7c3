import { SECOND_MS } from '@tonight/rules/durations';

import { savedOutbox } from './savedOutbox';
import { createStore } from '../utils/store';

const ANSWER_WAIT_MS = 15 * SECOND_MS;
const FIRST_PAUSE_MS = SECOND_MS;
const LONGEST_PAUSE_MS = 15 * SECOND_MS;
const PASSING_FAULTS = ['unavailable', 'too_fast', 'no_answer'];
const NOT_SAVED = "This device couldn't save your unsent messages. Keep Tonight open until they are sent.";

/**
 * One account's unsent messages. Each chat's go out one at a time, in order, and leave the queue only once the server
 * has answered; their client ids make a resend harmless. A message with a `problem` is passed over.
 *
 * `link` is the socket, and `videos` uploads and erases the file that is kept under a message's client id.
 */
export function createOutbox({ storage, link, videos }) {
  const queue = createStore([]);
  const saved = savedOutbox(storage);
  /** Every client id that has been in this queue, so that a slow read can't bring one back. */
  const taken = new Set();
  /** By chat id, the message on its way: `{ clientId, cancel }`. */
  const lanes = new Map();
  let listener = null;
  let pauseMs = FIRST_PAUSE_MS;

  function take(items) {
    const fresh = items.filter(({ clientId }) => !taken.has(clientId));
    for (const { clientId } of fresh) taken.add(clientId);
    if (fresh.length) queue.set([...queue.get(), ...fresh].sort((a, b) => a.queuedAt - b.queuedAt));
  }
  const takeSaved = () => saved.read().then(take, () => {});
  const restored = takeSaved();

  const warnNotSaved = () => listener?.onTrouble(NOT_SAVED);
  const change = (clientId, changes) =>
    queue.set(queue.get().map((item) => (item.clientId === clientId ? { ...item, ...changes } : item)));

  async function save(clientId, changes) {
    change(clientId, changes);
    const item = queue.get().find((queued) => queued.clientId === clientId);
    if (item) await saved.put(item).catch(warnNotSaved);
  }

  async function remove({ clientId, type }) {
    queue.set(queue.get().filter((item) => item.clientId !== clientId));
    await saved.erase({ clientId }).catch(warnNotSaved);
    // A file that stays behind goes at the next start.
    if (type === 'video') await videos.erase(clientId).catch(() => {});
  }

  function setAside({ clientId }, message, canRetry) {
    listener?.onTrouble(message);
    return save(clientId, { problem: { message, canRetry }, videoKey: undefined, progress: undefined });
  }

  async function upload(item, signal) {
    const onProgress = (progress) => signal.aborted || change(item.clientId, { progress });
    try {
      const { videoKey } = await videos.upload(item.clientId, { signal, onProgress });
      await save(item.clientId, { videoKey, progress: undefined });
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
    for (const { clientId } of queue.get().filter(due)) await save(clientId, { problem: null });
    flush();
  }

  return {
    queue,

    /** Takes `{ chatId, clientId, type }`, with the `body` of a text. */
    async add(outgoing) {
      await restored;
      // The time is also the order, so it rises even if the clock doesn't.
      const item = { ...outgoing, queuedAt: Math.max(Date.now(), (queue.get().at(-1)?.queuedAt ?? 0) + 1) };
      take([item]);
      await saved.put(item).catch(warnNotSaved);
      flush();
    },

    retry: ({ clientId }) => retryWhere((item) => item.clientId === clientId),

    discard(item) {
      const removal = remove(item);
      if (lanes.get(item.chatId)?.clientId === item.clientId) lanes.get(item.chatId).cancel();
      return removal;
    },

    /**
     * Sends until the returned function is called. Each reconnect gives a failed upload one more try,
     * and takes over what another tab has left unsent.
     */
    run({ onSent, onTrouble }) {
      listener = { onSent, onTrouble };
      const resume = () => takeSaved().then(() => retryWhere(() => true));
      link.on('connect', resume);
      retryWhere(() => true);
      restored.then(() => videos.keepOnly(queue.get().map(({ clientId }) => clientId))).catch(() => {});
      return () => {
        listener = null;
        link.off('connect', resume);
        for (const { cancel } of lanes.values()) cancel();
      };
    },
  };
}
