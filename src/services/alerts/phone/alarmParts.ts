import { ALERT_OFFSETS_SEC } from '@/domain/timers/alertRepeats';
import { alertTimes } from '../alertTimes';

/** One notification of an alarm: the alert, a repeat, or the backstop of an AlarmKit alarm. */
export interface AlarmPart {
  timerId: string;
  /** When the timer ends, the same in every part. */
  fireAt: number;
  /** Only in a backstop: the time for which AlarmKit's alarm was set. */
  alarmAt?: number;
}

const PART_ID = /^alarm:(.+):\d+$/;

/** A date that has passed when the system reads it is refused or dropped. */
const LEAD_MS = 1000;

export const partId = (timerId: string, index: number) => `alarm:${timerId}:${index}`;

export const allPartIds = (timerId: string) =>
  ALERT_OFFSETS_SEC.map((_, index) => partId(timerId, index));

/** Rounded up to a second, since iOS would round down and ring early. */
export const partTimes = (fireAt: number) =>
  alertTimes(fireAt, Date.now() + LEAD_MS).map((time) => Math.ceil(time / 1000) * 1000);

/** As text, which comes back from the system digit for digit. */
export const partData = ({ fireAt, alarmAt }: AlarmPart) => ({
  fireAt: String(fireAt),
  ...(alarmAt && { alarmAt: String(alarmAt) }),
});

/** Null for any other notification, such as a countdown. */
export function readPart(id = '', data?: Record<string, unknown>): AlarmPart | null {
  const timerId = PART_ID.exec(id)?.[1];
  if (!timerId) return null;
  return { timerId, fireAt: Number(data?.fireAt), alarmAt: Number(data?.alarmAt) || undefined };
}

/** What was last asked for each timer since launch: its `fireAt`, or null for no alarm. */
export const askedSinceLaunch = new Map<string, number | null>();

/** A part can be on its way to the system or the screen when its timer is stopped or moved. */
export const isWithdrawn = ({ timerId, fireAt }: AlarmPart) =>
  askedSinceLaunch.has(timerId) && askedSinceLaunch.get(timerId) !== fireAt;
