import {
  AndroidAudioUsage,
  AndroidImportance,
} from 'expo-notifications/build/NotificationChannelManager.types';
import { describe, expect, test } from 'vitest';
import {
  advanceTo,
  BROKEN,
  collectResponses,
  EGGS,
  ENDS_AT,
  launchedPhone,
  MUCH_LATER,
  runOnFakeClock,
  scheduleEggs,
} from './doubles/phone';

runOnFakeClock();

describe.each(['ios', 'android'] as const)('on %s', (os) => {
  const open = () => launchedPhone(os, { bare: true });

  test('has its own sound, is time-sensitive, and has buttons that open the app', async () => {
    const { alerts, system, notifications } = await open();
    await scheduleEggs(alerts);
    const [category, buttons] = notifications.module.setNotificationCategoryAsync.mock.lastCall;
    expect([...system.pending.values()][0].input.content).toMatchObject({
      body: 'Time is up',
      sound: 'timer_alert.wav',
      interruptionLevel: 'timeSensitive',
      categoryIdentifier: category,
    });
    expect(buttons.map(({ options }) => options.opensAppToForeground)).toEqual([true, true]);
  });

  test.each([1, 4])('cut off after %i parts, it shows as such and rings', async (parts) => {
    const { alerts, sounded, notifications, launch } = await open();
    const schedule = notifications.module.scheduleNotificationAsync;
    for (let part = 0; part < parts; part++) {
      schedule.mockImplementationOnce(schedule.getMockImplementation());
    }
    schedule.mockRejectedValueOnce(new Error('No room'));

    await expect(scheduleEggs(alerts)).rejects.toThrow('No room');
    expect(await (await launch()).list()).toEqual(BROKEN);
    await advanceTo(ENDS_AT);
    expect(sounded).toEqual([ENDS_AT]);
  });

  test('a schedule that resumes after its cancel adds no more parts', async () => {
    const { alerts, system, notifications } = await open();
    notifications.module.scheduleNotificationAsync.mockImplementationOnce(async () => {
      await alerts.cancel(EGGS);
      return '';
    });
    await expect(scheduleEggs(alerts)).rejects.toThrow('came between');
    expect(system.pending.size).toBe(0);
  });

  test('drops a repeat that is on its way to the screen when Stop is pressed', async () => {
    const { alerts, sounded, shownTitles, notifications, comeToFront } = await open();
    comeToFront();
    await scheduleEggs(alerts);
    await advanceTo(ENDS_AT);
    notifications.module.dismissNotificationAsync.mockImplementationOnce(() => alerts.cancel(EGGS));
    await advanceTo(MUCH_LATER);
    expect([sounded, shownTitles()]).toEqual([[ENDS_AT], []]);
  });

  test('reports the press that launched the app once', async () => {
    const { alerts, press, kill, launch } = await open();
    await scheduleEggs(alerts);
    kill();
    await advanceTo(ENDS_AT);
    await press('+1 min');
    expect(collectResponses(await launch())).toEqual([{ timerId: EGGS, action: 'extend' }]);
    expect(collectResponses(await launch())).toEqual([]);
  });
});

test('on Android it sounds on a loud channel at alarm volume', async () => {
  const { alerts, system } = await launchedPhone('android', { bare: true });
  await scheduleEggs(alerts);
  const [[channelId, channel]] = system.channels;
  expect([...system.pending.values()][0].input.trigger).toMatchObject({ channelId });
  expect(channel).toMatchObject({
    importance: AndroidImportance.HIGH,
    sound: 'timer_alert.wav',
    audioAttributes: { usage: AndroidAudioUsage.ALARM },
  });
});
