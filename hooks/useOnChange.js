import { useEffect, useEffectEvent, useRef } from 'react';

/** Calls `handler` whenever `value` becomes something else. A null value is one that isn't known yet. */
export function useOnChange(value, handler) {
  const changed = useEffectEvent(handler);
  const last = useRef(value);
  useEffect(() => {
    if (last.current !== null && last.current !== value) changed();
    last.current = value;
  }, [value]);
}
