import { afterEach, expect, test, vi } from 'vitest';
import { shownSeconds } from '@/domain/timers/timer';
import { settle } from '../../doubles/manualClock';
import { launchedPhone } from '../../doubles/testPhone';

const MINUTE = 60_000;

async function running(seconds, options = {}) {
  const phone = await launchedPhone(options);
  const { id } = phone.app.timers.startCustom('Rice', seconds);
  await settle();
  const timer = () => phone.timers().find((each) => each.id === id);
  return {
    phone,
    id,
    timer,
    left: () => shownSeconds(timer(), phone.app.ticks.getState().now),
    move: (move) => (phone.app.timers.move(id, move), settle()),
    expectOneAlert: () =>
      expect([...phone.system.alerts.values()]).toMatchObject([
        { timerId: id, fireAt: Date.parse(timer().endsAt) },
      ]),
  };
}

afterEach(() => vi.unstubAllEnvs());

test('killed with 3:00 left and opened a minute later: 2:00 and one alert', async () => {
  const { phone, left, expectOneAlert } = await running(180);
  await phone.relaunch(MINUTE);
  expect(left()).toBe(120);
  expectOneAlert();
});

test('opened 5 minutes after zero: ringing at +5:00, and no new notification', async () => {
  const { phone, timer, left } = await running(60);
  phone.system.calls.length = 0;
  await phone.relaunch(6 * MINUTE);
  expect([timer().state, left(), phone.sound.sounding]).toEqual(['ringing', -300, true]);
  expect(phone.system.calls).not.toContain('schedule');
});

test('at zero with the app in front, the app rings beside the alert, and one Stop ends both', async () => {
  const { phone, move, expectOneAlert } = await running(60);
  await phone.clock.advance(MINUTE - 1);
  expect(phone.sound).toEqual({ sounding: false, vibrating: false });
  await phone.clock.advance(1);
  expect(phone.sound).toEqual({ sounding: true, vibrating: true });
  expectOneAlert();
  await move('stop');
  expect([phone.sound.sounding, phone.system.alerts.size]).toEqual([false, 0]);
});

test('a launch that cannot read the timers leaves their alerts standing', async () => {
  const { phone, id } = await running(600);
  phone.storage.get = () => Promise.reject(new Error());
  await phone.relaunch();
  const added = phone.app.timers.startCustom('Tea', 60);
  await settle();
  phone.app.timers.move(added.id, 'close');
  await settle();
  expect(phone.system.scheduled()).toMatchObject([{ timerId: id }]);
});

test.each(['denied', 'inexact'])(
  'with permission %s the app itself sounds at zero',
  async (permission) => {
    const { phone } = await running(60);
    phone.system.permission = permission;
    await phone.setInFront(true);
    await phone.clock.advance(MINUTE);
    expect(phone.sound.sounding).toBe(true);
  },
);

test('in the background the alert keeps its repeats and the app is silent', async () => {
  const { phone, expectOneAlert } = await running(60);
  await phone.setInFront(false);
  await phone.clock.advance(MINUTE + 5000);
  expect(phone.sound.sounding).toBe(false);
  expectOneAlert();
});

test('closing a ringing timer silences it at once and for good', async () => {
  const { phone, id } = await running(60);
  await phone.clock.advance(MINUTE);
  phone.app.timers.move(id, 'close');
  expect(phone.sound).toEqual({ sounding: false, vibrating: false });
  await phone.clock.advance(10 * MINUTE);
  expect([phone.system.alerts.size, phone.system.countdowns.size]).toEqual([0, 0]);
  expect(phone.sound.sounding).toBe(false);
});

test('stopping A leaves the alert and countdown of B untouched', async () => {
  const { phone, move } = await running(60);
  const b = phone.app.timers.startCustom('Tea', 300);
  await phone.clock.advance(MINUTE);
  const ofB = () =>
    [...phone.system.alerts, ...phone.system.countdowns].filter(
      ([, each]) => each.timerId === b.id,
    );
  const before = ofB();
  phone.system.calls.length = 0;
  await move('stop');
  expect(before).toHaveLength(2);
  expect(ofB()).toEqual(before);
  expect(phone.system.calls.filter((call) => !/list|permission/.test(call))).toEqual(['cancel']);
});

