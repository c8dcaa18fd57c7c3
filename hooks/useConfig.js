import { useQuery } from '@tanstack/react-query';
import { HOUR_MS } from '@tonight/rules/durations';

import { fetchConfig } from '@/src/api/account';

const UNTIL_KNOWN = { demo: false, providers: [] };

/** What the operator has set up: `{ demo, billing, providers, mapboxToken, sentryDsn, contactEmail }`. */
export function useConfig() {
  const query = useQuery({ queryKey: ['config'], queryFn: fetchConfig, staleTime: HOUR_MS, meta: { persist: true } });
  return query.data ?? UNTIL_KNOWN;
}
