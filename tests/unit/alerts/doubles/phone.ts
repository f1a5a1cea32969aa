import type { Linking } from 'react-native';
import { afterEach, beforeEach, vi } from 'vitest';
import type { AlertResponse, Countdown, TimerAlerts } from '@/services/alerts/types';
import { memoryStorage } from '../../../doubles/memoryStorage';
import { fakeAlarmKit } from './alarmKit';
import { fakeNotifications, type Os } from './expoNotifications';
import { fakeWidgets } from './expoWidgets';
import { fakeNotifyKit } from './notifyKit';
import { fakeSpeaker } from './speaker';

export const EGGS = '0b6d1c0e-5f0a-4c53-9d3e-7a1f2b3c4d5e';
export const TOAST = 'f1e2d3c4-b5a6-4789-8abc-def012345678';
export const NOW = Date.UTC(2026, 2, 1, 8, 0, 0);
export const ENDS_AT = NOW + 6 * 60_000;
export const MUCH_LATER = ENDS_AT + 3_600_000;
export const RUNNING: Countdown = {
  label: 'Soft eggs',
  startedAt: NOW,
  endsAt: ENDS_AT,
  pausedTimeLeft: null,
};

export function runOnFakeClock(): void {
  beforeEach(() => void vi.useFakeTimers({ now: NOW }));
  afterEach(() => void vi.useRealTimers());
}

export const advanceTo = (time: number) => vi.advanceTimersByTimeAsync(time - Date.now());

export const scheduleEggs = (alerts: TimerAlerts, fireAt = ENDS_AT, timerId = EGGS) =>
  alerts.schedule(timerId, fireAt, 'Soft eggs', 'Time is up');

export const standing = (fireAt: number, status = 'standing') => [
  { timerId: EGGS, fireAt, label: 'Soft eggs', body: 'Time is up', status },
];
export const BROKEN = [{ timerId: EGGS, status: 'broken' }];

export const withRepeats = (first: number) => [0, 30, 60, 90, 120].map((sec) => first + sec * 1000);
export const forTenMinutes = (first: number) => [
  ...withRepeats(first),
  ...[3, 4, 5, 6, 7, 8, 9, 10].map((minutes) => first + minutes * 60_000),
];

export function collectResponses(alerts: TimerAlerts): AlertResponse[] {
  const responses: AlertResponse[] = [];
  alerts.onResponse(async (response) => void responses.push(response));
  return responses;
}

/** A phone's system, which outlives each launch of the app. `bare` is as in Expo Go. */
export function fakePhone(os: Os, { bare = false } = {}) {
  const speaker = fakeSpeaker(os);
  const storage = memoryStorage();
  const notifications = fakeNotifications(os, speaker);
  const widgets = fakeWidgets();
  const alarmKit = fakeAlarmKit();
  const notifyKit = fakeNotifyKit(
    () => notifications.system.consent === 'allowed',
    () => [...notifications.system.shown.keys()],
    speaker,
  );
  const openAppSettings = vi.fn<typeof Linking.openSettings>();
  const loaded: string[] = [];
  const build = { bare };
  const nativeModules = {
    ios: { ExpoWidgets: {}, TimerAlarms: alarmKit.module },
    android: { NotifeeApiModule: {} },
  }[os];
  const nativeModule = (name: string) => (build.bare ? null : (nativeModules[name] ?? null));
  const library = (name: string, load: () => unknown) => () => {
    if (!nativeModule(name)) throw new Error('Cannot find native module');
    loaded.push(name);
    return load();
  };

  async function launch(): Promise<TimerAlerts> {
    vi.resetModules();
    vi.doMock('react-native', () => ({
      Platform: { OS: os },
      Linking: { openSettings: openAppSettings },
      TurboModuleRegistry: { get: nativeModule },
    }));
    vi.doMock('expo', () => ({ requireOptionalNativeModule: nativeModule }));
    vi.doMock('@/services/device/device', () => ({ device: { uses24HourClock: () => true } }));
    vi.doMock('@/services/storage/storage', () => ({ storage }));
    vi.doMock('expo-notifications', () => notifications.module);
    vi.doMock(
      'expo-widgets',
      library('ExpoWidgets', () => widgets.module),
    );
    vi.doMock('react-native-notify-kit', library('NotifeeApiModule', notifyKit.load));
    vi.doMock('@expo/ui/swift-ui', () => ({}));
    vi.doMock('@expo/ui/swift-ui/modifiers', () => ({}));
    const { timerAlerts } = await import('@/services/alerts/timerAlerts');
    await vi.dynamicImportSettled();
    return timerAlerts;
  }

  function buttonId(title?: string) {
    const [, buttons] = notifications.module.setNotificationCategoryAsync.mock.lastCall;
    return buttons.find(({ buttonTitle }) => buttonTitle === title)?.identifier;
  }

  const { system } = notifications;
  return {
    buttonId,
    launch,
    kill: notifications.detach,
    system,
    storage,
    speaker,
    sounded: speaker.sounded,
    build,
    loaded,
    notifications,
    widgets,
    alarmKit,
    notifyKit,
    openAppSettings,
    comeToFront: (inFront = true) => void (system.inFront = notifyKit.system.inFront = inFront),
    /** The titles of the alerts on the screen, whichever library posted them. */
    shownTitles: () =>
      [
        ...[...system.shown.values()].map(({ content }) => content),
        ...notifyKit.system.shown.values(),
      ].map(({ title }) => title),
    /** Presses the button with this title on the newest alert, or else the alert. */
    async press(title?: string, timerId?: string) {
      if (notifyKit.system.shown.size > 0) return notifyKit.press(title, timerId);
      await notifications.take(buttonId(title), timerId)();
    },
  };
}

export async function launchedPhone(...values: Parameters<typeof fakePhone>) {
  const phone = fakePhone(...values);
  return { ...phone, alerts: await phone.launch() };
}
