import * as Sentry from '@sentry/react-native';
import type { CrashReporter } from '../../services/platform/CrashReporter';
import { scrubEvent } from './scrubEvent';

/** With a `dsn`, also reports unhandled errors and native crashes. Without one, sends nothing. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) return { reportError() {} };
  Sentry.init({
    dsn,
    beforeSend: scrubEvent,
    // A native crash bypasses `beforeSend`, and the breadcrumb of an upload has the file name in its URL.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
  });
  return {
    reportError(error, operation) {
      Sentry.captureException(error, { tags: { operation } });
    },
  };
}
