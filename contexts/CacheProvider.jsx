import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { DAY_MS, SECOND_MS } from '@tonight/rules/durations';
import { useEffect, useState } from 'react';

import { useAccount } from './AccountContext';
import { reachable } from '@/src/api/reachability';
import { onForeground } from '@/src/services/foreground';

const KEPT_MS = 7 * DAY_MS;

focusManager.setEventListener((onFocus) => onForeground(() => onFocus()));
onlineManager.setEventListener((setOnline) => reachable.subscribe(setOnline));

function createCache(storage) {
  // Calls are always tried, so that a screen gets an error to show instead of waiting unseen for a network.
  const client = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        retry: false,
        staleTime: 10 * SECOND_MS,
        gcTime: KEPT_MS,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  const asIs = (value) => value;
  const persistOptions = {
    persister: createAsyncStoragePersister({
      storage,
      key: 'cache',
      throttleTime: 250,
      serialize: asIs,
      deserialize: asIs,
    }),
    maxAge: KEPT_MS,
    dehydrateOptions: {
      // A query whose refresh failed still has data worth showing offline.
      shouldDehydrateQuery: ({ meta, state }) => Boolean(meta?.persist) && state.data !== undefined,
    },
  };
  return { client, persistOptions };
}

function AccountCache({ storage, children }) {
  const [{ client, persistOptions }] = useState(() => createCache(storage));
  useEffect(() => () => client.clear(), [client]);
  return (
    <PersistQueryClientProvider
      client={client}
      persistOptions={persistOptions}
      onSuccess={() => void client.invalidateQueries()}
    >
      {children}
    </PersistQueryClientProvider>
  );
}

/** One query cache for each account. Only queries with `meta: { persist: true }` outlive a restart. */
export function CacheProvider({ children }) {
  const { accountId, storage } = useAccount();
  return (
    <AccountCache key={accountId} storage={storage}>
      {children}
    </AccountCache>
  );
}
