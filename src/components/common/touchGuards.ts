const GUARD_MS = 500;
const SAME_SPOT_POINTS = 32;

/** A phone's touch or a browser's click. A screen reader's tap has no position, a key a `detail` of 0. */
interface Press {
  /** Missing for Enter on a radio or a tab in a browser. */
  nativeEvent?: { pageX?: number; pageY?: number; detail?: number };
}

type Area = Record<'top' | 'bottom' | 'left' | 'right', number>;

let isMouse = false;
let last = { x: NaN, y: NaN, at: NaN, control: '' };
let moved: { area: Area; at: number }[] = [];

// An event's own timeStamp can be wall-clock time on a phone, which may go back.
const isRecent = ({ at }: { at: number }) => performance.now() - at < GUARD_MS;

/** For `onPointerDown`, since the click itself names no pointer, or the wrong one, in older Safari. */
export function notePointer({ nativeEvent }: { nativeEvent: { pointerType: string } }) {
  isMouse = nativeEvent.pointerType === 'mouse';
}

export function noteMoved(area: Area) {
  moved = [...moved.filter(isRecent), { area, at: performance.now() }];
}

/**
 * For half a second a touch is ignored where something has just moved, and on the spot of the last
 * touch that counted, unless both are on one control that is made for repeats.
 */
export function acceptsPress({ nativeEvent = {} }: Press, control: string, repeatable = false) {
  const { pageX: x = NaN, pageY: y = NaN, detail } = nativeEvent;
  const isTouch = !isMouse && detail !== 0;
  // A browser counts a mouse's clicks by the system's own setting.
  const isSecond = isTouch
    ? isRecent(last) && Math.hypot(x - last.x, y - last.y) < SAME_SPOT_POINTS
    : (detail ?? 0) > 1;
  const isUnder = ({ top, bottom, left, right }: Area) =>
    x > left && x < right && y > top && y < bottom;
  if (isSecond && !(repeatable && control === last.control)) return false;
  if (isTouch && moved.some((move) => isRecent(move) && isUnder(move.area))) return false;
  last = { x, y, at: isTouch ? performance.now() : NaN, control };
  return true;
}
