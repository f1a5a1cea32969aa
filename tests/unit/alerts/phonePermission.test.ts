import { AndroidImportance } from 'expo-notifications/build/NotificationChannelManager.types';
import { describe, expect, test } from 'vitest';
import { fakePhone, runOnFakeClock, scheduleEggs } from './doubles/phone';

runOnFakeClock();

describe.each(['ios', 'android'] as const)('on %s', (os) => {
  test.each([
    ['allowed', os === 'ios' ? 'ringerOnly' : 'granted', 'eggs', 5],
    ['refused', 'denied', null, 0],
  ] as const)('when the cook has %s alerts, they are %s', async (answer, result, id, parts) => {
    const { system, launch } = fakePhone(os);
    Object.assign(system, { consent: 'unasked', answer });
    const alerts = await launch();
    expect(await scheduleEggs(alerts)).toBeNull();
    expect(await alerts.permissionStatus()).toBe('unasked');

    expect(await alerts.requestPermission()).toBe(result);
    expect(await (await launch()).permissionStatus()).toBe(result);
    expect(await scheduleEggs(alerts)).toBe(id);
    expect(system.pending.size).toBe(parts);
  });
});

describe('on iOS', () => {
  test('with sounds off it says so, and still schedules', async () => {
    const { system, launch } = fakePhone('ios');
    system.consent = 'noSound';
    const alerts = await launch();
    expect([await alerts.permissionStatus(), await scheduleEggs(alerts)]).toEqual([
      'muted',
      'eggs',
    ]);
  });

  test.each(['provisional', 'noBanners'] as const)(
    '%s permission is not enough',
    async (consent) => {
      const { system, launch, openAppSettings } = fakePhone('ios');
      system.consent = consent;
      const alerts = await launch();
      expect(await alerts.permissionStatus()).toBe('denied');
      await alerts.openSettings?.('denied');
      expect(openAppSettings).toHaveBeenCalledOnce();
    },
  );
});

describe('on Android', () => {
  test.each(['NONE', 'LOW'] as const)('a channel set to %s leads to its page', async (level) => {
    const { system, notifyKit, launch } = fakePhone('android');
    const alerts = await launch();
    await alerts.requestPermission();
    const [channelId, channel] = [...system.channels][0]!;
    channel.importance = AndroidImportance[level];

    expect(await alerts.permissionStatus()).toBe('denied');
    await alerts.openSettings?.('denied');
    expect(notifyKit.api.openNotificationSettings).toHaveBeenCalledWith(channelId);
  });

  test("a refusal leads to the app's notification page", async () => {
    const { system, notifyKit, launch } = fakePhone('android');
    system.consent = 'refused';
    await (await launch()).openSettings?.('denied');
    expect(notifyKit.api.openNotificationSettings).toHaveBeenCalledWith(undefined);
  });

  test('without exact alarms it still schedules, and leads to their page', async () => {
    const { notifyKit, launch } = fakePhone('android');
    notifyKit.system.exactAlarms = false;
    const alerts = await launch();
    expect(await alerts.permissionStatus()).toBe('inexact');
    expect(await scheduleEggs(alerts)).toBe('eggs');
    await alerts.openSettings?.('inexact');
    expect(notifyKit.api.openAlarmPermissionSettings).toHaveBeenCalledOnce();
  });
});
