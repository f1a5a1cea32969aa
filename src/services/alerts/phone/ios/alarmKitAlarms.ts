import { t } from '@/i18n';
import { reportResponse } from '../../responses';
import { type AlarmPart, askedSinceLaunch, isWithdrawn, partId, partTimes } from '../alarmParts';
import { setUpAlarms } from '../alarmSetup';
import { pendingParts, postNotification, shownParts } from '../notificationAlarms';
import { mayNotify } from '../permission';
import type { Alarm, AlarmBackend } from '../types';
import { alarmKit } from './alarmKit';

/** AlarmKit's own Stop tells the app nothing, so a ringing alarm is looked at this often. */
const POLL_MS = 1000;
/** After a longer gap the app has slept, and a backstop that is gone may mean +1 min, not Stop. */
const LOOK_HOLDS_MS = 3 * POLL_MS;

/** A backstop records its alarm across launches. These alarms could not be given one. */
const withoutBackstop = new Map<string, AlarmPart>();
const reportedStops = new Set<string>();
/** The alarms that the last look found ringing. Their backstops can be swiped away meanwhile. */
let lastLook = { at: 0, ringing: [] as AlarmPart[] };
let poll: ReturnType<typeof setTimeout> | undefined;

/** An alarm that was set, and has left the list after its time, was stopped by the cook. */
const isStopped = (part: AlarmPart, alarmIds: string[] | null) =>
  part.alarmAt !== undefined &&
  part.alarmAt <= Date.now() &&
  alarmIds?.includes(part.timerId) === false &&
  !isWithdrawn(part);

export const wasStopped = async (part: AlarmPart) => isStopped(part, await alarmKit.list());

function reportStop({ timerId, alarmAt }: AlarmPart) {
  const key = `${timerId} ${alarmAt}`;
  if (reportedStops.has(key)) return;
  reportedStops.add(key);
  void reportResponse({ timerId, action: 'stop' });
}

/** AlarmKit can ring late, and has no +1 min. One notification at zero covers both. */
async function postBackstop(alarm: Alarm, alarmAt: number) {
  if (!(await mayNotify())) return false;
  await setUpAlarms();
  await postNotification(partId(alarm.timerId, 0), { ...alarm, alarmAt }, alarmAt);
  return true;
}

async function list() {
  const backstops = [...(await pendingParts()), ...(await shownParts())];
  const records = [...backstops, ...withoutBackstop.values()].filter(({ alarmAt }) => alarmAt);
  const alarmIds = await alarmKit.list();
  const hasAlarm = ({ timerId }: AlarmPart) => alarmIds?.includes(timerId);
  const isDue = ({ fireAt }: AlarmPart) => fireAt <= Date.now();

  const wereRinging = Date.now() - lastLook.at < LOOK_HOLDS_MS ? lastLook.ringing : [];
  [...records, ...wereRinging].filter((record) => isStopped(record, alarmIds)).forEach(reportStop);

  const asked = [...askedSinceLaunch].flatMap(([timerId, fireAt]) =>
    fireAt && !records.some((record) => record.timerId === timerId)
      ? [{ timerId, fireAt, alarmAt: fireAt }]
      : [],
  );
  const ringing = [...records, ...asked].filter((record) => isDue(record) && hasAlarm(record));
  lastLook = { at: Date.now(), ringing };
  clearTimeout(poll);
  if (ringing.length > 0) poll = setTimeout(() => list().catch(() => {}), POLL_MS);

  const unrecorded = alarmIds?.filter((id) => !records.some(({ timerId }) => timerId === id));
  return [
    ...records.map((record) => ({
      timerId: record.timerId,
      fireAt: hasAlarm(record) || isDue(record) ? record.fireAt : NaN,
    })),
    ...(unrecorded ?? []).map((timerId) => ({ timerId, fireAt: NaN })),
  ];
}

/** One system alarm for each timer. `notificationAlarms.cancel` is what removes a backstop. */
export const alarmKitAlarms: AlarmBackend = {
  async schedule(alarm) {
    const { timerId, fireAt, title } = alarm;
    const [alarmAt] = partTimes(fireAt);
    if (!alarmAt || !(await alarmKit.schedule(timerId, alarmAt, title, t('timers.moves.stop')))) {
      return false;
    }
    // Only now, so that a backstop always proves that there was an alarm.
    const hasBackstop = await postBackstop(alarm, alarmAt).catch(() => false);
    if (!hasBackstop) withoutBackstop.set(timerId, { timerId, fireAt, alarmAt });
    return true;
  },

  async cancel(timerId) {
    withoutBackstop.delete(timerId);
    await alarmKit.cancel(timerId);
  },

  list,
};
