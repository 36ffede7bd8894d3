import { init } from '@sentry/react-native';
import { Platform } from 'react-native';
import { withoutPersonalData } from './crash-event';

export { captureException } from '@sentry/react-native';

export function startSentry(dsn: string, version: string): void {
  init({
    dsn,
    release: `jaw-shop@${version}`,
    environment: Platform.OS,
    // The native SDKs send their own events, which would go past `beforeSend`.
    enableNative: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    beforeSend: withoutPersonalData,
  });
}
