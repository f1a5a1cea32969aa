import { describe, expect, test } from 'vitest';
import { settle } from '../../doubles/manualClock';
import { launchedPhone } from '../../doubles/testPhone';

const MINUTE = 60_000;
const JAMMY = { size: 'M', start: 'room', altitudeMetres: 0, levels: [3] };

const timerIds = (standing) => [...standing.values()].map(({ timerId }) => timerId);
const countOf = (phone, name) => phone.system.calls.filter((call) => call === name).length;

/** A phone on which the next `times` calls of one name hang, until `release` lets them land. */
async function hangingPhone(hangs, times = 1) {
  const held = [];
  let isArmed = false;
  const phone = await launchedPhone({
    async carry(call, name) {
      if (isArmed && name === hangs && held.length < times)
        await new Promise((go) => held.push(go));
      return call();
    },
  });
  isArmed = true;
  return { phone, release: () => (held.forEach((go) => go()), settle()) };
}

describe.each([
  'schedule',
  'cancel',
  'list',
  'permissionStatus',
  'startLive',
  'endLive',
  'listLive',
])('one %s that does not answer', (name) => {
  async function closeAStartB() {
    const { phone, release } = await hangingPhone(name);
    const a = phone.app.timers.startCustom('A', 900);
    await settle();
    phone.app.timers.move(a.id, 'close');
    const b = phone.app.timers.startCustom('B', 900);
    await phone.clock.advance(5000);
    const standing = () => [timerIds(phone.system.alerts), timerIds(phone.system.countdowns)];
    return { release, standing, onlyB: [[b.id], [b.id]] };
  }

  test('is given up within five seconds: close A, start B, and only B stands', async () => {
    const { standing, onlyB } = await closeAStartB();
    expect(standing()).toEqual(onlyB);
  });

  test('leaves no ghost if it lands after all', async () => {
    const { release, standing, onlyB } = await closeAStartB();
    await release();
    expect(standing()).toEqual(onlyB);
  });
});

test('while no schedule ever answers, the cook is told and the app still rings', async () => {
  const { phone } = await hangingPhone('schedule', Infinity);
  phone.app.timers.startCustom('A', 60);
  await phone.clock.advance(15_000);
  expect(phone.app.session.getState().alertsFailing).toBe(true);
  await phone.clock.advance(45_000);
  expect(phone.sound.sounding).toBe(true);
});

test('countdowns that never answer do not hold up an alert', async () => {
  const { phone } = await hangingPhone('listLive', Infinity);
  const a = phone.app.timers.startCustom('A', 60);
  await settle();
  expect(timerIds(phone.system.alerts)).toEqual([a.id]);
  await phone.clock.advance(30_000);
  expect(phone.app.session.getState().alertsFailing).toBe(false);
});

describe('a system that shows countdowns but does not list them', () => {
  async function omitting() {
    const phone = await launchedPhone();
    phone.system.omits = () => true;
    const { id } = phone.app.timers.startCustom('A', 600);
    await settle();
    return { phone, id };
  }

  test('gets a few tries at a countdown, ever further apart, and no more writes', async () => {
    const { phone } = await omitting();
    phone.storage.writes.length = 0;
    const tries = [countOf(phone, 'startLive')];
    for (const wait of [500, 1000, 2000, 5 * MINUTE]) {
      await phone.clock.advance(wait);
      tries.push(countOf(phone, 'startLive'));
    }
    expect(tries).toEqual([1, 2, 3, 4, 4]);
    expect([phone.system.countdowns.size, phone.storage.writes]).toEqual([1, []]);
  });

  test.each(['the same', 'a later'])('is cleared by Close in %s launch', async (launch) => {
    const { phone, id } = await omitting();
    if (launch === 'a later') await phone.relaunch();
    phone.app.timers.move(id, 'close');
    await settle();
    expect([phone.system.alerts.size, phone.system.countdowns.size]).toEqual([0, 0]);
  });
});

test('with no timer, countdowns are left alone at launch, and strays go soon after', async () => {
  const phone = await launchedPhone();
  phone.system.countdowns.set('stray', {});
  expect(phone.system.calls).not.toContain('listLive');
  await phone.clock.advance(2000);
  expect(phone.system.countdowns.size).toBe(0);
});

test('a device that wakes from sleep rings at zero, with no tick in between', async () => {
  const phone = await launchedPhone();
  phone.app.timers.startCustom('A', 600);
  await settle();
  phone.clock.shift(590_000);
  await phone.setInFront(true);
  // A hidden tab's chain of ticks is slowed, which leaves only the timeout for zero.
  phone.clock.after = () => () => {};
  await phone.clock.advance(10_000);
  expect(phone.sound.sounding).toBe(true);
});

describe('with the app killed', () => {
  async function rungEgg(options = {}) {
    const phone = await launchedPhone(options);
    const { id } = phone.app.timers.startPot(JAMMY);
    await phone.kill();
    await phone.clock.advance(400_000);
    return { phone, id };
  }

  test('Stop stores the timer as done, gives its eggs and ends the repeats', async () => {
    const { phone, id } = await rungEgg();
    await phone.pressWhileDead(id, 'stop');
    expect([phone.system.alerts.size, phone.system.countdowns.size]).toEqual([0, 0]);
    await phone.launch();
    expect([phone.timers(), phone.state().progress.eggs]).toEqual([[], 2]);
  });

  test('+1 min sets the alert and the countdown a minute on', async () => {
    const { phone, id } = await rungEgg();
    const end = phone.clock.now() + MINUTE;
    await phone.pressWhileDead(id, 'extend');
    expect([...phone.system.alerts.values()]).toMatchObject([{ fireAt: end }]);
    expect([...phone.system.countdowns.values()]).toMatchObject([{ endsAt: end }]);
  });

  test('Stop holds although the first writes and cancels fail', async () => {
    const failures = { set: 0, cancel: 0 };
    const { phone, id } = await rungEgg({
      carry: async (call, name) =>
        name === 'cancel' && failures.cancel-- > 0 ? Promise.reject(new Error()) : call(),
    });
    Object.assign(failures, { set: 4, cancel: 2 });
    phone.storage.refuses = () => failures.set-- > 0;
    await phone.pressWhileDead(id, 'stop');
    expect(phone.system.alerts.size).toBe(0);
    await phone.launch();
    expect(phone.timers()).toEqual([]);
  });

  test('a tap opens its timer once there is a screen, and only once', async () => {
    const { phone, id } = await rungEgg();
    phone.load();
    await phone.system.tap(id, 'open');
    const opened = [];
    phone.app.onAlertTap((timerId) => opened.push(timerId))();
    phone.app.onAlertTap((timerId) => opened.push(timerId));
    expect(opened).toEqual([id]);
  });

  test('code that is loaded for any other reason leaves the alerts alone', async () => {
    const { phone } = await rungEgg();
    phone.system.calls.length = 0;
    phone.load();
    await phone.clock.advance(MINUTE);
    expect(phone.system.calls).toEqual([]);
  });
});
