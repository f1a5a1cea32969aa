/** How soon and how near a second touch is taken for a slip. */
const BOUNCE = { ms: 500, points: 32 };
/** Slower, when another control has come under the thumb. Nearer, so that the next row is not lost. */
const SURPRISE = { ms: 1000, points: 20 };

/** A phone's touch or a browser's click. A screen reader's tap has no position, a key a `detail` of 0. */
interface Press {
  timeStamp: number;
  /** Missing for Enter on a radio or a tab in a browser. */
  nativeEvent?: { pageX?: number; pageY?: number; detail?: number };
}

let isMouse = false;
let last = { x: NaN, y: NaN, time: NaN, control: '' };

/** For `onPointerDown`, since the click itself names no pointer, or the wrong one, in older Safari. */
export function notePointer({ nativeEvent }: { nativeEvent: { pointerType: string } }) {
  isMouse = nativeEvent.pointerType === 'mouse';
}

function isSecondTap({ timeStamp, nativeEvent = {} }: Press, control: string) {
  const { pageX = NaN, pageY = NaN, detail } = nativeEvent;
  // A browser counts a mouse's clicks by the system's own setting.
  if (isMouse || detail === 0) return (detail ?? 0) > 1;
  const distance = Math.hypot(pageX - last.x, pageY - last.y);
  const isWithin = ({ ms, points }: typeof BOUNCE) =>
    timeStamp - last.time < ms && distance < points;
  return isWithin(BOUNCE) || (control !== last.control && isWithin(SURPRISE));
}

/**
 * A wet thumb often lands twice, and by then another button may lie under it: the next alarm's
 * Stop, or the next screen's Pause. So a second tap counts only on a control that is made for
 * repeats, and only if the first was on it too. Time runs from the tap that counted, so a cook who
 * keeps jabbing gets through.
 */
export function acceptsPress(press: Press, control: string, repeatable = false) {
  if (isSecondTap(press, control) && !(repeatable && control === last.control)) return false;
  const { pageX: x = NaN, pageY: y = NaN } = press.nativeEvent ?? {};
  last = { x, y, time: isMouse ? NaN : press.timeStamp, control };
  return true;
}
