import { vi } from 'vitest';
import { createApp } from '@/application/createApp';
import { clock } from '@/services/clock/clock';
import { testPhone } from '../../../doubles/testPhone';
import { fakePhone } from './phone';

const STEP_MS = 250;
const { setImmediate: realImmediate } = globalThis;
const settle = () => new Promise((resolve) => realImmediate(resolve));

/** The whole app, on the phone's real adapters and the stand-ins behind them. It starts in front. */
export async function appOnPhone(os, prepare = (_phone) => {}) {
  const system = fakePhone(os);
  const { photoStore, photoLibrary } = testPhone();
  let lastId = 0;
  let tasks = 0;
  let process = null;

  /** The app's timeouts run only in front, or while the system waits for it to answer a press. */
  function runTimeouts() {
    if (phone.inFront || tasks > 0) for (const due of process?.due.splice(0) ?? []) due.call?.();
  }

  async function load() {
    const own = (process = { due: [], onAppState() {} });
    function after(milliseconds, call) {
      const due = { call };
      const cancel = clock.after(milliseconds, () => (own.due.push(due), runTimeouts()));
      return () => (cancel(), void (due.call = null));
    }
    phone.app = createApp({
      storage: system.storage,
      photoStore,
      photoLibrary,
      stats: null,
      alerts: await system.launch(),
      clock: { ...clock, after },
      device: {
        uuid: () => `0b6d1c0e-5f0a-4c53-9d3e-${String(++lastId).padStart(12, '0')}`,
        region: () => 'GB',
        uses24HourClock: () => true,
        share: vi.fn(),
      },
      appState: {
        isInFront: () => phone.inFront,
        onChange: (listener) => ((own.onAppState = listener), () => {}),
      },
      sound: { prepare() {}, setSounding: phone.setAppSound, setVibrating() {} },
    });
  }

  function setInFront(inFront) {
    phone.inFront = inFront;
    system.comeToFront(inFront);
    runTimeouts();
    process?.onAppState();
  }

  const phone = {
    ...system,
    app: null,
    inFront: false,
    setAppSound: vi.fn(),
    state: () => phone.app.saved.getState(),
    appRings: () => !!phone.setAppSound.mock.lastCall?.[0],
    systemRings: () =>
      system.speaker.isSounding() ||
      [...system.alarmKit.system.alarms.values()].some(({ isRinging }) => isRinging),

    async wait(milliseconds) {
      await settle();
      for (let left = milliseconds; left > 0; left -= STEP_MS) {
        vi.advanceTimersByTime(Math.min(left, STEP_MS));
        await settle();
      }
    },

    async start(label, seconds) {
      const timer = phone.app.timers.startCustom(label, seconds);
      await settle();
      return timer?.id;
    },

    async open() {
      if (!process) await load();
      setInFront(true);
      await phone.app.open();
      await settle();
    },

    async lock() {
      setInFront(false);
      await settle();
    },

    async kill() {
      await phone.lock();
      process = phone.app = null;
      system.kill();
    },

    /** A button on a timer's notification. On iOS it opens the app, and on Android it does not. */
    async press(title, timerId) {
      if (os === 'ios') {
        // The less kind of the two orders in which iOS could tell the app.
        const tell = system.notifications.take(system.buttonId(title), timerId);
        await phone.open();
        void tell();
        return settle();
      }
      if (!process) await load();
      tasks++;
      runTimeouts();
      void system.press(title, `alarm:${timerId}`).then(() => tasks--);
      await settle();
    },
  };

  prepare(phone);
  await phone.open();
  return phone;
}
