import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { amend, CHAT_KEYS } from './useChats';
import { useSocketEvent } from './useSocketEvent';
import { useAccount } from '@/contexts/AccountContext';
import { chatsIn, withLatest, withMessage, withoutMessage, withState } from '@/src/utils/chatPages';

/** What each piece of news does to the cached chats. */
export function useChatNews() {
  const cache = useQueryClient();
  const { accountId } = useAccount();

  return useMemo(() => {
    // Without the cancel, a first read that set out before the news would stand as the answer.
    const reread = (queryKey) => cache.cancelQueries({ queryKey }).then(() => cache.invalidateQueries({ queryKey }));
    return {
      missedSome: () => reread(CHAT_KEYS.all),
      arrived(message) {
        amend(cache, CHAT_KEYS.history(message.chatId), (history) => withMessage(history, message));
        amend(cache, CHAT_KEYS.inbox, (inbox) => withLatest(inbox, message, accountId));
        if (!chatsIn(cache.getQueryData(CHAT_KEYS.inbox)).some(({ id }) => id === message.chatId)) {
          reread(CHAT_KEYS.inbox);
        }
      },
      delivered: (receipt) => amend(cache, CHAT_KEYS.histories, (history) => withState(history, receipt)),
      removed({ id }) {
        amend(cache, CHAT_KEYS.histories, (history) => withoutMessage(history, id));
        reread(CHAT_KEYS.inbox);
      },
      changed({ id }) {
        for (const queryKey of [CHAT_KEYS.thread(id), CHAT_KEYS.history(id)]) {
          cache.removeQueries({ queryKey, type: 'inactive' });
          reread(queryKey);
        }
        reread(CHAT_KEYS.inbox);
      },
    };
  }, [cache, accountId]);
}

/** Keeps the cached chats current from the socket. Mounted once. */
export function useChatEvents() {
  const news = useChatNews();
  useSocketEvent('connect', news.missedSome);
  useSocketEvent('message:new', news.arrived);
  useSocketEvent('message:state', news.delivered);
  useSocketEvent('message:removed', news.removed);
  useSocketEvent('chat:changed', news.changed);
  useSocketEvent('match:new', ({ chatId }) => news.changed({ id: chatId }));
}
