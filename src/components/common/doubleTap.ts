let lastControl: unknown;

/**
 * A wet thumb often lands twice, and by then another button may lie under it: the next alarm's
 * Stop, or the next screen's Save. So a second tap counts only on a control that is made for
 * repeats, and only if the first was on it too.
 */
export function acceptsTap(control: unknown, isSecondTap: boolean, repeats = false) {
  if (isSecondTap && !(repeats && control === lastControl)) return false;
  lastControl = control;
  return true;
}

const DOUBLE_TAP_MS = 350;
const DOUBLE_TAP_POINTS = 32;

interface Touch {
  pageX: number;
  pageY: number;
  timestamp: number;
}

let lastTouch: Touch | undefined;

/** A browser counts taps by itself. A screen reader's tap has no position, and is never a second. */
export function followsLastTouch({ pageX, pageY, timestamp }: Touch) {
  const last = lastTouch;
  lastTouch = { pageX, pageY, timestamp };
  if (!last) return false;
  const distance = Math.hypot(pageX - last.pageX, pageY - last.pageY);
  return timestamp - last.timestamp < DOUBLE_TAP_MS && distance < DOUBLE_TAP_POINTS;
}
