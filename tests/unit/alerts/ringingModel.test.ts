import assert from 'node:assert/strict';
import fc from 'fast-check';
import { test, vi } from 'vitest';
import { kitchenModel } from '../timers/kitchenModel';
import { appOnPhone } from './doubles/appOnPhone';
import { runOnFakeClock } from './doubles/phone';

const RUNS = 60;
const MINUTE = 60_000;
/** An alert is set for a whole second, and at least one ahead. */
const LEAD_MS = 2000;
/** The system's Stop cannot end the backstop's sound. */
const BACKSTOP_MS = 5000;

runOnFakeClock();

const pick = (items, index) => items[index % items.length];
const ringing = ({ model }) => [...model.timers].filter(([, { state }]) => state === 'ringing');

/** Passes the time second by second, and judges the phone only by what the cook hears. */
async function listen(world, seconds) {
  const { phone, model } = world;
  for (let second = 0; second < seconds; second++) {
    await phone.wait(1000);
    model.advanceTimer();
    const isHeard = phone.appRings() || phone.systemRings();
    const isOwed = ringing(world).some(([, { end }]) => Date.now() - end <= 10 * MINUTE);
    world.silentMs = isOwed && !isHeard && !phone.speaker.inCall ? world.silentMs + 1000 : 0;
    assert.ok(world.silentMs <= MINUTE + LEAD_MS, 'A ringing timer has fallen silent');
    world.ghostMs = isHeard && ringing(world).length === 0 ? world.ghostMs + 1000 : 0;
    assert.ok(world.ghostMs <= (world.os === 'ios' ? BACKSTOP_MS : 0), 'A ghost is ringing');
  }
}

async function inApp(world, n, move) {
  await world.phone.open();
  const [id] = pick([...world.model.timers], n) ?? [];
  if (!id) return;
  world.phone.app.timers.move(id, move);
  world.model.move(id, move);
}

async function onAlert(world, n, move, title) {
  const { phone, model } = world;
  const [id] = pick(ringing(world), n) ?? [];
  const shown = [...phone.system.shown.keys(), ...phone.notifyKit.system.shown.keys()];
  if (!shown.some((each) => each.startsWith(`alarm:${id}`))) return;
  await phone.press(title, id);
  model.move(id, move);
}

const ACTIONS = {
  async start({ phone, model }, n) {
    await phone.open();
    for (const seconds of [1 + (n % 40), 1 + (n % 200)]) {
      const id = await phone.start('Pan', seconds);
      if (id) model.start(id, seconds);
    }
  },
  inApp: (world, n) => inApp(world, n >> 3, pick(['stop', 'close', 'restart', 'extend'], n)),
  stop: (world, n) => onAlert(world, n, 'stop', 'Stop'),
  extend: (world, n) => onAlert(world, n, 'extend', '+1 min'),

  async undo(world, n) {
    const { phone, model } = world;
    const [id, timer] = pick([...model.timers], n) ?? [];
    if (timer?.state !== 'running') return;
    await inApp(world, n, 'close');
    await listen(world, 8);
    phone.app.timers.undo.store.getState().at(-1).undo();
    model.timers.set(id, timer);
  },

  blink: (world, n) => listen(world, n % 4),
  lock: (world, n) => world.phone.lock().then(() => listen(world, n % 300)),
  kill: (world, n) => world.phone.kill().then(() => listen(world, n % 300)),
};

const OWN_ACTIONS = {
  android: {
    otherSound: (world) => (world.phone.speaker.interrupt(), listen(world, 70)),
    async call(world, n) {
      const { speaker } = world.phone;
      speaker.interrupt();
      speaker.inCall = true;
      await listen(world, n % 180);
      speaker.inCall = false;
    },
  },
  ios: {
    async systemStop(world, n) {
      const [id, timer] = pick([...world.model.timers], n) ?? [];
      if (!id) return;
      await listen(world, Math.max(0, timer.end - Date.now()) / 1000 + 5);
      if (!world.phone.alarmKit.system.alarms.get(id.toUpperCase())?.isRinging) return;
      world.phone.alarmKit.stop(id);
      world.model.move(id, 'stop');
      await listen(world, 1 + (n % 10));
    },
    /** With the app in front, the system drops the next alarm as it begins. */
    async dropAlarm(world) {
      const [id, timer] =
        [...world.model.timers].find(([, { state }]) => state === 'running') ?? [];
      if (!id) return;
      await world.phone.open();
      await listen(world, (timer.end - Date.now()) / 1000 + 1);
      world.phone.alarmKit.stop(id);
      await listen(world, 1);
    },
  },
};

test.each(['android', 'ios'])(
  'on %s a ringing timer is heard every minute for ten, and nothing after the last Stop',
  { timeout: 300_000 },
  async (os) => {
    const actions = { ...ACTIONS, ...OWN_ACTIONS[os] };
    const action = fc.tuple(fc.constantFrom(...Object.keys(actions)), fc.nat(999));
    const sequences = fc.array(action, { maxLength: 20, size: 'max' });
    const property = fc.asyncProperty(fc.nat(999), sequences, async (first, sequence) => {
      vi.clearAllTimers();
      const model = kitchenModel(() => Date.now());
      const world = { os, phone: await appOnPhone(os), model, silentMs: 0, ghostMs: 0 };
      for (const [name, n] of [['start', first], ...sequence, ['lock', 299], ['lock', 299]]) {
        await actions[name](world, n);
        model.advanceTimer();
      }
      while (model.timers.size > 0) await inApp(world, 0, 'close');
      await world.phone.kill();
      await listen(world, 660);
    });
    await fc.assert(property, { seed: 2027, numRuns: RUNS });
  },
);
