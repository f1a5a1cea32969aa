import { isRinging, type Timer } from '@/domain/timers/timer';
import type { AlertPermission, StandingAlert } from '@/services/alerts/types';
import type { Context } from '../context';
import { mapTimers } from './changes';
import { matchAlerts } from './matchAlerts';
import { createCountdownMatcher } from './matchCountdowns';

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 16_000;
const FAILURES_BEFORE_TELLING = 3;

/** The only caller of the system's alerts: it makes them match the timers, one run at a time. */
export function createAlertSync({ services: { alerts, clock }, saved, session }: Context) {
  /** Null at launch, since a force-stop clears Android's alarms but not the list of them. */
  let scheduledUnder: AlertPermission | null = null;
  const seenIds = new Set<string>();
  let isWanted = false;
  let isRunning = false;
  let isAsking = false;
  let hasAsked = false;
  let failures = 0;
  let cancelRetry = () => {};

  const record = (field: 'notificationId' | 'liveActivityId', timerId: string, id: string | null) =>
    saved.update(
      mapTimers((timer) =>
        timer.id === timerId && timer[field] !== id ? { ...timer, [field]: id } : timer,
      ),
    );
  const matchCountdowns = createCountdownMatcher(alerts, (timerId, id) =>
    record('liveActivityId', timerId, id),
  );

  async function runAlerts(standing: StandingAlert[]) {
    const permission = await alerts.permissionStatus();
    const { timers } = saved.store.getState();
    if (!isAsking) session.setState({ permission });
    const renew = permission !== scheduledUnder;
    if (renew) scheduledUnder = null;
    const { notificationIds, complete } = await matchAlerts(
      alerts,
      timers,
      ownAlerts(standing, timers),
      renew,
    );
    if (complete) scheduledUnder = permission;

    session.setState({
      alerted: timers.map(({ id }) => id).filter((id) => notificationIds.get(id)),
    });
    for (const timer of timers) {
      const id = notificationIds.get(timer.id);
      // A ringing timer's alert may belong to another browser tab, which would write it back.
      if (id !== undefined && !isRinging(timer)) record('notificationId', timer.id, id);
    }
    return complete;
  }

  /** While the stored timers cannot be read, an unknown alert may well belong to one of them. */
  function ownAlerts(standing: StandingAlert[], timers: Timer[]) {
    const { storageFault } = session.getState();
    const isBlind = storageFault === 'unreadable' || storageFault === 'newer';
    if (!isBlind) seenIds.clear();
    for (const { id } of timers) seenIds.add(id);
    return isBlind ? standing.filter(({ timerId }) => seenIds.has(timerId)) : standing;
  }

  async function run() {
    let alertsStand = false;
    try {
      const standing = await alerts.list();
      alertsStand = await runAlerts(standing.alerts);
      const { timers } = saved.store.getState();
      await matchCountdowns(timers, standing.liveActivityIds, session.getState().inFront);
      return { alertsStand, complete: alertsStand };
    } catch {
      return { alertsStand, complete: false };
    }
  }

  async function request() {
    isWanted = true;
    if (isRunning) return;
    isRunning = true;
    while (isWanted) {
      isWanted = false;
      cancelRetry();
      const { alertsStand, complete } = await run();
      failures = complete ? 0 : failures + 1;
      session.setState(({ alerted }) => ({
        alerted: alerted ?? [],
        alertsFailing: !alertsStand && failures >= FAILURES_BEFORE_TELLING,
      }));
      if (!complete) {
        const wait = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (failures - 1));
        cancelRetry = clock.after(wait, request);
      }
    }
    isRunning = false;
  }

  async function ask() {
    hasAsked = true;
    isAsking = true;
    session.setState({ permission: null });
    await alerts.requestPermission().catch(() => {});
    isAsking = false;
    await request();
  }

  return {
    request,
    obeysSilentSwitch: alerts.obeysSilentSwitch,
    canOpenSettings: alerts.openSettings !== null,

    askOnce() {
      const { permission } = session.getState();
      if (!hasAsked && (permission === 'unasked' || permission === null)) void ask();
    },

    /** Asks where that is still possible, and otherwise opens the system's page. */
    async mendPermission() {
      const { permission } = session.getState();
      if (permission === 'unasked') await ask();
      else if (permission) await alerts.openSettings?.(permission);
    },
  };
}
