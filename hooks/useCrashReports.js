import { useEffect } from 'react';

import { useConfig } from './useConfig';
import { lastCrash } from '@/src/services/lastCrash';

let started = false;

// It is never stopped, because the error screen unmounts the whole app just when there is something to report.
async function startReporting(dsn) {
  if (started) return;
  started = true;
  try {
    const report = (await import('@/src/services/sentry')).startSentry(dsn);
    lastCrash.subscribe((error) => report(error));
    if (lastCrash.get()) report(lastCrash.get());
  } catch {
    // The app carries on without it.
    started = false;
  }
}

/** Loads Sentry only where the operator has set a DSN. */
export function useCrashReports() {
  const { sentryDsn } = useConfig();
  useEffect(() => {
    if (sentryDsn) startReporting(sentryDsn);
  }, [sentryDsn]);
}
