import { alertTimes } from './alertTimes';
import { closeNotification, listenToWorker, showNotification } from './browserNotification';
import { onResponse } from './responses';
import type { AlertPermission, TimerAlerts } from './types';

const PERMISSIONS = { granted: 'granted', denied: 'denied', default: 'unasked' } as const;

/** This tab's alerts. A timer's id is also its alert's id. */
const standing = new Map<string, { fireAt: number; timeouts: ReturnType<typeof setTimeout>[] }>();

function permission(): AlertPermission {
  return typeof Notification === 'undefined' ? 'denied' : PERMISSIONS[Notification.permission];
}

function forget(timerId: string): void {
  standing.get(timerId)?.timeouts.forEach((timeout) => clearTimeout(timeout));
  standing.delete(timerId);
}

function notifyIfHidden(timerId: string, title: string, body: string): void {
  if (!document.hidden) return;
  const stillWanted = () => standing.has(timerId);
  // The page's own sound rings either way, and the next repeat tries again.
  showNotification({ timerId, title, body }, stillWanted).catch(() => {});
}

listenToWorker();

export const timerAlerts: TimerAlerts = {
  openSettings: null,

  async schedule(timerId, fireAt, label, body) {
    forget(timerId);
    if (permission() !== 'granted') return null;
    const now = Date.now();
    const timeouts = alertTimes(fireAt, now).map((time) =>
      setTimeout(() => notifyIfHidden(timerId, label, body), time - now),
    );
    standing.set(timerId, { fireAt, timeouts });
    return timerId;
  },

  async cancel(timerId) {
    forget(timerId);
    await closeNotification(timerId);
  },

  startLive: async () => null,
  endLive: async () => {},

  listLive: async () => [],

  list: async () =>
    [...standing].map(([timerId, { fireAt }]) => ({ notificationId: timerId, timerId, fireAt })),

  permissionStatus: async () => permission(),

  async requestPermission() {
    if (permission() === 'unasked') await Notification.requestPermission();
    return permission();
  },

  onResponse,
};
