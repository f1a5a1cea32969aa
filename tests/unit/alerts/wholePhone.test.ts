import { describe, expect, test, vi } from 'vitest';
import { appOnPhone } from './doubles/appOnPhone';
import { forTenMinutes, NOW, runOnFakeClock } from './doubles/phone';

const JAMMY = { size: 'M', start: 'room', levels: [3] };
const ZERO = NOW + 390_000;
const MINUTE = 60_000;

runOnFakeClock();

const refuseNotifications = ({ system }) => (system.consent = 'refused');

/** Boils an egg, and is away until 5 s after zero. */
async function rungEgg(os, leave = 'kill', prepare = undefined) {
  const phone = await appOnPhone(os, prepare);
  const { id } = phone.app.timers.startPot(JAMMY);
  await phone[leave]();
  await phone.wait(395_000);
  return { phone, id };
}

function failReads({ storage }, times, failingKey = 'kitchen') {
  const { get } = storage;
  storage.get = (key) =>
    key === failingKey && times-- > 0 ? Promise.reject(new Error('Busy')) : get(key);
}

describe.each(['ios', 'android'])('on %s, a locked phone rings after', (os) => {
  test.each([5000, 5 * MINUTE, 20 * MINUTE])('an Undo %i ms later, across zero', async (later) => {
    const phone = await appOnPhone(os);
    const id = await phone.start('Rice', 3);
    phone.app.timers.undo.showOnCards();
    phone.app.timers.move(id, 'close');
    await phone.wait(later);
    phone.app.timers.undo.store.getState()[0].undo();
    await phone.lock();
    await phone.wait(2000);
    expect(phone.systemRings()).toBe(true);
  });

  test('the clock is set back while a timer rings', async () => {
    const phone = await appOnPhone(os);
    await phone.start('Rice', 60);
    await phone.wait(4 * MINUTE);
    vi.setSystemTime(Date.now() - 60 * MINUTE);
    phone.speaker.interrupt();
    await phone.wait(1000);
    await phone.lock();
    await phone.wait(2000);
    expect([phone.systemRings(), phone.sounded.at(-1)]).toEqual([true, Date.now() - 1000]);
  });
});

