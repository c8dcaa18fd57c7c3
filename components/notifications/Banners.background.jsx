import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useAccount } from '@/contexts/AccountContext';
import { useSocketEvent } from '@/hooks/useSocketEvent';
import { PushService } from '@/src/services/PushService';
import { toast } from '@/src/services/toasts';

const BANNERS = {
  ping: ({ person }) => ({ text: `${person.firstName} pinged you.`, icon: 'flash', path: `/people/${person.id}` }),
  match: ({ person, chatId }) => ({
    text: `You matched with ${person.firstName}.`,
    icon: 'heart',
    path: `/chat/${chatId}`,
  }),
  message: ({ message: { senderName, body, chatId } }) => ({
    title: senderName,
    text: body ?? 'Sent a video.',
    icon: 'chatbubble',
    path: `/chat/${chatId}`,
  }),
};

/** Shows each notification as a banner that opens its screen, unless that screen is open already. */
export default function Banners() {
  const { accountId } = useAccount();
  const openPath = usePathname();

  const show = useEffectEvent((notification) => {
    const { text, path, ...look } = BANNERS[notification.kind](notification);
    if (path !== openPath) toast(text, { ...look, onPress: () => router.push(path) });
  });
  useEffect(() => {
    PushService.register();
    return PushService.onNotification((notification) => show(notification));
  }, []);

  // A match opens its own sheet on every screen, so it needs no banner from the socket.
  useSocketEvent('ping:new', ({ person }) => PushService.deliver({ kind: 'ping', person }));
  useSocketEvent('message:new', (message) => {
    if (message.senderId !== accountId) PushService.deliver({ kind: 'message', message });
  });
  return null;
}
