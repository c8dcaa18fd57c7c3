import { useEffect, useEffectEvent } from 'react';

import { onForeground } from '@/src/services/foreground';

/** Calls the handler each time the app comes back to the front. */
export function useForeground(handler) {
  const onReturn = useEffectEvent(handler);
  useEffect(() => onForeground(() => onReturn()), []);
}