describe('on Android', () => {
  test.each([0, 1, 4])(
    'Stop with the app killed and %i failing reads gives the eggs, and no repeat sounds',
    async (failures) => {
      const { phone, id } = await rungEgg('android');
      failReads(phone, failures);
      await phone.press('Stop', id);
      await phone.wait(15 * MINUTE);
      expect([phone.sounded, phone.shownTitles()]).toEqual([[ZERO], []]);
      await phone.kill();
      await phone.open();
      expect(phone.state()).toMatchObject({ timers: [], progress: { eggs: 2 } });
    },
  );

  test.each([
    [0, 65_000],
    [1, 66_000],
  ])('+1 min with the app killed and %i failing reads rings again', async (failures, after) => {
    const { phone, id } = await rungEgg('android');
    failReads(phone, failures);
    await phone.press('+1 min', id);
    await phone.wait(1000);
    expect([...phone.notifyKit.system.shown.keys()]).toEqual([`countdown:${id}`]);
    await phone.wait(15 * MINUTE);
    expect(phone.sounded).toEqual([ZERO, ...forTenMinutes(ZERO + after)]);
  });

  test.each([
    ['Stop', 200],
    ['+1 min', 200],
    ['Stop', 900],
  ])('after %s on B, which ends at %i s, A is heard again at once', async (button, seconds) => {
    const phone = await appOnPhone('android');
    const a = await phone.start('A', 60);
    const b = await phone.start('B', seconds);
    await phone.kill();
    await phone.wait(seconds * 1000 + 250);
    await phone.press(button, b);
    expect([phone.systemRings(), phone.shownTitles().includes('A')]).toEqual([false, true]);
    await phone.wait(2000);
    expect([phone.systemRings(), phone.shownTitles().filter((title) => title === 'A')]).toEqual([
      true,
      ['A'],
    ]);

    await phone.press('Stop', a);
    await phone.wait(30_000);
    expect([phone.systemRings(), phone.shownTitles().includes('A')]).toEqual([false, false]);
  });

  test("an alarm is back within a minute of another app's sound, or of a call's end", async () => {
    const { phone } = await rungEgg('android');
    for (const callMs of [2 * MINUTE, 0, 0, 3 * MINUTE]) {
      phone.speaker.interrupt();
      phone.speaker.inCall = true;
      await phone.wait(callMs);
      phone.speaker.inCall = false;
      expect(phone.systemRings()).toBe(false);
      await phone.wait(MINUTE);
      expect(phone.systemRings()).toBe(true);
    }
  });

  test.each([30_000, 2 * MINUTE])('opened %i ms after a force stop, it rings', async (later) => {
    const phone = await appOnPhone('android');
    await phone.start('Rice', 60);
    await phone.kill();
    phone.notifyKit.forceStop();
    await phone.wait(later);
    await phone.open();
    await phone.lock();
    await phone.wait(40_000);
    expect(phone.systemRings()).toBe(true);
  });

  test('a launch that is cut off as it sets a running timer again leaves it its alarm', async () => {
    const phone = await appOnPhone('android');
    await phone.start('Rice', 60);
    await phone.kill();
    phone.notifyKit.api.createTriggerNotification.mockReturnValue(new Promise(() => {}));
    await phone.open();
    await phone.kill();
    await phone.wait(15 * MINUTE);
    expect(phone.sounded).toEqual(forTenMinutes(NOW + MINUTE));
  });

  test('Stop ends the repeats although the system will not list them', async () => {
    const { phone, id } = await rungEgg('android');
    phone.notifyKit.api.getDisplayedNotifications.mockRejectedValue(new Error('Busy'));
    await phone.press('Stop', id);
    await phone.wait(15 * MINUTE);
    expect(phone.sounded).toEqual([ZERO]);
  });

  test('a repeat that was on its way to the screen at Stop is taken off it', async () => {
    const { phone, id } = await rungEgg('android');
    const { notification } = [...phone.notifyKit.system.pending.values()].at(-1);
    await phone.press('Stop', id);
    phone.notifyKit.deliver(notification);
    await phone.wait(0);
    expect([phone.systemRings(), phone.shownTitles()]).toEqual([false, []]);
  });

  test('a system too slow for the time limit still gets the alarm, and then rest', async () => {
    const phone = await appOnPhone('android');
    const create = phone.notifyKit.api.createTriggerNotification;
    const atOnce = create.getMockImplementation();
    create.mockImplementation((...values) =>
      new Promise((resolve) => setTimeout(resolve, 1500)).then(() => atOnce(...values)),
    );
    await phone.start('Rice', 300);
    await phone.wait(MINUTE);
    create.mockClear();
    await phone.wait(4 * MINUTE);
    expect([create.mock.calls, phone.sounded]).toEqual([[], [NOW + 5 * MINUTE]]);
  });

  test('opened after zero, it posts nothing new', async () => {
    const { phone } = await rungEgg('android');
    await phone.wait(5 * MINUTE);
    await phone.open();
    await phone.lock();
    await phone.wait(10 * MINUTE);
    expect(phone.sounded).toEqual(forTenMinutes(ZERO));
  });

  test('a stray that will not cancel leaves the other alarms alone', async () => {
    const phone = await appOnPhone('android');
    const { api, system } = phone.notifyKit;
    await phone.start('Ringing', 10);
    await phone.start('Running', 900);
    await phone.kill();
    await phone.wait(20_000);
    system.pending.set('alarm:stray:0', null);
    const cancel = api.cancelTriggerNotifications.getMockImplementation();
    api.cancelTriggerNotifications.mockImplementation((ids) =>
      ids.includes('alarm:stray:0') ? Promise.reject(new Error('Busy')) : cancel(ids),
    );
    await phone.open();
    api.createTriggerNotification.mockClear();
    await phone.wait(5 * MINUTE);
    expect(api.createTriggerNotification).not.toHaveBeenCalled();
  });
});

