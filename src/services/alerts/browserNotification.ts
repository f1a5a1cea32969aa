import { reportResponse } from './responses';

interface Message {
  timerId: string;
  title: string;
  body: string;
}

const shownByPage = new Map<string, Notification>();

const serviceWorker = async () => navigator.serviceWorker?.getRegistration();
const open = (timerId: string) => reportResponse({ timerId, action: 'open' });

/** Tagged by timer, so that it replaces that timer's last one, whichever tab showed it. */
export async function showNotification(
  { timerId, title, body }: Message,
  stillWanted: () => boolean,
): Promise<void> {
  const options = { tag: timerId, body, renotify: true, requireInteraction: true };
  try {
    const notification = new Notification(title, options);
    notification.onclick = () => {
      window.focus();
      notification.close();
      open(timerId);
    };
    shownByPage.set(timerId, notification);
  } catch {
    // Chrome on Android allows notifications only through a service worker.
    const registration = await serviceWorker();
    if (stillWanted()) await registration?.showNotification(title, options);
  }
}

export async function closeNotification(timerId: string): Promise<void> {
  shownByPage.get(timerId)?.close();
  shownByPage.delete(timerId);
  const shownByWorker = await (await serviceWorker())?.getNotifications?.({ tag: timerId });
  shownByWorker?.forEach((notification) => notification.close());
}

/** Only the service worker hears a click on its notifications. It posts `{ clickedTag }`. */
export function listenToWorker(): void {
  navigator.serviceWorker?.addEventListener('message', ({ data }) => {
    if (typeof data?.clickedTag === 'string') open(data.clickedTag);
  });
}
