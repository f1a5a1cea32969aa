const DOUBLE_TAP_MS = 500;
const DOUBLE_TAP_POINTS = 32;

/** A phone's touch or a browser's click. A key or a screen reader's tap has no position. */
interface Press {
  timeStamp: number;
  nativeEvent: { pageX?: number; pageY?: number; detail?: number; pointerType?: string };
}

let lastTouch = { x: NaN, y: NaN, time: NaN };
let lastControl: string | undefined;

function isSecondTap({ timeStamp, nativeEvent }: Press) {
  const { pageX: x = NaN, pageY: y = NaN, detail, pointerType } = nativeEvent;
  // A browser counts a mouse's clicks by the system's own setting.
  if (detail !== undefined && pointerType !== 'touch') return detail > 1;
  const last = lastTouch;
  lastTouch = { x, y, time: timeStamp };
  const distance = Math.hypot(x - last.x, y - last.y);
  return timeStamp - last.time < DOUBLE_TAP_MS && distance < DOUBLE_TAP_POINTS;
}

/**
 * A wet thumb often lands twice, and by then another button may lie under it: the next alarm's
 * Stop, or the next screen's Save. So a second tap counts only on a control that is made for
 * repeats, and only if the first was on it too.
 */
export function acceptsPress(press: Press, control: string, repeatable = false) {
  if (isSecondTap(press) && !(repeatable && control === lastControl)) return false;
  lastControl = control;
  return true;
}
