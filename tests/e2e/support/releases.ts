import type { Page } from '@playwright/test';

/** Has the browser install whatever the host offers now, and gives the state that it ends in. */
export const installRelease = (page: Page) =>
  page.evaluate(async () => {
    const registration = await navigator.serviceWorker.register('/sw.js');
    if (!registration.installing) await registration.update();
    // The browser's own check may have got there first.
    const worker = (registration.installing ?? registration.waiting ?? registration.active)!;
    while (!['activated', 'redundant'].includes(worker.state)) {
      await new Promise((resolve) => (worker.onstatechange = resolve));
    }
    return worker.state;
  });

/** Every path for which some cache of the site holds this text. */
export const cachedPathsHolding = (page: Page, text: string) =>
  page.evaluate(async (wanted) => {
    const paths = [];
    for (const name of await caches.keys()) {
      const cache = await caches.open(name);
      for (const request of await cache.keys()) {
        const body = await (await cache.match(request))?.text();
        if (body === wanted) paths.push(new URL(request.url).pathname);
      }
    }
    return paths;
  }, text);
