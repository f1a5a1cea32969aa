import { vi } from 'vitest';
import type { TimerAlarmsModule as Module } from '@/services/alerts/phone/ios/alarmKit';

type Authorization = Awaited<ReturnType<Module['authorize']>>;

/** AlarmKit behind the app's Swift module. It runs on Vitest's fake clock. */
export function fakeAlarmKit() {
  const system = {
    authorization: 'authorized' as Authorization,
    answer: 'authorized' as Authorization,
    alarms: new Map<string, { title: string; timeout; isRinging?: boolean }>(),
    /** When each alarm began to ring. */
    rang: [] as number[],
  };

  /** Also what the system's Stop does. */
  function remove(id: string) {
    clearTimeout(system.alarms.get(id.toUpperCase())?.timeout);
    system.alarms.delete(id.toUpperCase());
  }

  function demandAuthorization() {
    if (system.authorization !== 'authorized') throw new Error('Not authorized');
  }

  const module = {
    authorize: vi.fn<Module['authorize']>(async (ask) => {
      if (ask && system.authorization === 'notDetermined') system.authorization = system.answer;
      return system.authorization;
    }),
    schedule: vi.fn<Module['schedule']>(async (id, epochMs, title) => {
      demandAuthorization();
      if (epochMs <= Date.now() || system.alarms.has(id.toUpperCase())) throw new Error('Invalid');
      const timeout = setTimeout(() => {
        system.rang.push(Date.now());
        system.alarms.set(id.toUpperCase(), { title, timeout, isRinging: true });
      }, epochMs - Date.now());
      system.alarms.set(id.toUpperCase(), { title, timeout });
      return true;
    }),
    cancel: vi.fn<Module['cancel']>(async (id) => remove(id)),
    list: vi.fn<Module['list']>(async () => (demandAuthorization(), [...system.alarms.keys()])),
  } satisfies Module;

  return { system, module, stop: remove };
}
