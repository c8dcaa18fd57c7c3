import { useMemo } from 'react';

import { useChatEvents } from '@/hooks/useChatEvents';
import { useInbox } from '@/hooks/useChats';
import { useOutboxRunning } from '@/hooks/useOutbox';
import { useDeliveryReceipts } from '@/hooks/useReceipts';
import { useTabBadge } from '@/hooks/useTabBadge';
import { chatsIn } from '@/src/utils/chatPages';

/** Sends the outbox, takes in new messages and counts the unread ones, whichever screen is open. */
export default function Chats() {
  const { data } = useInbox();
  const chats = useMemo(() => chatsIn(data), [data]);
  const unread = chats.reduce((sum, chat) => sum + chat.unread, 0);
  useChatEvents();
  useOutboxRunning();
  useDeliveryReceipts(chats);
  useTabBadge('matches', unread);
  return null;
}
