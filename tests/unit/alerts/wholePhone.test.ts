import { expect, test, vi } from 'vitest';
import { createKitchen } from '@/application/createKitchen';
import { clock } from '@/services/clock/clock';
import { testPhone } from '../../doubles/testPhone';
import { advanceTo, EGGS, fakePhone, NOW, runOnFakeClock, withRepeats } from './doubles/phone';

const JAMMY = { size: 'M', start: 'room', altitudeMetres: 0, levels: [3] };
const ZERO = NOW + 390_000;

runOnFakeClock();

/** The app on the phone's real adapters. It boils an egg, and is killed until 5 s after zero. */
async function rungEgg(os: 'ios' | 'android') {
  const phone = fakePhone(os);
  const { storage, photoStore, photoLibrary } = testPhone();
  let kill = () => {};

  async function load(inFront: boolean) {
    kill();
    let isAlive = true;
    kill = () => (isAlive = false);
    return createKitchen({
      storage,
      photoStore,
      photoLibrary,
      stats: null,
      alerts: await phone.launch(),
      clock: { ...clock, after: (wait, call) => clock.after(wait, () => isAlive && call()) },
      device: { uuid: () => EGGS, region: () => 'GB', uses24HourClock: () => true, share: vi.fn() },
      presence: { isInFront: () => inFront, onChange: () => () => {} },
      sound: { prepare() {}, setSounding() {}, setVibrating() {} },
    });
  }

  async function launch() {
    const app = await load(true);
    await app.open();
    await app.alerts.request();
    await advanceTo(Date.now() + 1000);
    return app;
  }

  const app = await launch();
  vi.setSystemTime(NOW);
  app.timers.startPot(JAMMY);
  await app.alerts.request();
  kill();
  phone.kill();
  await advanceTo(ZERO + 5000);
  return { ...phone, load, launch, kill: () => kill() };
}

test('Android: Stop with the app killed gives the eggs, and no repeat sounds', async () => {
  const { load, launch, press, kill, sounded, shownTitles } = await rungEgg('android');
  await load(false);
  await press('Stop');
  kill();
  await advanceTo(ZERO + 600_000);
  expect([sounded, shownTitles()]).toEqual([[ZERO], []]);
  expect((await launch()).saved.getState()).toMatchObject({ timers: [], progress: { eggs: 2 } });
});

test('Android: +1 min with the app killed counts down and rings again a minute later', async () => {
  const { load, press, kill, sounded, notifyKit } = await rungEgg('android');
  await load(false);
  await press('+1 min');
  kill();
  expect([...notifyKit.system.shown.values()]).toMatchObject([
    { android: { timestamp: ZERO + 65_000 } },
  ]);
  await advanceTo(ZERO + 600_000);
  expect(sounded).toEqual([ZERO, ...withRepeats(ZERO + 65_000)]);
});

test("iOS: after the system's Stop, the app opens with the egg done and nothing left", async () => {
  const { launch, alarmKit, widgets, shownTitles } = await rungEgg('ios');
  alarmKit.stop(EGGS);
  expect((await launch()).saved.getState()).toMatchObject({ timers: [], progress: { eggs: 2 } });
  expect([shownTitles(), widgets.onLockScreen.size]).toEqual([[], 0]);
});

test('iOS: opened while the alarm rings, it rings on until Stop in the app', async () => {
  const { launch, alarmKit } = await rungEgg('ios');
  const app = await launch();
  expect([app.saved.getState().timers[0].state, alarmKit.system.alarms.size]).toEqual([
    'ringing',
    1,
  ]);
  app.timers.move(EGGS, 'stop');
  await app.alerts.request();
  expect(alarmKit.system.alarms.size).toBe(0);
});

test("iOS: the system's Stop, then +1 min on the notification, rings a minute later", async () => {
  const { launch, press, alarmKit } = await rungEgg('ios');
  alarmKit.stop(EGGS);
  await press('+1 min');
  await launch();
  await advanceTo(ZERO + 70_000);
  expect(alarmKit.system.rang).toEqual([ZERO, ZERO + 65_000]);
});
