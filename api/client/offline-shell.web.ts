// The first screen's own requests go first.
const DELAY_MS = 3000;

/** Has the browser keep the website's code, so that it opens with no network. Needs HTTPS or localhost. */
export function keepShellOffline(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // Where the browser refuses, the website still works online.
  setTimeout(() => navigator.serviceWorker.register('/service-worker.js').catch(() => undefined), DELAY_MS);
}
