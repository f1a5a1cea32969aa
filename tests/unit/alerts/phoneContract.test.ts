import { describe, expect, test } from 'vitest';
import {
  advanceTo,
  BROKEN,
  collectResponses,
  EGGS,
  ENDS_AT,
  fakePhone,
  forTenMinutes,
  MUCH_LATER,
  NOW,
  RUNNING,
  runOnFakeClock,
  scheduleEggs,
  standing,
  TOAST,
  withRepeats,
} from './doubles/phone';

const once = (time: number) => [time];

/** `sounds` gives the times at which an alert's notifications sound if nobody stops it. */
const WAYS = [
  { name: 'notify-kit', os: 'android', bare: false, sounds: forTenMinutes },
  { name: 'AlarmKit', os: 'ios', bare: false, sounds: once },
  { name: 'expo-notifications on Android', os: 'android', bare: true, sounds: withRepeats },
  { name: 'expo-notifications on iOS', os: 'ios', bare: true, sounds: withRepeats },
  { name: 'expo-notifications, AlarmKit refused', os: 'ios', refused: true, sounds: withRepeats },
] as const;

runOnFakeClock();

describe.each<(typeof WAYS)[number] & { bare?; refused? }>(WAYS)('$name', (way) => {
  const { os, bare, refused, sounds } = way;

  async function open() {
    const phone = fakePhone(os, { bare });
    if (refused)
      Object.assign(phone.alarmKit.system, { authorization: 'denied', answer: 'denied' });
    return {
      ...phone,
      alerts: await phone.launch(),
      /** AlarmKit's alarms ring at the same moments as their backstops. */
      expectRings(...firsts: number[]) {
        expect(phone.alarmKit.system.rang).toEqual(way.name === 'AlarmKit' ? firsts : []);
      },
    };
  }

  test('acceptance 5: rings at zero with the app killed, and not before', async () => {
    const { alerts, sounded, shownTitles, expectRings, kill } = await open();
    await scheduleEggs(alerts);
    kill();
    await advanceTo(ENDS_AT - 1);
    expect(sounded).toEqual([]);
    await advanceTo(ENDS_AT);
    expect([sounded, shownTitles()]).toEqual([[ENDS_AT], ['Soft eggs']]);
    expectRings(ENDS_AT);
  });

  test('is never early, and a later launch lists it, on Android only once it rings', async () => {
    const { alerts, sounded, launch } = await open();
    await scheduleEggs(alerts, ENDS_AT + 250);
    expect(await alerts.list()).toEqual(standing(ENDS_AT + 250));
    expect(await (await launch()).list()).toEqual(
      os === 'android' ? BROKEN : standing(ENDS_AT + 250),
    );
    for (const time of [ENDS_AT + 500, ENDS_AT + 45_000, MUCH_LATER]) {
      await advanceTo(time);
      expect(await (await launch()).list()).toEqual(standing(ENDS_AT + 250));
    }
    expect(sounded).toEqual(sounds(ENDS_AT + 1000));
  });

  test.each([400, 0, -3000, -900_000])('rings in full when the end is %i ms away', async (away) => {
    const { alerts, sounded, expectRings } = await open();
    await scheduleEggs(alerts, NOW + away);
    expect(await alerts.list()).toEqual(standing(NOW + away));
    await advanceTo(MUCH_LATER);
    expect(sounded).toEqual(sounds(NOW + 1000));
    expectRings(NOW + 1000);
  });

  test('sounds with the app in front too, one notification at a time', async () => {
    const { alerts, sounded, shownTitles, comeToFront } = await open();
    comeToFront();
    await scheduleEggs(alerts);
    await advanceTo(MUCH_LATER);
    expect([sounded, shownTitles()]).toEqual([sounds(ENDS_AT), ['Soft eggs']]);
  });

  test('cancelled before zero, twice over, it never rings', async () => {
    const { alerts, sounded, expectRings } = await open();
    const id = await scheduleEggs(alerts);
    await alerts.cancel(id);
    await alerts.cancel(id);
    await advanceTo(MUCH_LATER);
    expect([sounded, await alerts.list()]).toEqual([[], []]);
    expectRings();
  });

  test('a later launch ends a ringing alert for good, and leaves another timer alone', async () => {
    const { alerts, sounded, shownTitles, launch } = await open();
    const id = await scheduleEggs(alerts);
    await scheduleEggs(alerts, ENDS_AT + 600_000, TOAST);
    await advanceTo(ENDS_AT + 5000);

    const relaunched = await launch();
    await relaunched.cancel(id);
    expect(shownTitles()).toEqual([]);
    expect(await relaunched.list()).toMatchObject([{ timerId: TOAST }]);
    await advanceTo(MUCH_LATER);
    expect(sounded).toEqual([ENDS_AT, ...sounds(ENDS_AT + 600_000)]);
  });

  test('scheduling again replaces the alert, shown or pending', async () => {
    const { alerts, sounded, expectRings } = await open();
    await scheduleEggs(alerts);
    await advanceTo(ENDS_AT + 5000);
    await scheduleEggs(alerts, ENDS_AT + 65_000);
    expect(await alerts.list()).toEqual(standing(ENDS_AT + 65_000));
    await advanceTo(MUCH_LATER);
    expect(sounded).toEqual([ENDS_AT, ...sounds(ENDS_AT + 65_000)]);
    expectRings(ENDS_AT, ENDS_AT + 65_000);
  });

  test('lists nothing but its own alerts', async () => {
    const { alerts, system } = await open();
    const identifier = 'expo-notifications://foreign_notifications?id=7';
    system.shown.set(identifier, { identifier, content: {}, trigger: null });
    await alerts.startLive(EGGS, RUNNING, null);
    expect(await alerts.list()).toEqual([]);
  });

  test.each([
    ['Stop', 'stop'],
    ['+1 min', 'extend'],
    ['the alert itself', 'open'],
  ])('a press on %s reports %s', async (title, action) => {
    const { alerts, press } = await open();
    const responses = collectResponses(alerts);
    await scheduleEggs(alerts);
    await advanceTo(ENDS_AT + 31_000);
    await press(title);
    expect(responses).toEqual([{ timerId: EGGS, action }]);
  });

  test.each([
    ['allowed', EGGS, os === 'ios' && way.name !== 'AlarmKit' ? 'ringerOnly' : 'granted'],
    ['refused', null, 'denied'],
  ] as const)(
    'schedules nothing until asked, and then as the cook has %s',
    async (answer, id, result) => {
      const { alerts, system, alarmKit, launch } = await open();
      Object.assign(system, { consent: 'unasked', answer });
      alarmKit.system.authorization = 'notDetermined';
      if (answer === 'refused') alarmKit.system.answer = 'denied';
      expect([await scheduleEggs(alerts), await alerts.permissionStatus()]).toEqual([
        null,
        'unasked',
      ]);

      expect(await alerts.requestPermission()).toBe(result);
      expect(await (await launch()).permissionStatus()).toBe(result);
      expect(await scheduleEggs(alerts)).toBe(id);
      expect(await alerts.list()).toEqual(id ? standing(ENDS_AT) : []);
    },
  );
});
