// Keeps the website's code and fonts. Replies of the API never pass through here. Built by scripts/service-worker.ts.
declare const SHELL: { version: string; files: string[] };

interface WorkerEvent {
  request: Request;
  waitUntil(work: Promise<unknown>): void;
  respondWith(response: Promise<Response>): void;
}

declare const self: {
  addEventListener(type: 'install' | 'activate' | 'fetch', listener: (event: WorkerEvent) => void): void;
  skipWaiting(): Promise<void>;
  clients: { claim(): Promise<void> };
};

const PAGE = '/index.html';
const PATIENCE_MS = 4000;
const KEPT = { cacheName: SHELL.version, ignoreVary: true };

async function install(): Promise<void> {
  await (await caches.open(SHELL.version)).addAll([PAGE, ...SHELL.files]);
  await self.skipWaiting();
}

async function activate(): Promise<void> {
  for (const name of await caches.keys()) if (name !== SHELL.version) await caches.delete(name);
  await self.clients.claim();
}

/** The server's page comes first, so that a new release shows at once. */
async function openPage(request: Request): Promise<Response> {
  const fresh = fetch(request);
  const late = new Promise<undefined>((resolve) => setTimeout(resolve, PATIENCE_MS));
  const response = await Promise.race([fresh.catch(() => undefined), late]);
  if (response && response.status < 500) return response;
  return (await caches.match(PAGE, KEPT)) ?? fresh;
}

self.addEventListener('install', (event) => event.waitUntil(install()));
self.addEventListener('activate', (event) => event.waitUntil(activate()));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (origin !== location.origin || pathname.startsWith('/api/')) return;
  if (request.destination === 'document') event.respondWith(openPage(request));
  else if (SHELL.files.includes(decodeURI(pathname)))
    event.respondWith(caches.match(request, KEPT).then((kept) => kept ?? fetch(request)));
});

export {};
