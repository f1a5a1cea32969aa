import type { Alert, ListedAlert } from '@/services/alerts/types';
import type { Context } from '../context';
import type { SavedState } from '../saved/state';
import { isStoredStateUnknown } from '../session';
import { alertChanges } from './alertChanges';
import { mapTimers } from './changes';
import { createCountdownMatcher } from './matchCountdowns';
import { createSyncLoop } from './syncLoop';
import { withTimeLimit } from './timeLimit';
import { alarmText } from './wording';

const FAILURES_BEFORE_TELLING = 3;
/** With no timer at launch, looking for stray countdowns is not worth slowing the first screen. */
const STRAY_CHECK_DELAY_MS = 2000;

/** Leaves out the ids that syncing itself writes, or each run would ask for another. */
const fingerprint = (state: SavedState) =>
  JSON.stringify(
    state.timers.map((timer) => [
      { ...timer, notificationId: 0, liveActivityId: 0 },
      alarmText(state, timer),
    ]),
  );

/** One for each timer that is running or ringing. */
const wantedAlerts = (state: SavedState) =>
  state.timers.flatMap((timer): Alert[] => {
    const { title: label, body } = alarmText(state, timer);
    return timer.endsAt
      ? [{ timerId: timer.id, fireAt: Date.parse(timer.endsAt), label, body }]
      : [];
  });

export type AlertSync = ReturnType<typeof createAlertSync>;

/** The only caller of the system's alerts: it makes them match the timers. */
export function createAlertSync({ services, saved, session }: Context) {
  const { clock, appState } = services;
  const timersNow = () => saved.store.getState().timers;
  const seenIds = new Set<string>();
  let needsCountdowns = false;
  let isAsking = false;
  let hasAsked = false;

  const alerts = withTimeLimit(services.alerts, clock, () => {
    countdownMatcher.forgetContents();
    void request();
  });
  const recordAs =
    (field: 'notificationId' | 'liveActivityId') => (timerId: string, id: string | null) =>
      saved.update(
        mapTimers((timer) =>
          timer.id === timerId && timer[field] !== id ? { ...timer, [field]: id } : timer,
        ),
      );
  const recordAlert = recordAs('notificationId');
  const countdownMatcher = createCountdownMatcher(alerts, recordAs('liveActivityId'));

  /** While the stored timers cannot be read, an unknown alert may well belong to one of them. */
  function ownAlerts(listed: ListedAlert[]) {
    const areTimersUnknown = isStoredStateUnknown(session.getState());
    if (!areTimersUnknown) seenIds.clear();
    for (const { id } of timersNow()) seenIds.add(id);
    return areTimersUnknown ? listed.filter(({ timerId }) => seenIds.has(timerId)) : listed;
  }

  async function runAlerts() {
    const permission = await alerts.permissionStatus();
    if (!isAsking) session.setState({ permission });
    const listed = ownAlerts(await alerts.list());
    const wanted = wantedAlerts(saved.store.getState());
    const { toSchedule, toCancel } = alertChanges(wanted, listed, clock.now(), alerts);
    for (const alert of wanted)
      if (!toSchedule.includes(alert)) recordAlert(alert.timerId, alert.timerId);
    // In parallel and with allSettled, so that one timer's slow or failed call does not affect
    // another's.
    const calls = await Promise.allSettled([
      ...toCancel.map((id) => alerts.cancel(id).then(() => recordAlert(id, null))),
      ...toSchedule.map(async ({ timerId, fireAt, label, body }) =>
        recordAlert(timerId, await alerts.schedule(timerId, fireAt, label, body)),
      ),
    ]);
    return calls.every(({ status }) => status === 'fulfilled');
  }

  async function runCountdowns() {
    const listedIds = await alerts.listLive();
    return countdownMatcher.match(timersNow(), listedIds, appState.isInFront());
  }

  // Two loops, so that a countdown never holds up an alarm.
  const syncCountdowns = createSyncLoop(clock, runCountdowns);
  const syncAlerts = createSyncLoop(clock, runAlerts, (failures) =>
    session.setState({ alertsFailing: failures >= FAILURES_BEFORE_TELLING }),
  );

  /** Resolves to whether the alerts now match the timers. */
  async function request() {
    needsCountdowns ||= timersNow().length > 0;
    const [matched] = await Promise.all([syncAlerts(), needsCountdowns && syncCountdowns()]);
    return matched;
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
    list: alerts.list,
    canOpenSettings: alerts.openSettings !== null,

    /** Follows the timers from now on. They must have been read first. */
    start() {
      countdownMatcher.adopt(timersNow());
      let latest = fingerprint(saved.store.getState());
      saved.store.subscribe((state) => {
        const before = latest;
        latest = fingerprint(state);
        if (latest !== before) void request();
      });
      if (timersNow().length > 0) return;
      clock.after(STRAY_CHECK_DELAY_MS, () => {
        if (!needsCountdowns) void syncCountdowns();
      });
    },

    askOnce() {
      const { permission } = session.getState();
      if (!hasAsked && (permission === 'unasked' || permission === null)) void ask();
    },

    /** Asks for permission where that is still possible, and otherwise opens the system's page. */
    async enable() {
      const { permission } = session.getState();
      if (permission === 'unasked') await ask();
      else if (permission) await alerts.openSettings?.(permission);
    },
  };
}