test('a restart keeps the id and label, and replaces the alert', async () => {
  const { phone, id, timer, left, move, expectOneAlert } = await running(600);
  await move('extend');
  await phone.clock.advance(6 * MINUTE);
  await move('restart');
  expect(timer()).toMatchObject({ id, label: 'Rice', state: 'running' });
  expect(left()).toBe(600);
  expectOneAlert();
});

test('the alert and the countdown follow pause, resume and +1 min', async () => {
  const { phone, timer, move, expectOneAlert } = await running(480);
  const countdowns = () => [...phone.system.countdowns.values()];
  await phone.clock.advance(10_000);
  await move('pause');
  expect(phone.system.alerts.size).toBe(0);
  expect(countdowns()).toMatchObject([{ pausedTimeLeft: '7:50' }]);
  await phone.clock.advance(MINUTE);
  for (const each of ['resume', 'extend']) {
    await move(each);
    expectOneAlert();
    expect(countdowns()).toMatchObject([
      { pausedTimeLeft: null, endsAt: Date.parse(timer().endsAt) },
    ]);
  }
});

/** Holds back the answer to `schedule`, which has reached the system. */
function slowSchedule() {
  const held = [];
  const carry = async (call, name) => {
    const answer = call();
    if (name === 'schedule' && held.length === 0)
      await new Promise((release) => held.push(release));
    return answer;
  };
  return { carry, release: () => (held[0](), settle()) };
}

test('a close that arrives while schedule is pending leaves nothing scheduled', async () => {
  const { carry, release } = slowSchedule();
  const { phone, move } = await running(60, { carry });
  await move('close');
  await release();
  expect(phone.system.alerts.size).toBe(0);
});

test('dying between scheduling and saving the id leaves no orphan and no twin', async () => {
  const { phone, timer, expectOneAlert } = await running(60, slowSchedule());
  expect([timer().notificationId, phone.system.alerts.size]).toEqual([null, 1]);
  await phone.relaunch();
  expectOneAlert();
  expect(phone.system.alerts.has(timer().notificationId)).toBe(true);
});

test('permission granted in settings schedules the running timers on return', async () => {
  const { phone, expectOneAlert } = await running(60);
  for (const permission of ['denied', 'granted']) {
    await phone.setInFront(false);
    phone.system.permission = permission;
    await phone.setInFront(true);
    expect(phone.app.session.getState().permission).toBe(permission);
  }
  expectOneAlert();
});

test('a new time zone does not move the remaining time', async () => {
  vi.stubEnv('TZ', 'Europe/London');
  const { phone, left } = await running(600);
  vi.stubEnv('TZ', 'Pacific/Auckland');
  await phone.relaunch(MINUTE);
  expect(left()).toBe(540);
});

test('daylight saving does not move the remaining time', async () => {
  vi.stubEnv('TZ', 'Europe/London');
  const phone = await launchedPhone();
  phone.clock.shift(Date.UTC(2027, 2, 28, 0, 55) - phone.clock.now());
  phone.app.timers.startCustom('Across the change', 600);
  await phone.relaunch(6 * MINUTE);
  expect(shownSeconds(phone.timers()[0], phone.clock.now())).toBe(240);
});

test('+1 min at 7:50 of 8:00 gives 8:50', async () => {
  const { phone, left, move } = await running(480);
  await phone.clock.advance(10_000);
  await move('extend');
  expect(left()).toBe(530);
});

test('the clock set back an hour with the app open: the countdown just goes on', async () => {
  const { phone, left, expectOneAlert } = await running(480);
  await phone.clock.advance(5 * MINUTE);
  phone.clock.shift(-60 * MINUTE);
  await phone.clock.advance(2000);
  expect(left()).toBe(178);
  expectOneAlert();
});

test('the clock set back with the app dead: never more than the run, extensions included', async () => {
  const { phone, left, move, expectOneAlert } = await running(480);
  await move('extend');
  await phone.kill();
  phone.clock.shift(-60 * MINUTE);
  await phone.launch();
  expect(left()).toBe(540);
  expectOneAlert();
  await phone.clock.advance(3000);
  expect(left()).toBe(537);
});