describe('on iOS', () => {
  test('a schedule that throws once, with notifications off, is tried again', async () => {
    const phone = await appOnPhone('ios', refuseNotifications);
    phone.alarmKit.module.schedule.mockRejectedValueOnce(new Error('Busy'));
    await phone.start('Rice', 60);
    await phone.wait(MINUTE);
    expect(phone.alarmKit.system.rang).toEqual([NOW + MINUTE]);
    expect(phone.app.session.getState().alertsFailing).toBe(false);
  });

  test('a schedule that keeps throwing is told to the cook, and notifications stand in', async () => {
    const phone = await appOnPhone('ios');
    phone.alarmKit.module.schedule.mockRejectedValue(new Error('Too many alarms'));
    await phone.start('Rice', 60);
    await phone.wait(2000);
    expect(phone.app.session.getState().alertsFailing).toBe(true);
    await phone.kill();
    await phone.wait(65_000);
    expect(phone.sounded).toEqual([NOW + MINUTE]);
    await phone.open();
    expect(phone.appRings()).toBe(true);
  });

  test('while AlarmKit will not list its alarms, notifications stand in', async () => {
    const phone = await appOnPhone('ios');
    phone.alarmKit.module.list.mockRejectedValue(new Error('Busy'));
    await phone.start('Rice', 60);
    await phone.lock();
    await phone.wait(MINUTE);
    expect(phone.systemRings()).toBe(true);
  });

  test.each(['kitchen', 'alarms'])(
    'a stopped alarm stays so if a read of %s fails',
    async (key) => {
      const { phone, id } = await rungEgg('ios');
      phone.alarmKit.stop(id);
      failReads(phone, 1, key);
      await phone.open();
      await phone.wait(MINUTE);
      expect([
        phone.state().timers,
        phone.setAppSound.mock.calls,
        phone.alarmKit.system.rang,
      ]).toEqual([[], [], [ZERO]]);
    },
  );

  describe.each(['kill', 'lock'])("after a %s and the system's Stop", (leave) => {
    test.each([
      ['left', undefined],
      ['cleared', undefined],
      ['refused', refuseNotifications],
    ])('with the notification %s, the app opens in silence, its egg done', async (how, prepare) => {
      const { phone, id } = await rungEgg('ios', leave, prepare);
      phone.alarmKit.stop(id);
      if (how === 'cleared') phone.system.shown.clear();
      expect(phone.systemRings()).toBe(false);
      await phone.open();
      await phone.wait(MINUTE);
      expect(phone.state()).toMatchObject({ timers: [], progress: { eggs: 2 } });
      expect([phone.shownTitles(), phone.widgets.onLockScreen.size]).toEqual([[], 0]);
      expect([phone.setAppSound.mock.calls, phone.alarmKit.system.rang]).toEqual([[], [ZERO]]);
    });

    test('+1 min on the notification rings a minute later', async () => {
      const { phone, id } = await rungEgg('ios', leave);
      phone.alarmKit.stop(id);
      await phone.press('+1 min', id);
      await phone.wait(65_000);
      expect(phone.alarmKit.system.rang).toEqual([ZERO, ZERO + 65_000]);
    });
  });

  test.each(['the app', 'the system'])(
    'opened while it rings, one Stop in %s ends all',
    async (where) => {
      const { phone, id } = await rungEgg('ios');
      await phone.open();
      await phone.wait(10_000);
      expect([phone.appRings(), phone.systemRings()]).toEqual([true, true]);
      if (where === 'the app') phone.app.timers.move(id, 'stop');
      else phone.alarmKit.stop(id);
      await phone.wait(1000);
      expect([phone.appRings(), phone.systemRings()]).toEqual([false, false]);

      await phone.wait(1000);
      phone.alarmKit.module.list.mockClear();
      await phone.wait(MINUTE);
      expect(phone.alarmKit.module.list).not.toHaveBeenCalled();
    },
  );

  test('an alarm that leaves the list a second after zero rings on, in front and then locked', async () => {
    const phone = await appOnPhone('ios');
    const id = await phone.start('Rice', 60);
    await phone.wait(61_000);
    phone.alarmKit.stop(id);
    await phone.wait(MINUTE);
    expect(phone.appRings()).toBe(true);
    await phone.lock();
    await phone.wait(MINUTE);
    expect(phone.systemRings()).toBe(true);
  });
});
