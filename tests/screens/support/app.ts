import { jest } from '@jest/globals';
import { settle } from '../../doubles/manualClock';
import { mockCamera } from './camera';
import { fakeLayout } from './layout';
import { connectSystem } from './system';

const FRAME_MS = 16;
/** Enough for an effect to start a request, whose answer starts another. */
const FRAMES_TO_SETTLE = 4;

let running = null;

/** Loads every module afresh, as a new process would, and draws the whole app. */
export async function startApp(phone, path) {
  await killApp();
  jest.resetModules();
  const system = connectSystem(phone, path);
  const layout = fakeLayout(phone);
  mockCamera(phone);
  jest.doMock('@/services', () => ({ services: phone.services(system.appState) }));

  const native = jest.requireActual('react-native');
  const testing = jest.requireActual('@testing-library/react-native');
  const { createElement } = jest.requireActual('react');
  jest.setSystemTime(phone.clock.now());
  const loaded = new WeakMap();

  function loadImages() {
    for (const { instance, props } of testing.screen.UNSAFE_queryAllByType(native.Image)) {
      const source = JSON.stringify(props.source);
      if (loaded.get(instance) !== source) props.onLoad?.({ nativeEvent: {} });
      loaded.set(instance, source);
    }
  }

  /** Runs `action`, then lets the interface catch up. The app's clock stands still meanwhile. */
  async function act(action) {
    await testing.act(async () => {
      await action();
      await settle();
    });
    for (let frame = 0; frame < FRAMES_TO_SETTLE; frame++) {
      await testing.act(async () => {
        loadImages();
        jest.advanceTimersByTime(FRAME_MS);
        await settle();
      });
    }
  }

  await testing.renderAsync(createElement(jest.requireActual('../../../App').default));
  running = { phone, system, layout, native, testing, act };
  await act(() => {});
  return running;
}

export async function killApp() {
  if (!running) return;
  const { phone, testing } = running;
  running = null;
  // A killed app runs no clean-up, so what unmounting changes on the phone is put back.
  const disk = [phone.storage.entries, phone.photoStore.files].map((files) => [files, [...files]]);
  await testing.cleanupAsync();
  await settle();
  for (const [files, before] of disk) {
    files.clear();
    before.forEach(([name, value]) => files.set(name, value));
  }
  jest.clearAllTimers();
  phone.storage.releaseLock();
  phone.clock.clear();
  Object.assign(phone.sound, { sounding: false, vibrating: false });
}
