import { describe, expect, test, vi } from 'vitest';
import {
  advanceTo,
  collectResponses,
  EGGS,
  ENDS_AT,
  launchedPhone,
  MUCH_LATER,
  runOnFakeClock,
  scheduleEggs,
  standing,
  withRepeats,
} from './doubles/phone';

const STOP = [{ timerId: EGGS, action: 'stop' }];

runOnFakeClock();

async function scheduled(prepare = (_phone) => {}) {
  const phone = await launchedPhone('ios');
  prepare(phone);
  await scheduleEggs(phone.alerts);
  return { ...phone, responses: collectResponses(phone.alerts) };
}

const refuseNotifications = ({ system }) => (system.consent = 'refused');

describe("the system's Stop", () => {
  test('is reported once at the next launch', async () => {
    const { alarmKit, launch } = await scheduled();
    await advanceTo(ENDS_AT + 5000);
    alarmKit.stop(EGGS);
    const alerts = await launch();
    const responses = collectResponses(alerts);
    await alerts.list();
    await advanceTo(MUCH_LATER);
    await alerts.list();
    expect(responses).toEqual(STOP);
  });

  test.each([
    ['a backstop', undefined],
    ['notifications refused', refuseNotifications],
  ])('is noticed within a second in front, with %s, and the looking ends', async (_, prepare) => {
    const { alerts, alarmKit, responses, comeToFront } = await scheduled(prepare);
    comeToFront();
    await advanceTo(ENDS_AT);
    await alerts.list();
    await advanceTo(ENDS_AT + 10_000);
    expect(responses).toEqual([]);
    alarmKit.stop(EGGS);
    await advanceTo(ENDS_AT + 11_000);
    expect([responses, vi.getTimerCount()]).toEqual([STOP, 0]);
  });

  test('is noticed in front when the backstop is not listed, or has been swiped away', async () => {
    const { alerts, alarmKit, notifications, responses, comeToFront } = await scheduled();
    comeToFront();
    notifications.module.getPresentedNotificationsAsync = async () => [];
    await advanceTo(ENDS_AT + 1000);
    await alerts.list();
    await advanceTo(ENDS_AT + 10_000);
    alarmKit.stop(EGGS);
    await advanceTo(ENDS_AT + 11_000);
    expect([responses, vi.getTimerCount()]).toEqual([STOP, 0]);
  });

  test.each([
    ['the backstop', 'stop'],
    ['+1 min', 'extend'],
  ])('followed by a press on %s counts as %s', async (title, action) => {
    const { alerts, alarmKit, responses, press } = await scheduled();
    await advanceTo(ENDS_AT + 5000);
    alarmKit.stop(EGGS);
    await press(title);
    await alerts.list();
    expect(responses).toEqual([{ timerId: EGGS, action }]);
  });
});

describe('is not taken for Stop:', () => {
  test('an alarm that vanishes before its time, which is listed as broken', async () => {
    const { alerts, alarmKit, responses } = await scheduled();
    alarmKit.stop(EGGS);
    expect([await alerts.list(), responses]).toEqual([standing(NaN), []]);
  });

  test('a permission that is withdrawn', async () => {
    const { alerts, alarmKit, responses } = await scheduled();
    alarmKit.system.authorization = 'denied';
    alarmKit.stop(EGGS);
    await advanceTo(ENDS_AT + 5000);
    await alerts.list();
    expect(responses).toEqual([]);
  });

  test("the app's own cancel, when the backstop will not go", async () => {
    const { alerts, alarmKit, notifications, responses } = await scheduled();
    await advanceTo(ENDS_AT + 5000);
    notifications.module.dismissNotificationAsync.mockRejectedValue(new Error('Busy'));
    await expect(alerts.cancel(EGGS)).rejects.toThrow('Busy');
    await alerts.list();
    expect([alarmKit.system.alarms.size, responses]).toEqual([0, []]);
  });
});

test('an alarm that AlarmKit refuses rings as notifications, and is never taken as stopped', async () => {
  const { alerts, sounded, responses } = await scheduled(({ alarmKit }) =>
    alarmKit.module.schedule.mockRejectedValue(new Error('Too many alarms')),
  );
  await advanceTo(MUCH_LATER);
  expect(await alerts.list()).toEqual(standing(ENDS_AT));
  expect([sounded, responses]).toEqual([withRepeats(ENDS_AT), []]);
});

test('rings with notifications refused, and a later launch can still cancel it', async () => {
  const { alarmKit, sounded, launch } = await scheduled(refuseNotifications);
  await advanceTo(ENDS_AT);
  expect([alarmKit.system.rang, sounded]).toEqual([[ENDS_AT], []]);
  const alerts = await launch();
  expect(await alerts.list()).toEqual(standing(NaN));
  await alerts.cancel(EGGS);
  expect(alarmKit.system.alarms.size).toBe(0);
});

test('a cancel that AlarmKit ignores is a failure, so that it is tried again', async () => {
  const { alerts, alarmKit } = await scheduled();
  alarmKit.module.cancel.mockResolvedValueOnce();
  await expect(alerts.cancel(EGGS)).rejects.toThrow('AlarmKit kept');
});
