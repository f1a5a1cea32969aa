// scripts/service-worker.ts bundles this into sw.js.
import { cacheNames, copyResponse } from 'workbox-core';
import {
  addPlugins,
  getCacheKeyForURL,
  matchPrecache,
  precache,
  type PrecacheEntry,
} from 'workbox-precaching';
import { createPartialResponse } from 'workbox-range-requests';

interface WorkerEvent {
  waitUntil(work: Promise<unknown>): void;
}

interface WorkerEvents {
  install: WorkerEvent & { addRoutes?(routes: object[]): Promise<void> };
  activate: WorkerEvent;
  fetch: { request: Request; respondWith(reply: Promise<Response>): void };
  notificationclick: WorkerEvent & { notification: Notification };
}

// TypeScript's own worker types cannot share a project with those of the DOM.
declare const self: {
  registration: ServiceWorkerRegistration;
  skipWaiting(): Promise<void>;
  clients: {
    claim(): Promise<void>;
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

/** Written in by the build. */
declare const FILES: PrecacheEntry[];

const OUTGOING_RELEASE = 'outgoing-release';

/** Their files have a content hash in their names, so the address alone is their key in a cache. */
const HASHED_FOLDERS = ['/_expo/static/', '/assets/'];

const pathOf = ({ url }: { url: string }) => new URL(url, location.origin).pathname;

const isHashed = (file: { url: string }) =>
  HASHED_FOLDERS.some((folder) => pathOf(file).startsWith(folder));

/** Workbox drops the old files when a release takes over, but an open page may still need them. */
async function keepOutgoingRelease() {
  await caches.delete(OUTGOING_RELEASE);
  const outgoing = await caches.open(OUTGOING_RELEASE);
  const current = await caches.open(cacheNames.precache);
  for (const request of (await current.keys()).filter(isHashed)) {
    const reply = await current.match(request);
    // The keys of 1.1.0 have a revision in their query.
    if (reply) await outgoing.put(pathOf(request), reply);
  }
}

/**
 * With these the browser reads hashed files without asking the worker, but for the sound's ranges.
 * They search every cache, because an open page keeps its routes when its files become outgoing.
 */
const STATIC_ROUTES = [
  { condition: { urlPattern: '/*.wav' }, source: 'fetch-event' },
  ...HASHED_FOLDERS.map((folder) => ({ condition: { urlPattern: `${folder}*` }, source: 'cache' })),
];

/** A static route cannot ignore Vary. Only such replies are copied, as a copy's script is compiled anew. */
function withoutVary(response: Response) {
  if (/^(accept-encoding)?$/i.test(response.headers.get('Vary') ?? '')) return response;
  return copyResponse(response, (init) => {
    const headers = new Headers(init.headers);
    headers.delete('Vary');
    return { ...init, headers };
  });
}

async function hashedFile(request: Request) {
  const kept = await caches.match(pathOf(request), { ignoreVary: true });
  if (!kept) return fetch(request);
  // Safari plays a sound only from a 206 reply, and Chromium needs one to seek in it.
  return request.headers.has('Range') ? createPartialResponse(request, kept) : kept;
}

const precachedFile = async (url: string, request: Request) =>
  (await matchPrecache(url)) ?? fetch(request);

async function focusApp(clickedTag: string) {
  const [lastFocused] = await self.clients.matchAll({ type: 'window' });
  lastFocused?.postMessage({ clickedTag });
  await (lastFocused ? lastFocused.focus() : self.clients.openWindow('/timers'));
}

self.addEventListener('install', (event) => {
  void self.skipWaiting();
  if (self.registration.active) event.waitUntil(keepOutgoingRelease());
  // A browser that lacks or refuses them is served by the listener below.
  if (event.addRoutes) event.waitUntil(event.addRoutes(STATIC_ROUTES).catch(() => {}));
});

self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (isHashed(request)) event.respondWith(hashedFile(request));
  else if (getCacheKeyForURL(request.url)) event.respondWith(precachedFile(request.url, request));
  else if (request.mode === 'navigate') event.respondWith(precachedFile('index.html', request));
});

addPlugins([
  {
    // The HTTP cache may hold a wrong reply from a half-finished deploy, for a year.
    requestWillFetch: async ({ request }) => new Request(request, { cache: 'reload' }),
    fetchDidSucceed: async ({ response }) => withoutVary(response),
  },
]);
precache(FILES.map((file) => (isHashed(file) ? { ...file, revision: null } : file)));

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(focusApp(event.notification.tag));
});
