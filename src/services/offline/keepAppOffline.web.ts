/** Makes the site installable, and stores it for offline use. */
export function keepAppOffline(): void {
  // Named in index.html, the manifest and its icon would take a tenth of every launch.
  const manifest = { rel: 'manifest', href: '/manifest.json' };
  document.head.append(Object.assign(document.createElement('link'), manifest));
  // The dev server has no worker, and a page on plain HTTP may not have one.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // A refusal leaves the app working online, and the next visit tries again.
  navigator.serviceWorker.register('/sw.js').catch(() => {});
}
