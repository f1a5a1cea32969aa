export function keepAppOffline(): void {
  // The dev server has no worker, and a page on plain HTTP may not have one.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // A refusal leaves the app working online, and the next visit tries again.
  navigator.serviceWorker.register('/sw.js').catch(() => {});
}
