import { useMemo, useState } from 'react';

import { holdStill } from '@/src/utils/feedPages';

/** The places to draw, which don't move while `held`, and how many newcomers are `waiting` for that to end. */
export function useSteadyGrid({ places, data }, held) {
  const scope = data?.scope;
  const [last, setLast] = useState({ places, scope, held, shown: places });
  let { shown } = last;
  if (last.places !== places || last.held !== held) {
    shown = held && last.scope === scope ? holdStill(shown, places) : places;
    setLast({ places, scope, held, shown });
  }

  const waiting = useMemo(() => {
    if (!held || !data) return 0;
    const newcomers = new Set([...places, ...data.front].map(({ id }) => id));
    for (const { id } of shown) newcomers.delete(id);
    return newcomers.size;
  }, [held, places, data, shown]);
  return { shown, waiting };
}
