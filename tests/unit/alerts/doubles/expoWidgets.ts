import type { LiveActivity, LiveActivityFactory } from 'expo-widgets';
import { vi } from 'vitest';
import type { TimerActivityProps } from '@/services/alerts/phone/ios/timerActivityLayout';

type Activity = LiveActivity<TimerActivityProps>;
type Factory = LiveActivityFactory<TimerActivityProps>;

const MOST_ACTIVITIES = 5;

export function fakeWidgets() {
  const onLockScreen = new Map<
    string,
    { props: TimerActivityProps; url?: string; staleDate?: Date }
  >();
  let started = 0;

  const handle = (id: string) =>
    ({
      getId: () => id,
      update: vi.fn<Activity['update']>(async (props, staleDate) => {
        onLockScreen.set(id, { ...onLockScreen.get(id), props, staleDate });
      }),
      // Any other policy leaves the activity on the lock screen.
      end: vi.fn<Activity['end']>(async (policy) => {
        if (policy === 'immediate') onLockScreen.delete(id);
      }),
    }) satisfies Partial<Activity> as unknown as Activity;

  const factory = {
    start: vi.fn<Factory['start']>((props, url, staleDate) => {
      if (onLockScreen.size >= MOST_ACTIVITIES) throw new Error('Too many activities');
      const id = `activity-${++started}`;
      onLockScreen.set(id, { props, url, staleDate });
      return handle(id);
    }),
    getInstances: vi.fn<Factory['getInstances']>(() => [...onLockScreen.keys()].map(handle)),
  };

  return { onLockScreen, factory, module: { createLiveActivity: () => factory } };
}
