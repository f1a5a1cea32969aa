/** Lets every promise that is not waiting for the clock run to its end. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));

export function manualClock(start = Date.UTC(2027, 0, 6, 7, 0)) {
  let steady = 0;
  let offset = start;
  let waiting = [];

  const nextDue = (limit) => waiting.filter(({ at }) => at <= limit).sort((a, b) => a.at - b.at)[0];

  return {
    now: () => steady + offset,
    steady: () => steady,
    after(milliseconds, callback) {
      const entry = { at: steady + Math.max(0, milliseconds), callback };
      waiting.push(entry);
      return () => void (waiting = waiting.filter((other) => other !== entry));
    },
    /** Runs each callback at its own time, and the promises that it starts. */
    async advance(milliseconds) {
      const limit = steady + milliseconds;
      await settle();
      for (let due = nextDue(limit); due; due = nextDue(limit)) {
        waiting = waiting.filter((other) => other !== due);
        steady = due.at;
        due.callback();
        await settle();
      }
      steady = limit;
    },
    /** Sets the device's clock, as a person would in its settings. */
    shift: (milliseconds) => void (offset += milliseconds),
    /** Forgets what is waiting, as when the app is killed. */
    clear: () => void (waiting = []),
    waitingCount: () => waiting.length,
  };
}
