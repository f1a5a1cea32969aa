import type { AlertPermission, TimerAlerts } from '@/services/alerts/types';

/** The system's side of TimerAlerts. It outlives a launch, and records every call. */
export function memoryAlerts(clock) {
  let lastId = 0;
  let handler;
  const system = {
    permission: 'granted' as AlertPermission,
    /** What the cook answers when asked. */
    answer: 'granted' as AlertPermission,
    countdownLimit: Infinity,
    alerts: new Map(),
    countdowns: new Map(),
    calls: [],
    /** Replace to leave chosen countdowns out of the list, though they stand. */
    omits: (_id) => false,

    /** Alerts that have yet to fire. */
    scheduled: () => [...system.alerts.values()].filter(({ fireAt }) => fireAt > clock.now()),
    /** Resolves when the app has acted, which is when the system may let it go. */
    tap: (timerId, action) => handler({ timerId, action }),
  };

  const calls = {
    schedule(timerId, fireAt, label, body) {
      system.alerts.delete(timerId);
      if (system.permission === 'denied' || system.permission === 'unasked') return null;
      system.alerts.set(timerId, { timerId, fireAt, label, body, status: 'standing' });
      return timerId;
    },
    cancel: (notificationId) => void system.alerts.delete(notificationId),
    startLive(timerId, countdown, liveActivityId) {
      const stands = system.countdowns.has(liveActivityId);
      if (!stands && system.countdowns.size >= system.countdownLimit) return null;
      const id = stands ? liveActivityId : `live-${++lastId}`;
      system.countdowns.set(id, { timerId, ...countdown });
      return id;
    },
    endLive: (liveActivityId) => void system.countdowns.delete(liveActivityId),
    list: () => [...system.alerts.values()],
    listLive: () => [...system.countdowns.keys()].filter((id) => !system.omits(id)),
    permissionStatus: () => system.permission,
    requestPermission() {
      if (system.permission === 'unasked') system.permission = system.answer;
      return system.permission;
    },
  };

  /** `carry` decides when, and whether, a call reaches the system and its answer comes back. */
  function connect(carry = async (call, _name) => call(), traits = {}): TimerAlerts {
    const carried =
      (name: keyof typeof calls) =>
      (...values) => {
        system.calls.push(name);
        return carry(() => Reflect.apply(calls[name], null, values), name);
      };
    return {
      schedule: carried('schedule'),
      cancel: carried('cancel'),
      list: carried('list'),
      hasOneSound: false,
      hasOwnStop: false,
      startLive: carried('startLive'),
      endLive: carried('endLive'),
      listLive: carried('listLive'),
      permissionStatus: carried('permissionStatus'),
      requestPermission: carried('requestPermission'),
      openSettings: async () => void system.calls.push('openSettings'),
      onResponse: (next) => void (handler = next),
      ...traits,
    };
  }

  return Object.assign(system, { connect });
}
