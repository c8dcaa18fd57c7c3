import { useMemo, useState } from 'react';

import { holdStill } from '@/src/utils/feedPages';

/** The places to draw, which don't move while `held`, and how many newcomers are `waiting` for that to end. */
export function useSteadyGrid({ places, data }, held) {
  // A feed that started again from the top has another order, so there is nothing to hold.
  const startedAt = data?.startedAt;
  const [last, setLast] = useState({ places, startedAt, held, shown: places });
  let { shown } = last;
  if (last.places !== places || last.held !== held) {
    shown = held && last.startedAt === startedAt ? holdStill(shown, places) : places;
    setLast({ places, startedAt, held, shown });
  }

  const waiting = useMemo(() => {
    if (!held || !data) return 0;
    const newcomers = new Set([...places, ...data.front].map(({ id }) => id));
    for (const { id } of shown) newcomers.delete(id);
    return newcomers.size;
  }, [held, places, data, shown]);
  return { shown, waiting };
}
