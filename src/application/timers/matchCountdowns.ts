import { clockText } from '@/domain/timers/clockText';
import { isRinging, soonestFirst, type Timer } from '@/domain/timers/timer';
import type { Countdown, TimerAlerts } from '@/services/alerts/types';

function countdownOf({ label, endsAt, runSec, remainingSec }: Timer): Countdown {
  const end = endsAt ? Date.parse(endsAt) : runSec * 1000;
  return {
    label,
    startedAt: end - runSec * 1000,
    endsAt: end,
    pausedAt: endsAt ? null : clockText(remainingSec),
  };
}

/** Returns a function that gives lock-screen countdowns to the timers that end soonest. */
export function createCountdownMatcher(
  alerts: TimerAlerts,
  record: (timerId: string, liveActivityId: string | null) => void,
) {
  /** The system cannot say what a countdown shows, so this remembers it. */
  const shown = new Map<string, string>();

  return async function matchCountdowns(timers: Timer[], standingIds: string[], inFront: boolean) {
    const wanted = soonestFirst(timers.filter((timer) => !isRinging(timer)));
    const held = new Map<string, string>();
    for (const timer of timers) {
      const id = timer.liveActivityId;
      if (id && wanted.includes(timer) && standingIds.includes(id)) held.set(timer.id, id);
      else record(timer.id, null);
    }
    const heldIds = [...held.values()];
    for (const id of shown.keys()) if (!heldIds.includes(id)) shown.delete(id);
    for (const id of standingIds) if (!heldIds.includes(id)) await alerts.endLive(id);

    async function show(timer: Timer) {
      const countdown = countdownOf(timer);
      const content = JSON.stringify(countdown);
      const heldId = held.get(timer.id);
      if (heldId && shown.get(heldId) === content) return true;
      if (heldId) shown.delete(heldId);
      const id = await alerts.startLive(timer.id, countdown, heldId ?? null);
      if (id) shown.set(id, content);
      record(timer.id, id);
      return id !== null;
    }

    async function takeFromLast(later: Timer[]) {
      const [timerId, id] =
        later.map(({ id }) => [id, held.get(id)]).findLast(([, id]) => id) ?? [];
      if (!timerId || !id) return false;
      await alerts.endLive(id);
      held.delete(timerId);
      record(timerId, null);
      return true;
    }

    // iOS starts a countdown only while the app is in front.
    let mayStart = inFront;
    for (const [index, timer] of wanted.entries()) {
      if (held.has(timer.id)) await show(timer);
      else if (mayStart && !(await show(timer))) {
        mayStart = (await takeFromLast(wanted.slice(index + 1))) && (await show(timer));
      }
    }
  };
}
