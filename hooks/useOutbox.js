import { randomUUID } from 'expo-crypto';
import { useEffect, useMemo } from 'react';

import { useChatNews } from './useChatEvents';
import { useStore } from './useStore';
import { useAccount } from '@/contexts/AccountContext';
import { postVideo } from '@/src/api/chat';
import { ApiError } from '@/src/api/client';
import { socket } from '@/src/api/socket';
import { createOutbox } from '@/src/services/outbox';
import { session } from '@/src/services/session';
import { toast } from '@/src/services/toasts';
import { videoShelf } from '@/src/services/videoShelf';

const videos = {
  ...videoShelf,
  upload: (id, options) =>
    videoShelf.lend(id, async (uri) => {
      if (!uri) throw new ApiError({ status: 410, message: 'This video is no longer on this device.' });
      return postVideo(uri, options);
    }),
};

const outboxes = new WeakMap();

function outboxFor(storage) {
  if (!outboxes.has(storage)) outboxes.set(storage, createOutbox({ storage, link: socket, videos }));
  return outboxes.get(storage);
}

/** Keeps the signed-in account's outbox sending. Mounted once. */
export function useOutboxRunning() {
  const outbox = outboxFor(useAccount().storage);
  const { arrived } = useChatNews();
  useEffect(() => {
    const onTrouble = (message) => toast(message, { title: 'Not sent', tone: 'error' });
    const stop = outbox.run({ onSent: arrived, onTrouble });
    return () => {
      stop();
      // Whatever this misses goes when the next account's outbox starts.
      if (!session.get()) videoShelf.keepOnly([]).catch(() => {});
    };
  }, [outbox, arrived]);
}

/** One chat's unsent messages, and the ways to add to them. `queueVideo` rejects with a sentence. */
export function useOutbox(chatId) {
  const outbox = outboxFor(useAccount().storage);
  const queue = useStore(outbox.queue);
  return {
    unsent: useMemo(() => queue.filter((item) => item.chatId === chatId), [queue, chatId]),
    retry: outbox.retry,
    discard: outbox.discard,
    queueText: (body) => outbox.add({ chatId, clientId: randomUUID(), type: 'text', body }),
    async queueVideo(uri) {
      const clientId = randomUUID();
      await videoShelf.put(clientId, uri);
      await outbox.add({ chatId, clientId, type: 'video' });
    },
  };
}
