import * as v from 'valibot';
import { storage } from '../../storage/storage';
import type { Alert } from '../types';
import { type AlarmBackend, BACKEND_NAMES } from './types';

export interface AlarmRecord extends Alert {
  /** Null until the alarm is fully scheduled, and again once it is found broken. */
  setAs: { backend: AlarmBackend['name']; ringsAt: number; permission: string } | null;
  isFromEarlierLaunch?: boolean;
}

const KEY = 'alarms';
/** iOS can deliver a notification up to a second early. */
const EARLY_MS = 1000;

const storedRecord = v.object({
  timerId: v.string(),
  fireAt: v.number(),
  label: v.string(),
  body: v.string(),
  setAs: v.nullable(
    v.object({ backend: v.picklist(BACKEND_NAMES), ringsAt: v.number(), permission: v.string() }),
  ),
});

const storedEntry = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.literal(1), alarms: v.record(v.string(), v.nullable(storedRecord)) }),
);

/**
 * By timer. Null means that the system may hold an alarm in an unknown state, and undefined that
 * this launch removed it.
 */
const records = new Map<string, AlarmRecord | null | undefined>();
let reading: Promise<void> | undefined;

const read = () =>
  (reading ??= storage.get(KEY).then(
    (text) => {
      const { success, output } = v.safeParse(storedEntry, text);
      for (const [timerId, record] of Object.entries(success ? output.alarms : {})) {
        if (!records.has(timerId))
          records.set(timerId, record && { ...record, isFromEarlierLaunch: true });
      }
    },
    (error) => {
      reading = undefined;
      throw error;
    },
  ));

/** No alarm waits for the write: one whose record is lost is only set again. */
function set(timerId: string, record: AlarmRecord | null | undefined) {
  records.set(timerId, record);
  read()
    .then(() =>
      storage.set(KEY, JSON.stringify({ version: 1, alarms: Object.fromEntries(records) })),
    )
    .catch(() => {});
}

/** What the app has set, by timer. */
export const alarmRecords = {
  /** After a second failed read it gives what this launch has set, so that alarms work without storage. */
  async all() {
    await read()
      .catch(read)
      .catch(() => {});
    return new Map([...records].filter(([, record]) => record !== undefined));
  },
  get: (timerId: string) => records.get(timerId),
  set,
  remove: (timerId: string) => set(timerId, undefined),
  /** A notification can be on its way to the screen when its timer is stopped or moved. */
  isWithdrawn: (timerId: string) =>
    records.has(timerId) && (records.get(timerId)?.fireAt ?? Infinity) > Date.now() + EARLY_MS,
};
