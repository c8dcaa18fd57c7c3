import { captureException, init } from '@sentry/react-native';

import { scrubCrash } from '../utils/scrubCrash';

/** Starts Sentry for crashes only, and gives the function that reports a caught error. */
export function startSentry(dsn) {
  init({
    dsn,
    beforeSend: scrubCrash,
    // A native crash skips `beforeSend`, so nothing that holds an address or a tap may be gathered at all.
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
    sendClientReports: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableCaptureFailedRequests: false,
  });
  return captureException;
}
