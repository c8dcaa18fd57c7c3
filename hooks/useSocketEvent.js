import { useEffect, useEffectEvent } from 'react';

import { socket } from '@/src/api/socket';

/** Listens while mounted. 'connect' fires on every reconnect too, which is the moment to catch up. */
export function useSocketEvent(event, handler) {
  const onEvent = useEffectEvent(handler);
  useEffect(() => {
    const listener = (...payload) => onEvent(...payload);
    socket.on(event, listener);
    return () => void socket.off(event, listener);
  }, [event]);
}
