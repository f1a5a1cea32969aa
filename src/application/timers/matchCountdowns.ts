import { clockText } from '@/domain/timers/clockText';
import { isRinging, soonestFirst, type Timer } from '@/domain/timers/timer';
import type { Countdown, TimerAlerts } from '@/services/alerts/types';

/**
 * Android can show a countdown and never list it, so after this many tries it is assumed to be
 * showing.
 */
const MOST_UNLISTED_TRIES = 4;

interface ShownCountdown {
  id: string;
  /** What it was last told to show, which the system cannot say. */
  content?: string;
  unlistedTries?: number;
}

function countdownOf({ label, endsAt, runSec, remainingSec }: Timer): Countdown {
  const end = endsAt ? Date.parse(endsAt) : runSec * 1000;
  return {
    label,
    startedAt: end - runSec * 1000,
    endsAt: end,
    pausedTimeLeft: endsAt ? null : clockText(remainingSec),
  };
}

/** Gives lock-screen countdowns to the timers that end soonest. */
export function createCountdownMatcher(
  alerts: TimerAlerts,
  record: (timerId: string, liveActivityId: string | null) => void,
) {
  const held = new Map<string, ShownCountdown>();
  const unwantedIds = new Set<string>();

  function adopt(timers: Timer[]) {
    for (const { id, liveActivityId } of timers) {
      if (liveActivityId && !held.has(id)) held.set(id, { id: liveActivityId });
    }
  }

  /** Gives a timer its countdown, or none. The one that it had before is no longer wanted. */
  function assign(timerId: string, countdown: ShownCountdown | null) {
    const previous = held.get(timerId);
    if (previous && previous.id !== countdown?.id) unwantedIds.add(previous.id);
    if (countdown) held.set(timerId, countdown);
    else held.delete(timerId);
    record(timerId, countdown?.id ?? null);
  }

  async function endUnwanted() {
    for (const id of unwantedIds) {
      await alerts.endLive(id);
      unwantedIds.delete(id);
    }
  }

  /** False while a countdown that was started has yet to be seen in the system's list. */
  async function match(timers: Timer[], listedIds: string[], inFront: boolean) {
    const isListed = (timer: Timer) => listedIds.some((id) => id === held.get(timer.id)?.id);
    let isConfirmed = true;

    async function show(timer: Timer) {
      const countdown = countdownOf(timer);
      // The lock screen gives the end as a time of day, which follows the time zone.
      const content = JSON.stringify([countdown, new Date(countdown.endsAt).getTimezoneOffset()]);
      const previous = held.get(timer.id);
      const tries = isListed(timer) ? 0 : (previous?.unlistedTries ?? 0) + 1;
      let id = previous?.id ?? null;
      if (previous?.content !== content || (tries > 0 && tries <= MOST_UNLISTED_TRIES)) {
        if (previous) previous.content = undefined;
        id = await alerts.startLive(timer.id, countdown, id);
      }
      if (id && tries > 0 && tries < MOST_UNLISTED_TRIES) isConfirmed = false;
      assign(timer.id, id ? { id, content, unlistedTries: tries } : null);
      await endUnwanted();
      return id !== null;
    }

    /**
     * Frees a slot by ending the countdowns of the last timers. An unlisted one may hold no slot,
     * so they are ended up to the first that is listed.
     */
    async function makeRoom(later: Timer[]) {
      const holders = later.filter(({ id }) => held.has(id));
      const evicted = holders.slice(Math.max(0, holders.findLastIndex(isListed)));
      for (const { id } of evicted) assign(id, null);
      await endUnwanted();
      return evicted.length > 0;
    }

    const wanted = soonestFirst(timers.filter((timer) => !isRinging(timer)));
    adopt(timers);
    for (const timerId of held.keys()) {
      if (!wanted.some(({ id }) => id === timerId)) assign(timerId, null);
    }
    const heldIds = [...held.values()].map(({ id }) => id);
    for (const id of listedIds) if (!heldIds.includes(id)) unwantedIds.add(id);
    await endUnwanted();

    let hasRoom = true;
    for (const [index, timer] of wanted.entries()) {
      if ((hasRoom || held.has(timer.id)) && !(await show(timer))) {
        // In the background iOS refuses every start, however much room there is.
        hasRoom = inFront && (await makeRoom(wanted.slice(index + 1))) && (await show(timer));
      }
    }
    return isConfirmed;
  }

  return {
    adopt,
    match,
    /**
     * Makes `match` send every countdown again, since a call that timed out may have changed any of
     * them.
     */
    forgetContents: () => held.forEach(({ id }, timerId) => held.set(timerId, { id })),
  };
}
