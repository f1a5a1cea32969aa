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
  TOAST,
} from './doubles/phone';

const PAUSED = { ...RUNNING, pausedTimeLeft: '4:10' };

runOnFakeClock();

describe.each(['ios', 'android'] as const)('on %s', (os) => {
  test('a later launch updates and ends a countdown, and leaves the others', async () => {
    const { launch } = fakePhone(os);
    const first = await launch();
    const eggs = await first.startLive('eggs', RUNNING, null);
    const toast = await first.startLive('toast', RUNNING, null);
    await scheduleEggs(first, NOW + 1000, TOAST);
    await advanceTo(NOW + 1000);

    const alerts = await launch();
    expect(await alerts.startLive('eggs', PAUSED, eggs)).toBe(eggs);
    expect(await alerts.listLive()).toEqual([eggs, toast]);
    await alerts.endLive(String(eggs));
    await alerts.endLive(String(eggs));
    expect(await alerts.listLive()).toEqual([toast]);
  });

  test('a countdown that the cook swiped away is started anew', async () => {
    const alerts = await fakePhone(os).launch();
    const id = await alerts.startLive('eggs', RUNNING, 'gone');
    expect(await alerts.listLive()).toEqual([id]);
  });
});

test.each(['ios', 'android'] as const)('on %s without its module, there are none', async (os) => {
  const alerts = await fakePhone(os, { bare: true }).launch();
  expect([await alerts.startLive('eggs', RUNNING, null), await alerts.listLive()]).toEqual([
    null,
    [],
  ]);
});

describe('the Live Activity', () => {
  test('is not loaded by launching, nor by an alarm', async () => {
    const { loaded, launch } = fakePhone('ios');
    const alerts = await launch();
    await scheduleEggs(alerts);
    await Promise.all([alerts.list(), alerts.permissionStatus()]);
    expect(loaded).toEqual([]);
    await alerts.startLive('eggs', RUNNING, null);
    expect(loaded).toEqual(['ExpoWidgets']);
  });

  test('links to its timer, and goes stale at zero unless it is paused', async () => {
    const { widgets, launch } = fakePhone('ios');
    const alerts = await launch();
    const id = String(await alerts.startLive('eggs', RUNNING, null));
    const shown = () => widgets.onLockScreen.get(id);
    expect(shown()).toMatchObject({
      url: 'eggcooking://timers/eggs',
      staleDate: new Date(ENDS_AT),
    });

    await alerts.startLive('eggs', PAUSED, id);
    expect(shown()).toMatchObject({
      props: { pausedTimeLeft: '4:10', caption: 'Paused' },
      staleDate: undefined,
    });

    await alerts.startLive('eggs', { ...RUNNING, endsAt: ENDS_AT + 60_000 }, id);
    expect(shown()?.staleDate).toEqual(new Date(ENDS_AT + 60_000));
  });

  test('is null when the system has no room for it', async () => {
    const alerts = await fakePhone('ios').launch();
    for (const timerId of 'abcde') await alerts.startLive(timerId, RUNNING, null);
    expect(await alerts.startLive('f', RUNNING, null)).toBeNull();
  });
});

describe("Android's countdown", () => {
  async function show(countdown = RUNNING) {
    const phone = fakePhone('android');
    const alerts = await phone.launch();
    const id = String(await alerts.startLive('eggs', countdown, null));
    return { ...phone, alerts, id, shown: phone.notifyKit.system.shown.get(id) };
  }

  test('ticks down in silence and leaves at zero', async () => {
    const { notifyKit, shown } = await show();
    const [channel] = notifyKit.api.createChannel.mock.lastCall!;
    expect([channel.sound, channel.vibration]).toEqual([undefined, false]);
    expect(shown?.android).toMatchObject({
      channelId: channel.id,
      showChronometer: true,
      chronometerDirection: 'down',
      timeoutAfter: ENDS_AT - NOW,
    });
  });

  test('stands still while paused, and outlasts the former end', async () => {
    const { shown } = await show(PAUSED);
    expect(shown?.body).toBe('Paused with 4:10 left');
    expect(shown?.android?.showChronometer).toBeUndefined();
    expect(shown?.android?.timeoutAfter).toBeGreaterThan(ENDS_AT - NOW);
  });

  test('takes an end that has just passed', async () => {
    const { shown } = await show({ ...RUNNING, startedAt: NOW - 1000, endsAt: NOW - 5 });
    expect(shown?.android?.timeoutAfter).toBe(1);
  });

  test('shows a label as it was typed', async () => {
    const { shown } = await show({ ...RUNNING, label: 'Ham & eggs <b' });
    expect(shown?.title).toBe('Ham &amp; eggs &lt;b');
  });

  test('is null without permission, or with its channel blocked', async () => {
    const { alerts, system, notifyKit } = await show();
    system.consent = 'refused';
    expect(await alerts.startLive('toast', RUNNING, null)).toBeNull();
    system.consent = 'allowed';
    notifyKit.system.channelBlocked = true;
    expect(await alerts.startLive('toast', RUNNING, null)).toBeNull();
  });

  test.each(['front', 'background'] as const)('reports only a tap, from the %s', async (where) => {
    const { alerts, notifyKit, id } = await show();
    const responses = collectResponses(alerts);
    notifyKit.system.inFront = where === 'front';
    await notifyKit.send('DISMISSED', id);
    expect(responses).toEqual([]);
    await notifyKit.send('PRESS', id);
    expect(responses).toEqual([{ timerId: 'eggs', action: 'open' }]);
  });

  test('reports the tap that launched the app once, though it arrives twice', async () => {
    const { notifyKit, launch, id } = await show();
    notifyKit.launchByTap(id);
    const responses = collectResponses(await launch());
    expect(responses).toEqual([{ timerId: 'eggs', action: 'open' }]);
    await notifyKit.send('PRESS', id);
    expect(responses).toHaveLength(1);
  });
});
