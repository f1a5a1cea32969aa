import type { Linking } from 'react-native';
import { afterEach, beforeEach, vi } from 'vitest';
import type { AlertResponse, Countdown, TimerAlerts } from '@/services/alerts/types';
import { fakeNotifications, type Os } from './expoNotifications';
import { fakeWidgets } from './expoWidgets';
import { fakeNotifyKit } from './notifyKit';

export const NOW = Date.UTC(2026, 2, 1, 8, 0, 0);
export const ENDS_AT = NOW + 6 * 60_000;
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

export const scheduleEggs = (alerts: TimerAlerts, fireAt = ENDS_AT, timerId = 'eggs') =>
  alerts.schedule(timerId, fireAt, 'Soft eggs', 'Time is up');

export function collectResponses(alerts: TimerAlerts): AlertResponse[] {
  const responses: AlertResponse[] = [];
  alerts.onResponse(async (response) => void responses.push(response));
  return responses;
}

/** A phone's system, which outlives each launch of the app. */
export function fakePhone(os: Os, { hasExtras = true } = {}) {
  const notifications = fakeNotifications(os);
  const widgets = fakeWidgets();
  const notifyKit = fakeNotifyKit(
    () => notifications.system.consent === 'allowed',
    () => [...notifications.system.shown.keys()],
  );
  const openAppSettings = vi.fn<typeof Linking.openSettings>();
  const linkedOn = (only: Os) => hasExtras && os === only;
  const nativeModule = (only: Os, realName: string) => (name: string) =>
    linkedOn(only) && name === realName ? {} : null;
  const library = (only: Os, module: object) => () => {
    if (!linkedOn(only)) throw new Error('Cannot find native module');
    return module;
  };

  async function launch(): Promise<TimerAlerts> {
    vi.resetModules();
    vi.doMock('react-native', () => ({
      Platform: { OS: os },
      Linking: { openSettings: openAppSettings },
      TurboModuleRegistry: { get: nativeModule('android', 'NotifeeApiModule') },
    }));
    vi.doMock('expo', () => ({ requireOptionalNativeModule: nativeModule('ios', 'ExpoWidgets') }));
    vi.doMock('@/services/device/device', () => ({ device: { uses24HourClock: () => true } }));
    vi.doMock('expo-notifications', () => notifications.module);
    vi.doMock('expo-widgets', library('ios', widgets.module));
    vi.doMock('react-native-notify-kit', library('android', notifyKit.module));
    vi.doMock('@expo/ui/swift-ui', () => ({}));
    vi.doMock('@expo/ui/swift-ui/modifiers', () => ({}));
    const { timerAlerts } = await import('@/services/alerts/timerAlerts');
    await vi.dynamicImportSettled();
    return timerAlerts;
  }

  const { system } = notifications;
  return {
    launch,
    kill: notifications.detach,
    system,
    notifications,
    widgets,
    notifyKit,
    openAppSettings,
  };
}
