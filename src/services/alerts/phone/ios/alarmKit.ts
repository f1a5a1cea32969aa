import { requireOptionalNativeModule } from 'expo';

type Authorization = 'authorized' | 'denied' | 'notDetermined' | 'unavailable';

/** The Swift module in modules/timer-alarms. An id is a UUID. */
export interface TimerAlarmsModule {
  authorize(ask: boolean): Promise<Authorization>;
  /** False before iOS 26.1, and for an id that is no UUID. */
  schedule(id: string, epochMs: number, title: string, stopTitle: string): Promise<boolean>;
  /** Reports no failure. */
  cancel(id: string): Promise<void>;
  /** In upper case. A ringing alarm is listed, and a stopped one is not. */
  list(): Promise<string[]>;
}

/** Null on Android, in Expo Go and in a build that leaves the module out. */
const native = requireOptionalNativeModule<TimerAlarmsModule>('TimerAlarms');
let hasAsked = false;

async function authorization(): Promise<Authorization> {
  const state = (await native?.authorize(false)) ?? 'unavailable';
  // If AlarmKit's prompt failed to show, count it as denied, or the permission would stay
  // "unasked".
  return state === 'notDetermined' && hasAsked ? 'denied' : state;
}

const ifAuthorized = async () => ((await authorization()) === 'authorized' ? native : null);

/** Null where AlarmKit cannot be asked, which is not the same as having no alarms. */
async function list(): Promise<string[] | null> {
  const ids = await (await ifAuthorized())?.list();
  return ids?.map((id) => id.toLowerCase()) ?? null;
}

export const alarmKit = {
  authorization,
  list,

  async requestAuthorization() {
    await native?.authorize(true).catch(() => {});
    hasAsked = true;
  },

  schedule: async (...values: Parameters<TimerAlarmsModule['schedule']>) =>
    (await (await ifAuthorized())?.schedule(...values)) ?? false,

  async cancel(id: string) {
    await (await ifAuthorized())?.cancel(id);
    if ((await list())?.includes(id)) throw new Error('AlarmKit kept a cancelled alarm');
  },
};
