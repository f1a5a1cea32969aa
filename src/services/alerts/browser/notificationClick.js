// Runs in the service worker, which alone hears a click on a notification that it showed.
self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openTimer(event.notification.tag));
});

async function openTimer(clickedTag) {
  const [openTab] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  const tab = await (openTab?.focus() ?? self.clients.openWindow(self.registration.scope));
  tab?.postMessage({ clickedTag });
}
