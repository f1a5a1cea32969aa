import {
  AndroidAudioUsage,
  AndroidImportance,
} from 'expo-notifications/build/NotificationChannelManager.types';
import { describe, expect, test } from 'vitest';
import {
  advanceTo,
  collectResponses,
  ENDS_AT,
  fakePhone,
  NOW,
  RUNNING,
  runOnFakeClock,
  scheduleEggs,
} from './doubles/phone';

const MUCH_LATER = ENDS_AT + 3_600_000;
const withRepeats = (first: number) => [0, 30, 60, 90, 120].map((sec) => first + sec * 1000);
const standing = (fireAt: number) => [{ notificationId: 'eggs', timerId: 'eggs', fireAt }];

runOnFakeClock();

describe.each(['ios', 'android'] as const)('on %s', (os) => {
  async function open(options?: { hasExtras: boolean }) {
    const phone = fakePhone(os, options);
    return { ...phone, alerts: await phone.launch() };
  }

  test('acceptance 5: Background alert', async () => {
    const { alerts, system, widgets, notifyKit, kill } = await open();
    await scheduleEggs(alerts);
    await alerts.startLive('eggs', RUNNING, null);
    kill();

    await advanceTo(ENDS_AT - 1);
    const countdowns = [
      ...[...widgets.onLockScreen.values()].map(({ props }) => [props.label, props.endsAt]),
      ...[...notifyKit.system.shown.values()].map((shown) => [
        shown.title,
        shown.android?.timestamp,
      ]),
    ];
    expect(countdowns).toEqual([['Soft eggs', ENDS_AT]]);
    expect(system.sounded).toEqual([]);

    await advanceTo(ENDS_AT);
    expect(system.sounded).toEqual([ENDS_AT]);
    expect([...system.shown.values()]).toMatchObject([
      {
        content: {
          title: 'Soft eggs',
          body: 'Time is up',
          sound: 'timer_alert.wav',
          interruptionLevel: 'timeSensitive',
        },
      },
    ]);
  });

  test('repeats for two minutes, never early, and lists the exact time throughout', async () => {
    const { alerts, system } = await open();
    await scheduleEggs(alerts, ENDS_AT + 250);
    for (const time of [NOW, ENDS_AT + 500, ENDS_AT + 45_000, MUCH_LATER]) {
      await advanceTo(time);
      expect(await alerts.list()).toEqual(standing(ENDS_AT + 250));
    }
    expect(system.sounded).toEqual(withRepeats(ENDS_AT + 1000));
  });

  test.each([400, 0, -3000])('rings in full when the end is %i ms away', async (away) => {
    const { alerts, system } = await open();
    await scheduleEggs(alerts, NOW + away);
    expect(await alerts.list()).toEqual(standing(NOW + away));
    await advanceTo(MUCH_LATER);
    expect(system.sounded).toEqual(withRepeats(NOW + 1000));
  });

  test.each([
    [70_000, [NOW + 20_000, NOW + 50_000]],
    [600_000, []],
  ])('an alert that was due %i ms ago keeps only the repeats it has left', async (ago, left) => {
    const { alerts, system } = await open();
    await scheduleEggs(alerts, NOW - ago);
    await advanceTo(MUCH_LATER);
    expect(system.sounded).toEqual(left);
  });

  test('a later launch cancels a ringing alert for good, and leaves another timer alone', async () => {
    const { alerts, system, launch } = await open();
    const id = await scheduleEggs(alerts);
    await scheduleEggs(alerts, ENDS_AT + 600_000, 'eggs:2');
    await advanceTo(ENDS_AT + 31_000);

    const relaunched = await launch();
    await relaunched.cancel(String(id));
    expect(system.shown.size).toBe(0);
    expect(await relaunched.list()).toMatchObject([{ timerId: 'eggs:2' }]);
    await advanceTo(MUCH_LATER);
    expect(system.sounded).toEqual([ENDS_AT, ENDS_AT + 30_000, ...withRepeats(ENDS_AT + 600_000)]);
  });

  test('scheduling again replaces the alert, shown or pending', async () => {
    const { alerts, system } = await open();
    await scheduleEggs(alerts);
    await advanceTo(ENDS_AT + 5000);
    await scheduleEggs(alerts, ENDS_AT + 65_000);
    expect(await alerts.list()).toEqual(standing(ENDS_AT + 65_000));
    await advanceTo(MUCH_LATER);
    expect(system.sounded).toEqual([ENDS_AT, ...withRepeats(ENDS_AT + 65_000)]);
  });

  test.each([1, 2, 3, 4])('cut off after %i parts, it shows as such and rings', async (parts) => {
    const { alerts, system, notifications, launch } = await open();
    const schedule = notifications.module.scheduleNotificationAsync;
    for (let part = 0; part < parts; part++) {
      schedule.mockImplementationOnce(schedule.getMockImplementation()!);
    }
    schedule.mockRejectedValueOnce(new Error('No room'));

    await expect(scheduleEggs(alerts)).rejects.toThrow('No room');
    expect(await alerts.list()).toEqual(standing(NaN));
    expect(await (await launch()).list()).toEqual(standing(NaN));
    await advanceTo(ENDS_AT);
    expect(system.sounded).toEqual([ENDS_AT]);
  });

  test('lists nothing but its own alerts', async () => {
    const { alerts, system } = await open();
    const identifier = 'expo-notifications://foreign_notifications?id=7';
    system.shown.set(identifier, { identifier, content: {}, trigger: null });
    expect(await alerts.list()).toEqual([]);
  });

  test('rings without the countdown module', async () => {
    const { alerts, system } = await open({ hasExtras: false });
    await scheduleEggs(alerts);
    expect(await alerts.startLive('eggs', RUNNING, null)).toBeNull();
    expect(await alerts.list()).toEqual(standing(ENDS_AT));
    await advanceTo(ENDS_AT);
    expect(system.sounded).toEqual([ENDS_AT]);
  });

  test('lists the alerts when the countdowns cannot be read', async () => {
    const { alerts, widgets, notifyKit } = await open();
    await scheduleEggs(alerts);
    widgets.factory.getInstances.mockThrow(new Error('Unsupported'));
    notifyKit.api.getDisplayedNotifications.mockRejectedValue(new Error('Unsupported'));
    expect(await alerts.list()).toEqual(standing(ENDS_AT));
  });

  test.each([
    ['Stop', 'stop'],
    ['+1 min', 'extend'],
  ])('its "%s" button opens the app and reports %s', async (title, action) => {
    const { alerts, system, notifications } = await open();
    const responses = collectResponses(alerts);
    await scheduleEggs(alerts);
    await advanceTo(ENDS_AT);

    const [category, buttons] = notifications.module.setNotificationCategoryAsync.mock.lastCall!;
    const button = buttons.find(({ buttonTitle }) => buttonTitle === title);
    expect([...system.shown.values()][0]?.content.categoryIdentifier).toBe(category);
    expect(button?.options).toEqual({ opensAppToForeground: true });
    notifications.tap(button?.identifier);
    expect(responses).toEqual([{ timerId: 'eggs', action }]);
  });

  test('reports the tap that launched the app once', async () => {
    const { alerts, notifications, kill, launch } = await open();
    await scheduleEggs(alerts);
    kill();
    await advanceTo(ENDS_AT);
    notifications.tap();

    const launched = await launch();
    expect(collectResponses(launched)).toEqual([{ timerId: 'eggs', action: 'open' }]);
    expect(collectResponses(launched)).toEqual([]);
    expect(collectResponses(await launch())).toEqual([]);
  });
});

