// Runs in the service worker, where scripts/build-web.ts puts it ahead of Workbox's code.
// It is not bundled, so it can import nothing.

interface WorkerEvent {
  waitUntil(work: Promise<unknown>): void;
}

interface WorkerEvents {
  install: WorkerEvent;
  fetch: { request: Request; respondWith(reply: Promise<Response>): void };
  notificationclick: WorkerEvent & { notification: Notification };
}

// TypeScript's own worker types cannot share a project with those of the DOM.
declare const self: {
  registration: ServiceWorkerRegistration;
  clients: {
    matchAll(options: {
      type: 'window';
    }): Promise<{ focus(): Promise<unknown>; postMessage(message: object): void }[]>;
    openWindow(url: string): Promise<unknown>;
  };
  addEventListener<Name extends keyof WorkerEvents>(
    name: Name,
    listener: (event: WorkerEvents[Name]) => void,
  ): void;
};

/** Written in by the build. Files in these folders have a content hash in their names. */
declare const HASHED_FOLDERS: string[];

const OUTGOING_RELEASE = 'outgoing-release';

const isHashed = ({ url }: Request) =>
  HASHED_FOLDERS.some((folder) => url.startsWith(self.registration.scope + folder));

/** Workbox drops the old files when a release takes over, but an open page may still need them. */
async function keepOutgoingRelease() {
  await caches.delete(OUTGOING_RELEASE);
  const outgoing = await caches.open(OUTGOING_RELEASE);
  const precache = await caches.open(`workbox-precache-v2-${self.registration.scope}`);
  for (const request of (await precache.keys()).filter(isHashed)) {
    const reply = await precache.match(request);
    if (reply) await outgoing.put(request, reply);
  }
}

/** Safari plays a sound only from a 206 reply, and Chromium needs one to seek in it. */
async function requestedRange(request: Request, whole: Response) {
  const range = request.headers.get('Range')?.match(/^bytes=(\d+)-(\d*)$/);
  if (!range) return whole;
  const file = await whole.blob();
  const start = Number(range[1]);
  const part = file.slice(start, range[2] ? Number(range[2]) + 1 : file.size, file.type);
  const headers = { 'Content-Range': `bytes ${start}-${start + part.size - 1}/${file.size}` };
  return new Response(part, { status: 206, headers });
}

async function hashedFile(request: Request) {
  // Workbox keeps a file's revision in the query.
  const kept = await caches.match(request.url, { ignoreSearch: true, ignoreVary: true });
  return kept ? requestedRange(request, kept) : fetch(request);
}

async function focusApp(clickedTag: string) {
  const [lastFocused] = await self.clients.matchAll({ type: 'window' });
  lastFocused?.postMessage({ clickedTag });
  await (lastFocused ? lastFocused.focus() : self.clients.openWindow('/timers'));
}

self.addEventListener('install', (event) => {
  if (self.registration.active) event.waitUntil(keepOutgoingRelease());
});

self.addEventListener('fetch', (event) => {
  if (isHashed(event.request)) event.respondWith(hashedFile(event.request));
});

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(focusApp(event.notification.tag));
});
