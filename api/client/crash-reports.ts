import { useEffect } from 'react';
import { APP_VERSION } from './app-version';
import { useShop } from './shop';

let started: Promise<typeof import('./sentry') | undefined> | undefined;

/** Loads the reporter only when the server names a place for reports. */
export function useCrashReports(): void {
  const dsn = useShop().data?.crashReportDsn;
  useEffect(() => {
    if (!dsn) return;
    started ??= import('./sentry').then(
      (sentry) => {
        sentry.startSentry(dsn, APP_VERSION);
        return sentry;
      },
      () => undefined,
    );
  }, [dsn]);
}

/** For an error that was caught. The reporter notices uncaught ones by itself. */
export function reportCrash(error: unknown): void {
  void started?.then((sentry) => sentry?.captureException(error));
}