test.each([0, 20_000])(
  'the clock set back an hour, %i ms out, and put right with the app open: as if nothing had happened',
  async (error) => {
    const { phone, left, expectOneAlert } = await running(480);
    for (const shift of [-60 * MINUTE - error, 60 * MINUTE + error]) {
      phone.clock.shift(shift);
      await phone.clock.advance(10_000);
    }
    expect(left()).toBe(460);
    expectOneAlert();
  },
);

test('a sleep after the clock was set back is still time that passed', async () => {
  const { phone, left } = await running(900);
  for (const shift of [-60 * MINUTE, 10 * MINUTE]) {
    phone.clock.shift(shift);
    await phone.clock.advance(1000);
  }
  expect(left()).toBe(298);
});

test('rung, +1 min, and the clock set back with the app closed: at most 1:00', async () => {
  const { phone, left, move } = await running(480);
  await phone.clock.advance(9 * MINUTE);
  await move('extend');
  await phone.kill();
  phone.clock.shift(-60 * MINUTE);
  await phone.launch();
  expect(left()).toBe(60);
});

test('Close, the clock set back, Undo: the time that was left', async () => {
  const { phone, left, move, expectOneAlert } = await running(480);
  await phone.clock.advance(5 * MINUTE);
  await move('close');
  phone.clock.shift(-60 * MINUTE);
  phone.undoOffer().undo();
  await settle();
  expect(left()).toBe(180);
  expectOneAlert();
});

test('Restart at 28:47 of 30:00, Restart again, Undo: 28:44', async () => {
  const { phone, left, move } = await running(1800);
  for (const wait of [73_000, 2000]) {
    await phone.clock.advance(wait);
    await move('restart');
  }
  await phone.clock.advance(1000);
  phone.undoOffer().undo();
  expect(left()).toBe(1724);
});

test('a timer rings, is set to 30:00 and is closed: Undo brings it back', async () => {
  const { phone, id, left, move, expectOneAlert } = await running(60);
  await phone.clock.advance(2 * MINUTE);
  phone.app.timers.edit(id, { label: 'Rice', secondsLeft: 1800 });
  await move('close');
  phone.undoOffer().undo();
  await settle();
  expect(left()).toBe(1800);
  expectOneAlert();
});

test('Close with 3 s left, and Undo 5 s later: it rings, and has an alert for a locked phone', async () => {
  const { phone, timer, move, expectOneAlert } = await running(60);
  await phone.clock.advance(57_000);
  await move('close');
  await phone.clock.advance(5000);
  phone.undoOffer().undo();
  await settle();
  expect([timer().state, phone.sound.sounding]).toEqual(['ringing', true]);
  await phone.setInFront(false);
  expectOneAlert();
});

test('a default label follows an edited time, and goes back at Restart', async () => {
  const phone = await launchedPhone();
  const { id, label } = phone.app.timers.startCustom('', 300);
  phone.app.timers.edit(id, { label, secondsLeft: 1200 });
  expect(phone.timers()[0].label).toBe('20:00 timer');
  phone.app.timers.move(id, 'restart');
  expect(phone.timers()[0].label).toBe('5:00 timer');
});

test('a new label reaches the alert, and a new time leaves Restart its original', async () => {
  const { phone, id, left, move, expectOneAlert } = await running(480);
  phone.app.timers.edit(id, { label: 'Basmati' });
  await settle();
  expect([left(), ...phone.system.scheduled()]).toMatchObject([480, { label: 'Basmati' }]);
  phone.app.timers.edit(id, { label: 'Basmati', secondsLeft: 900 });
  await phone.relaunch();
  expect(left()).toBe(900);
  expectOneAlert();
  await move('restart');
  expect(left()).toBe(480);
});

test('ticking shows each second once and writes nothing, and a paused timer does not tick', async () => {
  const { phone, left, move } = await running(60);
  await phone.clock.advance(370);
  phone.app.timers.startCustom('Out of step', 600);
  await settle();
  phone.storage.writes.length = 0;
  const seen = new Set();
  phone.app.ticks.subscribe(() => seen.add(left()));
  await phone.clock.advance(5000);
  expect([...seen]).toEqual([59, 58, 57, 56, 55]);
  expect(phone.storage.writes).toEqual([]);

  await move('pause');
  phone.app.timers.move(phone.timers()[1].id, 'pause');
  await settle();
  expect(phone.clock.waitingCount()).toBe(0);
});
