const PULSE_GAP_MS = 1000;

/** A switch that, while on, calls `beat` at once and then every second. */
export function createPulse(beat: () => void): (on: boolean) => void {
  let interval: ReturnType<typeof setInterval> | undefined;
  return (on) => {
    if (!on) {
      clearInterval(interval);
      interval = undefined;
    } else if (interval === undefined) {
      beat();
      interval = setInterval(beat, PULSE_GAP_MS);
    }
  };
}
