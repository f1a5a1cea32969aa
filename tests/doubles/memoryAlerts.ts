/** The system's side of TimerAlerts. It outlives a launch, and records every call. */
export function memoryAlerts(clock) {
  let lastId = 0;
  let listeners = [];
  const system = {
    permission: 'granted',
    /** What the cook answers when asked. */
    answer: 'granted',
    countdownLimit: Infinity,
    alerts: new Map(),
    countdowns: new Map(),
    calls: [],

    /** Alerts that have yet to fire. */
    scheduled: () => [...system.alerts.values()].filter(({ fireAt }) => fireAt > clock.now()),
    tap: (timerId, action) => listeners.forEach((listener) => listener({ timerId, action })),
  };

  const calls = {
    schedule(timerId, fireAt, label, body) {
      if (system.permission === 'denied' || system.permission === 'unasked') return null;
      // A new id each time, so that a twin would show.
      const notificationId = `alert-${++lastId}`;
      system.alerts.set(notificationId, { notificationId, timerId, fireAt, label, body });
      return notificationId;
    },
    cancel: (notificationId) => void system.alerts.delete(notificationId),
    startLive(timerId, countdown, liveActivityId) {
      if (!liveActivityId && system.countdowns.size >= system.countdownLimit) return null;
      const id = liveActivityId ?? `live-${++lastId}`;
      system.countdowns.set(id, { timerId, ...countdown });
      return id;
    },
    endLive: (liveActivityId) => void system.countdowns.delete(liveActivityId),
    list: () => ({
      alerts: [...system.alerts.values()],
      liveActivityIds: [...system.countdowns.keys()],
    }),
    permissionStatus: () => system.permission,
    requestPermission() {
      if (system.permission === 'unasked') system.permission = system.answer;
      return system.permission;
    },
  };

  /** `carry` decides when, and whether, a call reaches the system and its answer comes back. */
  system.connect = (carry = async (call, _name) => call(), traits = {}) => ({
    soundsInFront: false,
    obeysSilentSwitch: false,
    openSettings: async () => {},
    onResponse(listener) {
      listeners = [listener];
      return () => (listeners = []);
    },
    ...traits,
    ...Object.fromEntries(
      Object.entries(calls).map(([name, call]) => [
        name,
        (...values) => {
          system.calls.push(name);
          return carry(() => call(...values), name);
        },
      ]),
    ),
  });
  return system;
}
