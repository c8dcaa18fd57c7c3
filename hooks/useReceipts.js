import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { amend, CHAT_KEYS } from './useChats';
import { useInFront } from './useInFront';
import { useOffline } from './useOffline';
import { useSocketEvent } from './useSocketEvent';
import { useAccount } from '@/contexts/AccountContext';
import { sendReadMark } from '@/src/api/chat';
import { socket } from '@/src/api/socket';
import { withChatRead } from '@/src/utils/chatPages';

/** Tells the server that these chats have reached this device. One receipt covers a chat's earlier messages too. */
export function useDeliveryReceipts(chats) {
  const { accountId } = useAccount();
  const confirmed = useRef(new Map());
  useSocketEvent('connect', () => confirmed.current.clear());
  useEffect(() => {
    for (const { id, unread, lastMessage: last } of chats) {
      const waiting = last && (last.senderId === accountId ? unread > 0 : last.state === 'sent');
      if (!waiting || confirmed.current.get(id) === last.id) continue;
      confirmed.current.set(id, last.id);
      socket.emit('message:state', { id: last.id, state: 'delivered' });
    }
  }, [chats, accountId]);
}

/** Clears a chat's unread count up to the instant `until`, while the chat is on screen. */
export function useReadMark(chatId, until) {
  const cache = useQueryClient();
  const inFront = useInFront();
  const offline = useOffline();

  useEffect(() => {
    if (!until || !inFront || offline) return;
    sendReadMark(chatId, until).then(
      () => amend(cache, CHAT_KEYS.inbox, (inbox) => withChatRead(inbox, chatId, until)),
      // The chat just stays unread until the next try.
      () => {},
    );
  }, [cache, chatId, until, inFront, offline]);
}
