import { createApp } from '@/application/createApp';
import type { LibraryOutcome } from '@/services/photos/types';
import { manualClock, settle } from './manualClock';
import { memoryAlerts } from './memoryAlerts';
import { memoryBackupFiles } from './memoryBackupFiles';
import { memoryStorage } from './memoryStorage';

/** How long Android lets an app with no screen work on a response. */
const HEADLESS_LIMIT_MS = 60_000;

function memoryPhotoStore() {
  const files = new Map();
  const discarded = [];
  return {
    files,
    discarded,
    keep: async (uri, name) => void files.set(name, uri),
    open: async (name) => (files.has(name) ? { uri: files.get(name), release() {} } : null),
    read: async (name) => (files.has(name) ? Buffer.from(files.get(name), 'latin1') : null),
    write: async (name, bytes) => void files.set(name, Buffer.from(bytes).toString('latin1')),
    remove: async (name) => void files.delete(name),
    list: async () => [...files.keys()],
    discard: (uri) => void discarded.push(uri),
  };
}

function memoryStatsSink() {
  const sent = [];
  return { sent, send: async (payload) => sent.push(payload) > 0 };
}

/** A device with in-memory services, on which the app can be launched, killed and launched again. */
export function testPhone({
  carry = undefined,
  traits = {},
  region = 'GB',
  entries = undefined,
  idPrefix = 'id',
} = {}) {
  const clock = manualClock();
  let lastId = 0;
  let inFront = true;
  let onAppState = () => {};

  const phone = {
    clock,
    system: memoryAlerts(clock),
    storage: memoryStorage(entries),
    backupFiles: memoryBackupFiles(),
    photoStore: memoryPhotoStore(),
    photoLibrary: { save: async (_uri): Promise<LibraryOutcome> => 'saved' },
    stats: memoryStatsSink(),
    sound: { sounding: false, vibrating: false },
    app: null,

    /** Loads the app's code and no more, as the system does before it hands over a response. */
    load() {
      phone.app = createApp({
        ...phone,
        alerts: phone.system.connect(carry, traits),
        device: {
          uuid: () => `${idPrefix}-${++lastId}`,
          region: () => region,
          uses24HourClock: () => true,
          share: async () => 'shared',
        },
        appState: {
          isInFront: () => inFront,
          onChange(listener) {
            onAppState = listener;
            return () => (onAppState = () => {});
          },
        },
        sound: {
          prepare() {},
          setSounding: (on) => (phone.sound.sounding = on),
          setVibrating: (on) => (phone.sound.vibrating = on),
        },
      });
    },

    async launch() {
      phone.load();
      await phone.app.open();
      await phone.app.log.open();
      await settle();
      return phone.app;
    },

    /** Presses a button on an alert while the app is dead, and kills it again once it has answered. */
    async pressWhileDead(timerId, action) {
      const wasInFront = inFront;
      inFront = false;
      phone.load();
      let answered = false;
      void phone.system.tap(timerId, action).then(() => (answered = true));
      await settle();
      for (let waited = 0; !answered && waited < HEADLESS_LIMIT_MS; waited += 100) {
        await clock.advance(100);
        await settle();
      }
      await phone.kill();
      inFront = wasInFront;
      return answered;
    },

    async kill() {
      await settle();
      clock.clear();
      phone.storage.releaseLock();
      Object.assign(phone.sound, { sounding: false, vibrating: false });
    },

    async relaunch(afterMs = 0) {
      await phone.kill();
      await clock.advance(afterMs);
      return phone.launch();
    },

    async setInFront(value) {
      inFront = value;
      onAppState();
      await settle();
    },

    state: () => phone.app.saved.getState(),
    timers: () => phone.state().timers,
    message: () => phone.app.toasts.store.getState()?.message,
    /** The latest Undo on offer, for this timer if one is named. */
    undoOffer: (timerId = undefined) =>
      phone.app.timers.undo.store
        .getState()
        .findLast(({ timers }) => !timerId || timers.some(({ id }) => id === timerId)),
  };
  return phone;
}

export async function launchedPhone(options = {}) {
  const phone = testPhone(options);
  await phone.launch();
  return phone;
}
