/** A smaller step back is a routine correction of the clock. */
const JUMP_MS = 5000;
/** A clock that is set by hand is put right only to the minute or so. */
const SLACK_SHARE = 0.1;
const MOST_SLACK_MS = 120_000;
const REMEMBERED_MS = 60 * 60 * 1000;

/**
 * Returns a function that takes readings of the wall clock and a steady clock, and gives how far
 * the timers' ends must move. A jump back is always a setting of the clock. A jump forward looks
 * just like the device's sleep, so it counts only where it takes back a recent jump back.
 */
export function watchClockJumps(now: number, steady: number) {
  let offset = now - steady;
  let setBack = { by: 0, at: 0 };

  return (wall: number, steadyNow: number) => {
    const jump = Math.round(wall - steadyNow - offset);
    offset = wall - steadyNow;
    const owed = steadyNow - setBack.at < REMEMBERED_MS ? setBack.by : 0;
    if (jump < -JUMP_MS) {
      setBack = { by: owed - jump, at: steadyNow };
      return jump;
    }
    const slack = Math.min(MOST_SLACK_MS, owed * SLACK_SHARE);
    if (owed === 0 || Math.abs(jump - owed) > slack) return 0;
    setBack = { by: 0, at: steadyNow };
    return Math.min(jump, owed);
  };
}
