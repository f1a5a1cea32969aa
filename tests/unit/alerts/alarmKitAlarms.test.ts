import { describe, expect, test } from 'vitest';
import {
  advanceTo,
  BROKEN,
  EGGS,
  ENDS_AT,
  fakePhone,
  launchedPhone,
  MUCH_LATER,
  runOnFakeClock,
  scheduleEggs,
  standing,
  withRepeats,
} from './doubles/phone';

runOnFakeClock();

async function scheduled() {
  const phone = await launchedPhone('ios');
  await scheduleEggs(phone.alerts);
  return phone;
}

test("the system's Stop is listed, in a later launch too, until the alarm is cancelled", async () => {
  const { alarmKit, launch } = await scheduled();
  await advanceTo(ENDS_AT + 5000);
  alarmKit.stop(EGGS);
  const alerts = await launch();
  expect(await alerts.list()).toEqual(standing(ENDS_AT, 'stopped'));
  await alerts.cancel(EGGS);
  expect(await (await launch()).list()).toEqual([]);
});

describe('is not taken for Stop:', () => {
  test.each([-60_000, 2000])('an alarm that is found gone %i ms from its time', async (when) => {
    const { alerts, alarmKit, launch } = await scheduled();
    await advanceTo(ENDS_AT + when);
    alarmKit.stop(EGGS);
    expect(await alerts.list()).toEqual(BROKEN);
    await advanceTo(MUCH_LATER);
    expect(await (await launch()).list()).toEqual(BROKEN);
  });

  test('a permission that is withdrawn', async () => {
    const { alerts, alarmKit } = await scheduled();
    alarmKit.system.authorization = 'denied';
    alarmKit.stop(EGGS);
    await advanceTo(ENDS_AT + 5000);
    expect(await alerts.list()).toEqual(BROKEN);
  });

  test("the app's own cancel, when the backstop will not go", async () => {
    const { alerts, alarmKit, notifications } = await scheduled();
    await advanceTo(ENDS_AT + 5000);
    notifications.module.dismissNotificationAsync.mockRejectedValue(new Error('Busy'));
    await expect(alerts.cancel(EGGS)).rejects.toThrow('Busy');
    expect([await alerts.list(), alarmKit.system.alarms.size]).toEqual([BROKEN, 0]);
  });

  test('an alarm that AlarmKit refuses, which fails and rings as notifications', async () => {
    const { alerts, alarmKit, sounded } = await launchedPhone('ios');
    alarmKit.module.schedule.mockRejectedValue(new Error('Too many alarms'));
    await expect(scheduleEggs(alerts)).rejects.toThrow('Too many alarms');
    await advanceTo(MUCH_LATER);
    expect([await alerts.list(), sounded]).toEqual([BROKEN, withRepeats(ENDS_AT)]);
  });
});

test('a cancel that AlarmKit ignores is a failure, so that it is tried again', async () => {
  const { alerts, alarmKit } = await scheduled();
  alarmKit.module.cancel.mockResolvedValueOnce();
  await expect(alerts.cancel(EGGS)).rejects.toThrow('AlarmKit kept');
});

describe('the record', () => {
  const FORMAT_1 = `{"version":1,"alarms":{"${EGGS}":{"timerId":"${EGGS}","fireAt":${ENDS_AT},"label":"Soft eggs","body":"Time is up","setAs":{"backend":"alarmKit","ringsAt":${ENDS_AT},"permission":"granted"}}}}`;

  test.each([
    ['opens in format 1', FORMAT_1, standing(ENDS_AT, 'stopped')],
    ['is done without when it is damaged', FORMAT_1.slice(0, 90), []],
  ])('%s', async (_, text, listed) => {
    const { storage, launch } = fakePhone('ios');
    storage.entries.set('alarms', text);
    await advanceTo(MUCH_LATER);
    expect(await (await launch()).list()).toEqual(listed);
  });

  test.each(['get', 'set'])('holds up no alarm while storage cannot %s', async (call) => {
    const { alerts, storage, alarmKit } = await launchedPhone('ios');
    storage[call] = () => Promise.reject(new Error('The disk is gone'));
    await scheduleEggs(alerts);
    await advanceTo(ENDS_AT);
    expect([await alerts.list(), alarmKit.system.rang]).toEqual([standing(ENDS_AT), [ENDS_AT]]);
  });
});
