import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { PERSON_KEY } from './usePerson';
import { fetchPerson } from '@/src/api/tonight';
import { LocalAI } from '@/src/services/localAI';
import { starterFor } from '@/src/services/localAI/draftText';

/**
 * `write()` hands `onText(text, kind)` a 'written' draft or, without a working model, a 'starter'. `share` is a number
 * while the model writes, and `problem` says why it didn't.
 */
export function useDraft({ personId, lastIncomingText, onText }) {
  const [state, setState] = useState({});
  const running = useRef();
  useEffect(() => () => running.current?.abort(), []);

  // Read when the chat opens, so that Draft needn't wait for it. Offline and without it, a draft is only less personal.
  const person = useQuery({
    queryKey: [...PERSON_KEY, personId],
    queryFn: () => fetchPerson(personId),
    enabled: Boolean(personId),
  });
  const readProfile = async () => (person.isLoading ? await person.refetch({ cancelRefetch: false }) : person).data;

  function cancel() {
    running.current?.abort();
    setState({});
  }

  async function write() {
    running.current?.abort();
    const { signal } = (running.current = new AbortController());
    const unlessCancelled = (action) => signal.aborted || action();
    setState({ share: 0 });

    const [profile, hasModel] = await Promise.all([readProfile(), LocalAI.hasDraftModel().catch(() => false)]);
    const giveStarter = () => unlessCancelled(() => onText(starterFor(profile, lastIncomingText), 'starter'));
    if (!hasModel) {
      giveStarter();
      unlessCancelled(() => setState({}));
    }
    try {
      const onProgress = (share) => unlessCancelled(() => setState({ share }));
      const text = await LocalAI.draft(profile, { lastIncomingText, signal, onProgress });
      unlessCancelled(() => {
        setState({});
        onText(text, 'written');
      });
    } catch (problem) {
      if (hasModel) giveStarter();
      unlessCancelled(() => setState({ problem }));
    }
  }

  return { ...state, write, cancel };
}
