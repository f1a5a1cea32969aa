interface Message {
  tag: string;
  title: string;
  body: string;
}

const shownByPage = new Map<string, Notification>();

const serviceWorker = async () => navigator.serviceWorker?.getRegistration();

/** A notification replaces any other of its tag, whichever tab showed that. */
export async function showNotification(
  { tag, title, body }: Message,
  stillWanted: () => boolean,
  onClick: () => void,
): Promise<void> {
  const options = { tag, body, renotify: true, requireInteraction: true };
  try {
    const notification = new Notification(title, options);
    notification.onclick = () => {
      window.focus();
      notification.close();
      onClick();
    };
    shownByPage.set(tag, notification);
  } catch {
    // Chrome on Android allows notifications only through a service worker.
    const registration = await serviceWorker();
    if (stillWanted()) await registration?.showNotification(title, options);
  }
}

export async function closeNotification(tag: string): Promise<void> {
  shownByPage.get(tag)?.close();
  shownByPage.delete(tag);
  const shownByWorker = await (await serviceWorker())?.getNotifications?.({ tag });
  shownByWorker?.forEach((notification) => notification.close());
}

/** Clicks on the service worker's notifications, which notificationClick.js passes on. */
export function onWorkerClick(listener: (tag: string) => void): () => void {
  const receive = ({ data }: MessageEvent<{ clickedTag?: string } | null>) => {
    if (data?.clickedTag) listener(data.clickedTag);
  };
  navigator.serviceWorker?.addEventListener('message', receive);
  return () => navigator.serviceWorker?.removeEventListener('message', receive);
}
