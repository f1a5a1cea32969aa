import { AlarmType } from 'react-native-notify-kit/dist/types/Trigger.js';
import { expect, test, vi } from 'vitest';
import {
  advanceTo,
  BROKEN,
  collectResponses,
  EGGS,
  ENDS_AT,
  forTenMinutes,
  launchedPhone,
  MUCH_LATER,
  runOnFakeClock,
  scheduleEggs,
  withRepeats,
} from './doubles/phone';

runOnFakeClock();

test('every part is a looping, grouped alarm from an alarm clock, on the alarm channel', async () => {
  const { alerts, system, notifyKit } = await launchedPhone('android');
  await scheduleEggs(alerts);
  const [channelId] = system.channels.keys();
  expect([...notifyKit.system.pending.values()]).toMatchObject(
    forTenMinutes(ENDS_AT).map((timestamp) => ({
      trigger: { timestamp, alarmManager: { type: AlarmType.SET_ALARM_CLOCK } },
      notification: {
        android: {
          channelId,
          category: 'alarm',
          groupId: expect.any(String),
          loopSound: true,
          lightUpScreen: true,
        },
      },
    })),
  );
  expect(system.pending.size).toBe(0);
});

test('one notification shows at a time, the last stays, and no timeout counts as Stop', async () => {
  const { alerts, shownTitles } = await launchedPhone('android');
  const responses = collectResponses(alerts);
  await scheduleEggs(alerts);
  for (const time of [...forTenMinutes(ENDS_AT), MUCH_LATER]) {
    await advanceTo(time);
    expect(shownTitles()).toEqual(['Soft eggs']);
  }
  expect(responses).toEqual([]);
});

test('its buttons do not open the app, and a tap on the alert does', async () => {
  const { alerts, notifyKit } = await launchedPhone('android');
  await scheduleEggs(alerts);
  const [{ notification }] = notifyKit.system.pending.values();
  const { actions, pressAction } = notification.android;
  expect(actions.map((action) => action.pressAction)).toEqual([{ id: 'stop' }, { id: 'extend' }]);
  expect(pressAction.launchActivity).toBe('default');
});

test('with no screen, the task lasts until the app has acted on Stop', async () => {
  const { alerts, press, launch } = await launchedPhone('android');
  await scheduleEggs(alerts);
  await advanceTo(ENDS_AT);
  (await launch()).onResponse(() => new Promise((resolve) => setTimeout(resolve, 2000)));

  const onTaskEnd = vi.fn();
  void press('Stop').then(onTaskEnd);
  await advanceTo(ENDS_AT + 1999);
  expect(onTaskEnd).not.toHaveBeenCalled();
  await advanceTo(ENDS_AT + 2000);
  expect(onTaskEnd).toHaveBeenCalled();
});

test('shows a label as it was typed', async () => {
  const { alerts, shownTitles } = await launchedPhone('android');
  await alerts.schedule(EGGS, ENDS_AT, 'Ham & eggs <b', '');
  await advanceTo(ENDS_AT);
  expect(shownTitles()).toEqual(['Ham &amp; eggs &lt;b']);
});

test('where the library fails halfway, expo-notifications rings instead, with no twin', async () => {
  const { alerts, sounded, notifyKit } = await launchedPhone('android');
  const create = notifyKit.api.createTriggerNotification;
  create.mockImplementationOnce(create.getMockImplementation()).mockRejectedValue(new Error());
  await expect(scheduleEggs(alerts)).rejects.toThrow();
  expect([await alerts.list(), notifyKit.system.pending.size]).toEqual([BROKEN, 0]);
  await advanceTo(MUCH_LATER);
  expect(sounded).toEqual(withRepeats(ENDS_AT));
});

test('a call that lands after a later one leaves the alarm listed as broken', async () => {
  const { alerts, notifyKit } = await launchedPhone('android');
  const create = notifyKit.api.createTriggerNotification;
  create.mockImplementationOnce(async (...values) => {
    await alerts.schedule(EGGS, ENDS_AT, 'New label', '');
    return create(...values);
  });
  await expect(scheduleEggs(alerts)).rejects.toThrow('came between');
  expect(await alerts.list()).toEqual(BROKEN);
});

test('an alarm that the system shows but does not list is still listed, in a later launch', async () => {
  const { alerts, notifyKit, launch } = await launchedPhone('android');
  notifyKit.api.getDisplayedNotifications.mockResolvedValue([]);
  await scheduleEggs(alerts);
  await advanceTo(MUCH_LATER);
  expect(await (await launch()).list()).toMatchObject([{ timerId: EGGS }]);
});

test('takes over an alert that expo-notifications set before an update', async () => {
  const { alerts, sounded, system, build, launch } = await launchedPhone('android', { bare: true });
  await scheduleEggs(alerts);
  build.bare = false;
  await scheduleEggs(await launch());
  expect(system.pending.size).toBe(0);
  await advanceTo(MUCH_LATER);
  expect(sounded).toEqual(forTenMinutes(ENDS_AT));
});
