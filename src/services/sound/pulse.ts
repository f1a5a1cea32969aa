const PULSE_GAP_MS = 1000;

/** A switch that, while on, calls `buzz` at once and then every second. */
export function createPulse(buzz: () => void): (on: boolean) => void {
  let interval: ReturnType<typeof setInterval> | undefined;
  return (on) => {
    if (!on) {
      clearInterval(interval);
      interval = undefined;
    } else if (interval === undefined) {
      buzz();
      interval = setInterval(buzz, PULSE_GAP_MS);
    }
  };
}
