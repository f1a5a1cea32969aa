import * as v from 'valibot';
import { storage } from '../../storage/storage';
import type { Alert, AlertPermission } from '../types';
import { type AlarmBackend, BACKEND_NAMES } from './types';

export interface AlarmRecord extends Alert {
  /** Null until the system has taken all of it, and once it is found broken. */
  setAs: {
    backend: AlarmBackend['name'];
    ringsAt: number;
    /** Known only to the launch that set it. */
    permission?: AlertPermission;
  } | null;
}

const KEY = 'alarms';

const storedRecord = v.object({
  timerId: v.string(),
  fireAt: v.number(),
  label: v.string(),
  body: v.string(),
  setAs: v.nullable(v.object({ backend: v.picklist(BACKEND_NAMES), ringsAt: v.number() })),
});

const storedEntry = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.literal(1), alarms: v.record(v.string(), v.nullable(storedRecord)) }),
);

const records = new Map<string, AlarmRecord | null>();
let reading: Promise<boolean> | undefined;

/** False if storage did not answer, and the next call then tries again. */
const read = () =>
  (reading ??= storage.get(KEY).then(
    (text) => {
      const { success, output } = v.safeParse(storedEntry, text);
      for (const [timerId, record] of Object.entries(success ? output.alarms : {})) {
        if (!records.has(timerId)) records.set(timerId, record);
      }
      return true;
    },
    () => {
      reading = undefined;
      return false;
    },
  ));

/** No alarm waits for this: one whose record is lost is only set again. */
async function write() {
  if (!(await read())) return;
  const text = JSON.stringify({ version: 1, alarms: Object.fromEntries(records) });
  await storage.set(KEY, text).catch(() => {});
}

/** What the app has set, by timer. Null where something may stand, but nobody knows what. */
export const alarmRecords = {
  read,
  all: () => new Map(records),
  get: (timerId: string) => records.get(timerId),
  set(timerId: string, record: AlarmRecord | null) {
    records.set(timerId, record);
    void write();
  },
  delete(timerId: string) {
    records.delete(timerId);
    void write();
  },
};