describe('on iOS only', () => {
  test('leaves the sound to the app in front', async () => {
    const { system, launch } = fakePhone('ios');
    const alerts = await launch();
    system.inFront = true;
    await scheduleEggs(alerts);
    await advanceTo(MUCH_LATER);
    expect([system.sounded.length, system.shown.size]).toEqual([0, 0]);
  });

  test('trusts an alert of an earlier launch', async () => {
    const { launch } = fakePhone('ios');
    await scheduleEggs(await launch());
    expect(await (await launch()).list()).toEqual(standing(ENDS_AT));
  });
});

describe('on Android only', () => {
  test('sounds on a loud channel at alarm volume', async () => {
    const { system, launch } = fakePhone('android');
    await scheduleEggs(await launch());
    const [channelId, channel] = [...system.channels][0]!;
    expect([...system.pending.values()][0]?.input.trigger).toMatchObject({ channelId });
    expect(channel).toMatchObject({
      importance: AndroidImportance.HIGH,
      sound: 'timer_alert.wav',
      audioAttributes: { usage: AndroidAudioUsage.ALARM },
    });
  });

  test('sounds with the app in front, each repeat in place of the last', async () => {
    const { system, launch } = fakePhone('android');
    const alerts = await launch();
    system.inFront = true;
    await scheduleEggs(alerts);
    await advanceTo(MUCH_LATER);
    expect(system.sounded).toEqual(withRepeats(ENDS_AT));
    expect(system.shown.size).toBe(1);
  });

  test('leaves the sound to the app in front when exact alarms are off', async () => {
    const { system, notifyKit, launch } = fakePhone('android');
    notifyKit.system.exactAlarms = false;
    system.inFront = true;
    await scheduleEggs(await launch());
    await advanceTo(MUCH_LATER);
    expect(system.sounded).toEqual([]);
  });

  test('drops a repeat that is on its way when Stop is pressed', async () => {
    const { system, notifications, launch } = fakePhone('android');
    const alerts = await launch();
    system.inFront = true;
    await scheduleEggs(alerts);
    await advanceTo(ENDS_AT);
    notifications.module.dismissNotificationAsync.mockImplementationOnce(() =>
      alerts.cancel('eggs'),
    );
    await advanceTo(MUCH_LATER);
    expect(system.sounded).toEqual([ENDS_AT]);
    expect(system.shown.size).toBe(0);
  });

  test('doubts an alert of an earlier launch, which a force stop may have wiped', async () => {
    const { system, notifications, launch } = fakePhone('android');
    await scheduleEggs(await launch());
    notifications.forceStop();

    const alerts = await launch();
    expect(await alerts.list()).toEqual(standing(NaN));
    await scheduleEggs(alerts);
    expect(await alerts.list()).toEqual(standing(ENDS_AT));
    await advanceTo(ENDS_AT);
    expect(system.sounded).toEqual([ENDS_AT]);
  });

  test('after zero, doubts an alert that never began and trusts one that did', async () => {
    const { notifications, launch } = fakePhone('android');
    const first = await launch();
    await scheduleEggs(first, ENDS_AT, 'wiped');
    notifications.forceStop();
    await scheduleEggs(first, ENDS_AT, 'rang');
    await advanceTo(ENDS_AT + 5000);

    expect(await (await launch()).list()).toMatchObject([
      { timerId: 'wiped', fireAt: NaN },
      { timerId: 'rang', fireAt: ENDS_AT },
    ]);
  });
});
