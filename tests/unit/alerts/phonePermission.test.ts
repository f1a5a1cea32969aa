import { AndroidImportance } from 'expo-notifications/build/NotificationChannelManager.types';
import { describe, expect, test } from 'vitest';
import { EGGS, fakePhone, runOnFakeClock, scheduleEggs } from './doubles/phone';

runOnFakeClock();

describe('on iOS', () => {
  test.each([
    ['authorized', 'allowed', 'granted'],
    ['authorized', 'refused', 'granted'],
    ['authorized', 'noSound', 'granted'],
    ['authorized', 'unasked', 'unasked'],
    ['notDetermined', 'allowed', 'unasked'],
    ['denied', 'allowed', 'ringerOnly'],
    ['unavailable', 'allowed', 'ringerOnly'],
    ['denied', 'noSound', 'muted'],
  ] as const)(
    'with AlarmKit %s and notifications %s it is %s, and schedules',
    async (authorization, consent, result) => {
      const { system, alarmKit, launch } = fakePhone('ios');
      alarmKit.system.authorization = authorization;
      system.consent = consent;
      const alerts = await launch();
      expect([await alerts.permissionStatus(), await scheduleEggs(alerts)]).toEqual([result, EGGS]);
    },
  );

  test('a question about alarms that fails still leads to the one about notifications', async () => {
    const { system, alarmKit, launch } = fakePhone('ios');
    system.consent = 'unasked';
    alarmKit.module.authorize.mockImplementation(async (ask) =>
      ask ? Promise.reject(new Error('Not allowed')) : 'notDetermined',
    );
    expect(await (await launch()).requestPermission()).toBe('ringerOnly');
  });

  test.each(['provisional', 'noBanners'] as const)(
    '%s permission is not enough',
    async (consent) => {
      const { system, launch, openAppSettings } = fakePhone('ios', { bare: true });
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
    expect(await scheduleEggs(alerts)).toBe(EGGS);
    await alerts.openSettings?.('inexact');
    expect(notifyKit.api.openAlarmPermissionSettings).toHaveBeenCalledOnce();
  });
});
