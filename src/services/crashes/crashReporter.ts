import type { CrashReporter } from './types';

/** Reports to Sentry. Without a DSN, Sentry is not even loaded. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  const sentry = dsn
    ? import('./sentryReporter').then(({ startSentry }) => startSentry(dsn)).catch(() => null)
    : Promise.resolve(null);
  const reportedCalls = new Set<string>();

  return {
    reportCrash: (error) => void sentry.then((reporter) => reporter?.reportCrash(error)),

    reportFailedCall(route, code) {
      // While the server is away the same call fails every few seconds, on every device.
      if (reportedCalls.has(route + code)) return;
      reportedCalls.add(route + code);
      void sentry.then((reporter) => reporter?.reportFailedCall(route, code));
    },
  };
}
