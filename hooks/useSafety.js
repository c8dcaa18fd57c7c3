import { useQueryClient } from '@tanstack/react-query';

import { sendBlock, sendReport } from '@/src/api/safety';
import { createStore } from '@/src/utils/store';
import { isAbout, withoutPerson } from '@/src/utils/withoutPerson';

/** What the last block left to say. Kept here, since the block usually removes the screen that it was made on. */
export const blockNotices = createStore([]);

/**
 * Takes someone off every cached screen, and so out of the saved cache, without waiting for the server.
 * A query takes part by its shape (see `isAbout`), unless it has `meta: { showsHidden: true }`.
 */
export function forgetPerson(cache, personId) {
  // A read that set out before the block would bring them back.
  cache.cancelQueries();
  for (const query of cache.getQueryCache().findAll({ predicate: ({ meta }) => !meta?.showsHidden })) {
    const { data, dataUpdatedAt } = query.state;
    const rest = withoutPerson(data, personId);
    if (isAbout(data, personId)) query.setState({ data: undefined, dataUpdatedAt: 0, status: 'pending' });
    else if (rest !== data) cache.setQueryData(query.queryKey, rest, { updatedAt: dataUpdatedAt });
  }
  cache.invalidateQueries();
}

/** Both reject with the server's refusal. */
export function useSafety(personId) {
  const cache = useQueryClient();

  async function block() {
    const { notices } = await sendBlock(personId);
    forgetPerson(cache, personId);
    blockNotices.set(notices);
  }

  async function report(details, { alsoBlock }) {
    await sendReport(details);
    if (alsoBlock) await block();
    else if (details.targetType === 'profile') forgetPerson(cache, personId);
    else cache.invalidateQueries();
  }

  return { block, report };
}
