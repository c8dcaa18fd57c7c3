import { useQuery, useQueryClient } from '@tanstack/react-query';
import { MINUTE_MS } from '@tonight/rules/durations';
import { useState } from 'react';

import { LocalAI } from '@/src/services/localAI';
import { chooseReadingLanguage, detectLanguage, readingLanguage } from '@/src/services/localAI/languages';

const READING_KEY = ['language', 'reading'];
const TRANSLATIONS_KEY = ['language', 'translation'];
// Worked out on the device, so an answer never goes stale. None is written to storage.
const LOCAL = { staleTime: Infinity, gcTime: 5 * MINUTE_MS, refetchOnReconnect: true, refetchOnWindowFocus: false };

/** A message's languages and, while `wanted`, the query for its translation. `from` is '' when it can't be told. */
export function useTranslation(text, context, wanted) {
  const cache = useQueryClient();
  const [correction, setCorrection] = useState();
  const { data: to } = useQuery({ ...LOCAL, queryKey: READING_KEY, queryFn: readingLanguage });
  const guess = useQuery({
    ...LOCAL,
    queryKey: ['language', 'guess', text, context],
    queryFn: () => detectLanguage(text, context),
  });
  const from = correction?.text === text ? correction.from : (guess.data?.language ?? '');
  const differs = Boolean(from && to) && from !== to;

  const translation = useQuery({
    ...LOCAL,
    queryKey: [...TRANSLATIONS_KEY, text, from, to],
    queryFn: () => LocalAI.translate(text, from, to),
    enabled: wanted && differs,
  });

  return {
    from,
    to,
    translation,
    known: !guess.isPending && Boolean(to),
    differs,
    foreign: differs && (correction?.text === text || Boolean(guess.data?.sure)),
    /** One download serves every message that waits for it. */
    retryAll: () =>
      cache.invalidateQueries({ queryKey: TRANSLATIONS_KEY, predicate: ({ state }) => state.status === 'error' }),
    async correct(chosen) {
      setCorrection({ text, from: chosen.from });
      if (chosen.to === to) return;
      cache.setQueryData(READING_KEY, chosen.to);
      await chooseReadingLanguage(chosen.to);
    },
  };
}

export function useOfferedLanguages() {
  return useQuery({ queryKey: ['language', 'offered'], queryFn: LocalAI.languages });
}
