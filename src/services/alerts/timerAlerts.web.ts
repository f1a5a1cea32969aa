import { ALERT_OFFSETS_SEC } from '@/domain/timers/alertRepeats';
import { appState } from '../appState/appState.web';
import { closeNotification, listenToWorker, showNotification } from './browserNotification';
import { onResponse } from './responses';
import type { Alert, AlertPermission, TimerAlerts } from './types';

const PERMISSIONS = { granted: 'granted', denied: 'denied', default: 'unasked' } as const;

interface TabAlert extends Alert {
  /** When it has yet to show, by the device's clock. */
  times: number[];
  timeout?: ReturnType<typeof setTimeout>;
}

/** This tab's alerts. A timer's id is also its alert's id. */
const standing = new Map<string, TabAlert>();

function permission(): AlertPermission {
  return typeof Notification === 'undefined' ? 'denied' : PERMISSIONS[Notification.permission];
}

function forget(timerId: string): void {
  clearTimeout(standing.get(timerId)?.timeout);
  standing.delete(timerId);
}

function notifyIfUnnoticed({ timerId, label: title, body }: Alert): void {
  // After a load, a page may make no sound until it is touched.
  const isMuted = navigator.userActivation?.hasBeenActive === false;
  if (!document.hidden && !isMuted) return;
  const stillWanted = () => standing.has(timerId);
  // The next repeat tries again.
  showNotification({ timerId, title, body }, stillWanted).catch(() => {});
}

/** Shows the alert once for all the times that have passed, and waits for the next. */
function catchUp(alert: TabAlert): void {
  const now = Date.now();
  if (alert.times.some((time) => time <= now)) notifyIfUnnoticed(alert);
  alert.times = alert.times.filter((time) => time > now);
  clearTimeout(alert.timeout);
  const [next] = alert.times;
  if (next) alert.timeout = setTimeout(() => catchUp(alert), next - now);
}

listenToWorker();
appState.onChange(() => standing.forEach(catchUp));

export const timerAlerts: TimerAlerts = {
  openSettings: null,
  hasOneSound: false,
  hasOwnStop: false,

  async schedule(timerId, fireAt, label, body) {
    forget(timerId);
    if (permission() !== 'granted') return null;
    const now = Date.now();
    // A timer that is past zero is ringing in the page already, and needs only the repeats.
    const times = ALERT_OFFSETS_SEC.map((offset) => Math.max(fireAt, now) + offset * 1000).filter(
      (time) => time > now,
    );
    const alert = { timerId, fireAt, label, body, times };
    standing.set(timerId, alert);
    catchUp(alert);
    await closeNotification(timerId);
    return timerId;
  },

  async cancel(timerId) {
    forget(timerId);
    await closeNotification(timerId);
  },

  startLive: async () => null,
  endLive: async () => {},

  listLive: async () => [],

  list: async () => [...standing.values()].map((alert) => ({ ...alert, status: 'standing' })),

  permissionStatus: async () => permission(),

  async requestPermission() {
    if (permission() === 'unasked') await Notification.requestPermission();
    return permission();
  },

  onResponse,
};
