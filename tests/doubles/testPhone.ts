import { createKitchen } from '@/application/createKitchen';
import { manualClock, settle } from './manualClock';
import { memoryAlerts } from './memoryAlerts';
import { memoryStorage } from './memoryStorage';

function memoryPhotoStore() {
  const files = new Map();
  const discarded = [];
  return {
    files,
    discarded,
    keep: async (uri, name) => void files.set(name, uri),
    open: async (name) => (files.has(name) ? { uri: files.get(name), release() {} } : null),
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
} = {}) {
  const clock = manualClock();
  let lastId = 0;
  let inFront = true;
  let onPresence = () => {};

  const phone = {
    clock,
    system: memoryAlerts(clock),
    storage: memoryStorage(entries),
    photoStore: memoryPhotoStore(),
    photoLibrary: { save: async (_uri) => 'saved' },
    stats: memoryStatsSink(),
    sound: { sounding: false, vibrating: false },
    app: null,

    async launch() {
      phone.app = createKitchen({
        ...phone,
        alerts: phone.system.connect(carry, traits),
        device: { uuid: () => `id-${++lastId}`, region: () => region, share: async () => 'shared' },
        presence: { isInFront: () => inFront, onChange: (listener) => (onPresence = listener) },
        sound: {
          prepare() {},
          setSounding: (on) => (phone.sound.sounding = on),
          setVibrating: (on) => (phone.sound.vibrating = on),
        },
      });
      await phone.app.open();
      await phone.app.log.sweep();
      await settle();
      return phone.app;
    },

    async kill() {
      await settle();
      clock.clear();
      Object.assign(phone.sound, { sounding: false, vibrating: false });
    },

    async relaunch(afterMs = 0) {
      await phone.kill();
      await clock.advance(afterMs);
      return phone.launch();
    },

    async setInFront(value) {
      inFront = value;
      onPresence();
      await settle();
    },

    state: () => phone.app.saved.getState(),
    timers: () => phone.state().timers,
    toasts: () => phone.app.toasts.store.getState(),
    undoToast: () => phone.toasts().findLast(({ undo }) => undo),
  };
  return phone;
}

export async function launchedPhone(options = {}) {
  const phone = testPhone(options);
  await phone.launch();
  return phone;
}
