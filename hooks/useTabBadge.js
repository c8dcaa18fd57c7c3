import { useEffect } from 'react';

import { createStore } from '@/src/utils/store';

export const tabBadges = createStore({});

/** Shows a count on a tab while mounted, even if that tab has never been opened. */
export function useTabBadge(tab, count) {
  useEffect(() => {
    const show = (value) => tabBadges.set({ ...tabBadges.get(), [tab]: value });
    show(count);
    return () => show(0);
  }, [tab, count]);
}
